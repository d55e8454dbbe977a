import type { Stage } from '@/toykit/stage/stage';
import { offset, type Point } from '@/utils/geometry';

import { stackOn, type Place, type Pond, type Side, type Swimmer } from './pond';

/** From the beam up to where frogs put their feet. */
const PAD_RISE = 44;
/** Neighbours on a pad snuggle up to this share of their width. */
const SNUG = 0.8;
const FEET = 0.44;

export const SWAY_SHARE: Record<Place, number> = { left: -1, right: 1, water: 0 };

/** Where everything is while the beam is level, in stage units. */
export interface PondLayout {
  pivot: Point;
  arm: number;
  padWidth: number;
  /** From one row of a stack to the next, as a share of a frog's size. */
  rowRise: number;
  waterline: number;
  /** Of the smallest frog. */
  frogSize: number;
  /** Each swimmer's own leaf in the water. */
  homes: Point[];
}

export function sizeOf(
  { species, weight }: Swimmer,
  { frogSize }: Pick<PondLayout, 'frogSize'>,
): number {
  // Every visitor is the same size, so that its looks give nothing away.
  return species === 'frog' ? frogSize + 14 * (weight - 1) : 76;
}

// Small ones at the back and big ones in front; on a wide stage, one row with the big in the middle.
function waterRows({ length }: Pond, wide: boolean): number[][] {
  if (length === 6)
    return wide
      ? [[0, 1, 2, 3, 4, 5]]
      : [
          [0, 1, 2],
          [3, 4, 5],
        ];
  const guest = length > 8 ? [8] : [];
  return wide
    ? [[0, 1, 4, 6, ...guest, 7, 5, 2, 3]]
    : [
        [0, 1, ...guest, 2, 3],
        [4, 6, 7, 5],
      ];
}

export function layOut(stage: Stage, cast: Pond): PondLayout {
  const spare = stage.height - stage.pick(640, 480);
  const pivot = { x: stage.width / 2, y: stage.pick(358, 272) + spare * 0.55 };
  const arm = stage.pick(Math.min(stage.width / 2 - 92, 124), 160);
  const frogSize = cast.length === 6 ? stage.pick(70, 80) : 64;
  const homes: Point[] = [];

  waterRows(cast, stage.wide).forEach((row, depth) => {
    const sizes = row.map((index) => (cast[index] ? sizeOf(cast[index], { frogSize }) : 0));
    const free = Math.min(stage.width, 840) - sizes.reduce((sum, size) => sum + size, 0);
    const gap = free / (row.length + 1);
    const feet = pivot.y + stage.pick(170, 180) + spare * 0.12 + depth * (84 + spare * 0.16);
    let left = Math.max(0, stage.width - 840) / 2 + gap;
    row.forEach((index, column) => {
      const size = sizes[column] ?? 0;
      homes[index] = { x: left + size / 2, y: feet - size * FEET };
      left += size + gap;
    });
  });
  const padWidth = stage.pick(184, 260);
  const rowRise = Math.min(0.82, 0.7 + spare / 1000);
  return {
    pivot,
    arm,
    padWidth,
    rowRise,
    waterline: pivot.y + stage.pick(86, 76),
    frogSize,
    homes,
  };
}

export function beamEnd({ pivot, arm }: PondLayout, side: Side): Point {
  return offset(pivot, SWAY_SHARE[side] * arm, 0);
}

export function padCentre(layout: PondLayout, side: Side): Point {
  return offset(beamEnd(layout, side), 0, -PAD_RISE);
}

function rowWidth(sizes: number[]): number {
  return sizes.reduce((sum, size) => sum + size * SNUG, 0) + (sizes[0] ?? 0) * (1 - SNUG);
}

/** Packs a pad from the bottom row up, each row a little narrower than the pad. */
function stackedAt(sizes: number[], pad: Point, { padWidth, rowRise }: PondLayout): Point[] {
  const rows: number[][] = [];
  for (const size of sizes) {
    const row = rows.at(-1);
    const room = rows.length > 1 ? padWidth * 0.93 : padWidth;
    if (row && rowWidth([...row, size]) <= room) row.push(size);
    else rows.push([size]);
  }

  let feet = pad.y;
  return rows.flatMap((row) => {
    let left = pad.x - row.reduce((sum, size) => sum + size * SNUG, 0) / 2;
    const centres = row.map((size) => {
      left += size * SNUG;
      return { x: left - (size * SNUG) / 2, y: feet - size * FEET };
    });
    feet -= Math.max(...row) * rowRise;
    return centres;
  });
}

/** Where a swimmer belongs: its leaf, or its place in a stack. */
export function seatOf(pond: Pond, swimmer: Swimmer, layout: PondLayout): Point {
  const home = layout.homes[pond.indexOf(swimmer)] ?? layout.pivot;
  if (swimmer.place === 'water') return home;
  const stack = stackOn(pond, swimmer.place);
  const sizes = stack.map((other) => sizeOf(other, layout));
  const seats = stackedAt(sizes, padCentre(layout, swimmer.place), layout);
  return seats[stack.indexOf(swimmer)] ?? home;
}

/** Anything let go above the water lands on the nearer pad. */
export function placeUnder(point: Point, { pivot, waterline }: PondLayout): Place {
  if (point.y > waterline) return 'water';
  return point.x < pivot.x ? 'left' : 'right';
}
