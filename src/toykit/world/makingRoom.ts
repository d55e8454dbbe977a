import { heightOf } from '@/toykit/pieces/look';
import { TOP_BAR } from '@/toykit/stage/stage';
import {
  centreOf,
  clamp,
  distance,
  inset,
  least,
  nearestPointIn,
  overlapOf,
  rectAround,
  type Point,
  type Rect,
  type Size,
} from '@/utils/geometry';

import type { Survey } from './Survey';

const GRID = 22;
const BOTTOM_MARGIN = 8;
/** Pictures have empty corners, so boxes may share this much before anything is hidden. */
const HARMLESS_OVERLAP = 0.14;
const CLEAR_OF_CENTRE = 8;

/** The areas that its centre may be in, if it is to stand on a floor and be whole. */
function areasFor(seen: Survey, id: string, size: Size, place: string): Rect[] {
  const { stage } = seen;
  const range = seen.thing(id).range?.(stage);
  const [halfWidth, halfHeight] = [size.width / 2, size.height / 2];
  const across = (x: number): number => clamp(x, halfWidth, stage.width - halfWidth);
  const down = (y: number): number =>
    clamp(y, TOP_BAR + halfHeight, stage.height - BOTTOM_MARGIN - halfHeight);
  const floors = seen.place(place).floors(stage);
  return (range ? [range] : floors.map((floor) => ({ ...floor, y: floor.y - halfHeight }))).map(
    (area) => {
      const [x, y] = [across(area.x), down(area.y)];
      return {
        x,
        y,
        width: across(area.x + area.width) - x,
        height: down(area.y + area.height) - y,
      };
    },
  );
}

function pointsIn({ x, y, width, height }: Rect): Point[] {
  const [columns, rows] = [Math.ceil(width / GRID), Math.ceil(height / GRID)];
  return Array.from({ length: (columns + 1) * (rows + 1) }, (_, index) => ({
    x: x + (width * (index % (columns + 1))) / (columns || 1),
    y: y + (height * Math.floor(index / (columns + 1))) / (rows || 1),
  }));
}

/** Zero when most of both would show, with each one's middle free to touch. */
export function crowding(box: Rect, other: Rect): number {
  const shared = overlapOf(box, other);
  if (shared === 0) return 0;
  const share = shared / Math.min(box.width * box.height, other.width * other.height);
  const coversMiddle = (front: Rect, back: Rect): boolean =>
    overlapOf(inset(front, front.width / 8), rectAround(centreOf(back), CLEAR_OF_CENTRE)) > 0;
  const hidden = coversMiddle(box, other) || coversMiddle(other, box);
  return Math.max(0, share - HARMLESS_OVERLAP) + Number(hidden);
}

/** The point nearest to `wanted` where a thing stands whole, hiding nothing and hidden by nothing. */
export function roomFor(seen: Survey, id: string, wanted: Point, place: string): Point {
  const thing = seen.thing(id);
  const size = { width: thing.size, height: heightOf(thing) };
  const areas = areasFor(seen, id, size, place);
  const away = (point: Point): number => distance(point, wanted);
  const nearest = least(
    areas.map((area) => nearestPointIn(area, wanted)),
    away,
  );
  if (!nearest || seen.keepsToLane(id)) return nearest ?? wanted;

  const others = seen
    .here(place)
    .filter((other) => other !== id && seen.seatOf(other)?.holder !== id)
    .filter((other) => !seen.item(other).inFlight)
    .map((other) => seen.boxOf(other));
  const crowdingAt = (point: Point): number => {
    const box = rectAround(point, size.width, size.height);
    return others.reduce((total, other) => total + crowding(box, other), 0);
  };

  let best = { point: nearest, crowded: crowdingAt(nearest) };
  if (best.crowded === 0) return nearest;
  const candidates = areas.flatMap(pointsIn).map((point) => ({ point, away: away(point) }));
  for (const { point } of candidates.sort((one, other) => one.away - other.away)) {
    const crowded = crowdingAt(point);
    if (crowded === 0) return point;
    if (crowded < best.crowded) best = { point, crowded };
  }
  return best.point;
}
