import type { Point, Size } from '@/utils/geometry';

import { FEET, padCentre, sizeOf, SWAY_SHARE, type PondLayout } from './layout';
import { SIDES, weightOf, type Pond, type Rider, type Side } from './pond';
import { restingAngle, swayAt } from './tilt';
import { THINGS, type ThingFacts } from './weights';

/** Neighbours on a pad snuggle up to this share of their width. */
const SNUG = 0.8;
/** How far up a frog the next one sits. Any lower, and the head would hide that one's spots. */
const PERCH = 0.8;
/** Drawings have a bare margin, so a row may be this much wider than its pad. */
const OVERHANG = 14;
/** A pile that would be too high is drawn smaller, by the first of these that is enough. */
const SQUEEZES = [1, 0.92, 0.85, 0.78, 0.72, 0.66];
const ROW_DEPTH = 200;
const PILE_DEPTH = 3000;

/** A rider's middle and size while the beam is level. A greater depth is drawn in front. */
export interface Seat extends Point, Size {
  depth: number;
}

type Sized = Size & { rider: Rider };
type Seated = Seat & { rider: Rider };

function rowWidth(row: Size[]): number {
  const widest = Math.max(...row.map(({ width }) => width));
  return row.reduce((sum, { width }) => sum + width * SNUG, 0) + widest * (1 - SNUG);
}

function rowsOf(riders: Sized[], room: number, longest: number): Sized[][] {
  const rows: Sized[][] = [];
  for (const rider of riders) {
    const row = rows[rows.length - 1];
    if (row && row.length < longest && rowWidth([...row, rider]) <= room) row.push(rider);
    else rows.push([rider]);
  }
  return rows;
}

function perchOn({ rider, y, height }: Seated): number {
  const facts: Partial<ThingFacts> = rider.kind === 'frog' ? {} : THINGS[rider.kind];
  return y + height * (FEET - (facts.perch ?? PERCH));
}

/** Each rests on the highest of those under it, and is drawn behind them. */
function piled(rows: Sized[][], pad: Point): Seated[] {
  return rows.reduce<Seated[]>((below, row, level) => {
    let edge = pad.x - row.reduce((sum, { width }) => sum + width * SNUG, 0) / 2;
    const seated = row.map((one): Seated => {
      const x = edge + (one.width * SNUG) / 2;
      edge += one.width * SNUG;
      const under = below.filter(
        (other) => Math.abs(other.x - x) < ((other.width + one.width) * SNUG) / 2 - 1,
      );
      const feet = Math.min(pad.y, ...under.map(perchOn));
      const depth = PILE_DEPTH - level * ROW_DEPTH - one.width;
      return { ...one, x, y: feet - one.height * FEET, depth };
    });
    return [...below, ...seated];
  }, []);
}

/** Those with a place on the pad, landed or not: the widest first, then feather and balloon. */
function bookedOn(pond: Pond, side: Side, frogSize: number): Rider[] {
  const bulk = (rider: Rider): number =>
    rider.weight > 0 ? sizeOf(rider, frogSize).width : rider.weight;
  return pond
    .filter(({ place, doing }) => place === side && doing !== 'lifted')
    .sort((one, other) => bulk(other) - bulk(one) || one.turn - other.turn);
}

function pileOf(riders: Rider[], pad: Point, top: number, layout: PondLayout): Seated[] {
  // A pyramid where there is room, so that three and three never look like a row of six.
  const pyramid = Math.ceil((Math.sqrt(8 * riders.length + 1) - 1) / 2);
  let pile: Seated[] = [];
  for (const squeeze of SQUEEZES) {
    const sized = riders.map((rider): Sized => {
      const { width, height } = sizeOf(rider, layout.frogSize);
      return { rider, width: width * squeeze, height: height * squeeze };
    });
    for (const longest of [pyramid, Infinity]) {
      pile = piled(rowsOf(sized, layout.padWidth + OVERHANG, longest), pad);
      if (pile.every(({ y, height }) => y - height * FEET >= top)) return pile;
    }
  }
  return pile;
}

export function homeOf(rider: Rider, { homes, pivot, frogSize }: PondLayout): Seat {
  const size = sizeOf(rider, frogSize);
  const feet = homes[rider.id] ?? pivot;
  return { ...size, x: feet.x, y: feet.y - size.height * FEET, depth: feet.y };
}

/** Where each rider belongs, in the pond's order: at home, or in a pile. */
export function seatsOf(pond: Pond, layout: PondLayout): Seat[] {
  const booked = (side: Side): Rider[] => bookedOn(pond, side, layout.frogSize);
  const lean = weightOf(booked('right')) - weightOf(booked('left'));
  const dip = swayAt(restingAngle(lean), layout.arm).y;
  const piles = SIDES.flatMap((side) => {
    const top = layout.ceiling - dip * SWAY_SHARE[side];
    return pileOf(booked(side), padCentre(layout, side), top, layout);
  });
  return pond.map((rider) => {
    const { x, y, width, height, depth } =
      piles.find((seat) => seat.rider === rider) ?? homeOf(rider, layout);
    return { x, y, width, height, depth };
  });
}
