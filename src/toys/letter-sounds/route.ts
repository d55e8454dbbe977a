import { distance, least, type Point } from '@/utils/geometry';

import { between, spans } from './strokes/curve';
import { BOARD, type Glyph } from './strokes/glyph';

/** One moment of the guiding dot's way. Moments are equally long. */
export interface Pose extends Point {
  /** In radians, clockwise from pointing right. */
  heading: number;
  /** From 0 on the paper to 1 at the top of a hop between strokes. */
  lift: number;
}

const PAUSE = 9;
const HOP = 16;
const DOT_EVERY = 4;
const DOT_SPACING = 12;
const SHORTEST_SLIDE = 20;
const BENDS_IN_A_SLIDE = 24;
const PULL_TO_MIDDLE = 0.2;

export function poseAt(line: readonly Point[], at: number): Pose {
  const { x = 0, y = 0 } = line[at] ?? {};
  const [behind = { x, y }, ahead = { x, y }] = [line[at - 1], line[at + 1]];
  const heading =
    line.length > 1 ? Math.atan2(ahead.y - behind.y, ahead.x - behind.x) : Math.PI / 2;
  return { x, y, heading, lift: 0 };
}

function hop(from: Pose, to: Pose): Pose[] {
  return Array.from({ length: HOP }, (_, moment) => ({
    ...between(from, to, moment / HOP),
    heading: to.heading,
    lift: Math.sin((Math.PI * moment) / HOP),
  }));
}

/** Follows each line in turn, hopping between them, and hops back to wait at the start. */
export function routeAlong(lines: readonly (readonly Point[])[]): Pose[] {
  const walks = lines.map((line) => line.map((_, at) => poseAt(line, at)));
  return spans([...walks, ...walks.slice(0, 1)])
    .flatMap(([walk, [next]]) => {
      const [start, end] = [walk[0], walk.at(-1)];
      if (!start || !end || !next) return [];
      return [...Array<Pose>(PAUSE).fill(start), ...walk, ...hop(end, next)];
    })
    .concat(walks[0]?.slice(0, 1) ?? []);
}

function everyNth(line: readonly Point[], nth: number): Point[] {
  return line.filter((_, at) => at % nth === 0);
}

/** The stroke that the `rider`th picture slides along, as a few evenly spaced points. */
export function slideOf(glyph: Glyph, rider: number): Point[] {
  const slides = glyph.strokes.filter((line) => line.length >= SHORTEST_SLIDE);
  const line = slides[rider % slides.length] ?? glyph.strokes.flat();
  return everyNth(line, Math.ceil(line.length / BENDS_IN_A_SLIDE));
}

/** The dotted line, with no dot crowding another where strokes cross or go back on themselves. */
export function dotsOf(glyph: Glyph): Point[] {
  const dots: Point[] = [];
  for (const point of glyph.strokes.flatMap((line) => everyNth(line, DOT_EVERY))) {
    if (dots.every((dot) => distance(dot, point) >= DOT_SPACING)) dots.push(point);
  }
  return dots;
}

/** Where a letter wears its face: at the top, and never on a dot or off to one side of a curve. */
export function crownOf(glyph: Glyph): Point {
  const points = glyph.strokes.filter((stroke) => stroke.length > 1).flat();
  const middle = { x: BOARD / 2, y: BOARD / 2 };
  return least(points, ({ x, y }) => y + Math.abs(x - middle.x) * PULL_TO_MIDDLE) ?? middle;
}
