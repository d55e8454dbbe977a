import { TOP_BAR, type Stage } from '@/toykit/stage/stage';
import { offset, type Point, type Size } from '@/utils/geometry';

import type { Place, Pond, Rider, Side } from './pond';
import { THINGS, type ThingFacts } from './weights';

/** From a pad's pin up to where feet go, as a share of the pad's width. */
const PAD_RISE = 0.25;
/** The bank this near the water counts as water, so that wet feet always swim. */
const SHALLOWS = 20;
const FROG_GROWTH = 9;
const FROG_TALL = 0.96;
const WATER_LIFE_SIZE = 52;
const IN_THE_FRONT_ROW = 4;
/** Places for things, two on each side of the trunk. The lily takes one that is free. */
const FLOATS = 4;
const WIDEST_ROW = 840;
/** From the middle of a drawing down to its feet, as a share of its height. */
export const FEET = 0.44;

export const SWAY_SHARE: Record<Place, number> = { left: -1, right: 1, water: 0 };

/** Where everything is while the beam is level, in stage units. */
export interface PondLayout {
  pivot: Point;
  arm: number;
  /** From the pivot down to the island. */
  trunk: number;
  padWidth: number;
  /** No pile is higher than this line. */
  ceiling: number;
  waterline: number;
  /** Of the smallest frog. */
  frogSize: number;
  /** Where each rider's feet go in the water, by its id. */
  homes: Record<string, Point>;
  lily: Point;
  tadpole: Point;
}

export function sizeOf({ kind, weight }: Rider, frogSize: number): Size {
  const facts: ThingFacts =
    kind === 'frog'
      ? { weight, size: frogSize + FROG_GROWTH * (weight - 1), tall: FROG_TALL }
      : THINGS[kind];
  return { width: facts.size, height: facts.size * (facts.tall ?? 1) };
}

/** The first two at the ends and the last in the middle, so that each has a nearer pad. */
function fromTheEnds<Item>(items: readonly Item[]): Item[] {
  const every = (parity: number): Item[] => items.filter((_, index) => index % 2 === parity);
  return [...every(0), ...every(1).reverse()];
}

/** The middles of things this wide, spread evenly across the stage. */
function spread(widths: number[], stage: Stage): number[] {
  const room = Math.min(stage.width, WIDEST_ROW);
  const gap = (room - widths.reduce((sum, width) => sum + width, 0)) / (widths.length + 1);
  let edge = (stage.width - room) / 2;
  return widths.map((width) => {
    edge += gap + width;
    return edge - width / 2;
  });
}

export function layOut(stage: Stage, cast: Pond): PondLayout {
  const spare = stage.height - stage.pick(640, 480);
  const middle = stage.width / 2;
  const pivot = { x: middle, y: stage.pick(306, 258) + spare * 0.16 };
  const trunk = Math.min(stage.pick(114, 106) + spare * 0.36, 176);
  const island = pivot.y + trunk;
  const frogs = cast.filter(({ kind }) => kind === 'frog');
  const frogSize = frogs.every(({ weight }) => weight === 1) ? 74 : 58;
  const homes: Record<string, Point> = {};

  const thingsFeet = island + stage.pick(44, 16) + spare * 0.1;
  const frontFeet = stage.height - 26 - spare * 0.14;
  const backFeet = thingsFeet + (frontFeet - thingsFeet) * 0.47;
  const [inner, outer] = stage.pick([middle * 0.31, middle * 0.76], [86, 246]);
  const float = (slot: number): Point => ({
    x: middle + (slot % 2 ? 1 : -1) * ((slot < 2 ? inner : outer) ?? 0),
    y: thingsFeet,
  });
  // The biggest are beside the trunk, clear of the totals and the window's edge.
  const span = (thing: Rider): number => Math.max(...Object.values(sizeOf(thing, frogSize)));
  const things = cast
    .filter(({ kind }) => kind !== 'frog')
    .sort((one, other) => span(other) - span(one));
  things.forEach(({ id }, slot) => (homes[id] = float(slot)));

  const seatRow = (row: Rider[], y: number, margin: number[]): void => {
    const widths = row.map((frog) => sizeOf(frog, frogSize).width);
    const middles = spread([...margin, ...widths, ...margin], stage).slice(margin.length);
    row.forEach(({ id }, index) => (homes[id] = { x: middles[index] ?? middle, y }));
  };
  if (stage.wide) {
    // The biggest are at the ends, where nothing stands behind them.
    seatRow(fromTheEnds([...frogs].reverse()).reverse(), frontFeet, []);
  } else {
    seatRow(fromTheEnds(frogs.slice(0, -IN_THE_FRONT_ROW)), backFeet, [WATER_LIFE_SIZE]);
    seatRow(fromTheEnds(frogs.slice(-IN_THE_FRONT_ROW)), frontFeet, []);
  }

  const tadpole = stage.pick({ x: 32, y: backFeet - 18 }, { x: middle - 312, y: island - 16 });
  const arm = stage.pick(Math.min(middle - 80, 128), 165);
  return {
    pivot,
    arm,
    trunk,
    padWidth: stage.pick(148 + (arm - 100), 228),
    ceiling: stage.pick(TOP_BAR, TOP_BAR - 16),
    waterline: island - 36,
    frogSize,
    homes,
    lily:
      things.length < FLOATS
        ? offset(float(things.length), 0, -18)
        : { x: stage.width - tadpole.x, y: tadpole.y },
    tadpole,
  };
}

export function beamEnd({ pivot, arm }: PondLayout, side: Side): Point {
  return offset(pivot, SWAY_SHARE[side] * arm, 0);
}

export function padCentre(layout: PondLayout, side: Side): Point {
  return offset(beamEnd(layout, side), 0, -PAD_RISE * layout.padWidth);
}

/** Where a point that rides in this place is, once the right end of the beam rests at `sway`. */
export function restingAt(level: Point, place: Place, sway: Point): Point {
  return offset(level, sway.x * SWAY_SHARE[place], sway.y * SWAY_SHARE[place]);
}

export function nearerSide(point: Point, { pivot }: PondLayout): Side {
  return point.x < pivot.x ? 'left' : 'right';
}

/** What is let go over the water swims home, and anything higher lands on the nearer pad. */
export function placeUnder(point: Point, layout: PondLayout): Place {
  return point.y > layout.waterline - SHALLOWS ? 'water' : nearerSide(point, layout);
}
