import { THINGS, type FrogWeight, type ThingName } from './weights';

export type Side = 'left' | 'right';
export type Place = Side | 'water';

export const SIDES: readonly Side[] = ['left', 'right'];

/** A frog or a thing: whatever can ride on a pad. */
export interface Rider {
  /** As in `frog-2-0`, the first frog of weight 2, or `thing-stone`. */
  id: string;
  kind: 'frog' | ThingName;
  weight: number;
  /** A thing's weight is hidden until the balance has shown it. */
  known: boolean;
  /** Where it sits, is heading, or was lifted from. */
  place: Place;
  doing: 'sitting' | 'lifted' | 'leaping' | 'dropping';
  /** Counts up with every move, to keep a pile in the order of arrival. */
  turn: number;
}

export type Pond = readonly Rider[];

export type Move =
  | { type: 'lift' | 'letGo' | 'land'; id: string }
  | { type: 'leap' | 'drop'; id: string; place: Place };

const AT_HOME = { place: 'water', doing: 'sitting', turn: 0 } as const;

export function pondOf(frogs: readonly FrogWeight[], things: readonly ThingName[]): Pond {
  return [
    ...frogs.map((weight, index): Rider => {
      const id = `frog-${weight}-${index - frogs.indexOf(weight)}`;
      return { ...AT_HOME, id, kind: 'frog', weight, known: true };
    }),
    ...things.map((kind): Rider => {
      return { ...AT_HOME, id: `thing-${kind}`, kind, weight: THINGS[kind].weight, known: false };
    }),
  ];
}

export function otherSide(side: Side): Side {
  return side === 'left' ? 'right' : 'left';
}

/** Those whose weight is on the pad, in the order of their arrival. */
export function sittingOn(pond: Pond, side: Side): Rider[] {
  return pond
    .filter(({ place, doing }) => place === side && doing === 'sitting')
    .sort((one, other) => one.turn - other.turn);
}

export function weightOf(riders: readonly Rider[]): number {
  return riders.reduce((total, { weight }) => total + weight, 0);
}

export function loadOn(pond: Pond, side: Side): number {
  return weightOf(sittingOn(pond, side));
}

/** Null while the pad carries a thing whose weight is still hidden. */
export function shownTotal(pond: Pond, side: Side): number | null {
  return sittingOn(pond, side).every(({ known }) => known) ? loadOn(pond, side) : null;
}

/** Positive when the right pad is heavier. */
export function difference(pond: Pond): number {
  return loadOn(pond, 'right') - loadOn(pond, 'left');
}

export function heavierSide(pond: Pond): Side | null {
  const lean = difference(pond);
  if (lean === 0) return null;
  return lean > 0 ? 'right' : 'left';
}

export function onPads(pond: Pond): Rider[] {
  return SIDES.flatMap((side) => sittingOn(pond, side));
}

/** Level, and not just for want of any weight. */
export function isBalanced(pond: Pond): boolean {
  return difference(pond) === 0 && onPads(pond).some(({ weight }) => weight !== 0);
}

function moved(pond: Pond, rider: Rider, move: Move): Rider {
  const { doing } = rider;
  switch (move.type) {
    case 'lift':
      return doing === 'lifted' ? rider : { ...rider, doing: 'lifted' };
    case 'letGo':
      return doing === 'lifted' ? { ...rider, doing: 'dropping' } : rider;
    case 'land':
      return doing === 'lifted' || doing === 'sitting' ? rider : { ...rider, doing: 'sitting' };
    default: {
      const neverLeftItsPad = doing === 'sitting' && rider.place === move.place;
      if (neverLeftItsPad && move.place !== 'water') return rider;
      const turn = Math.max(...pond.map((other) => other.turn)) + 1;
      const flight = move.type === 'leap' ? 'leaping' : 'dropping';
      return { ...rider, doing: flight, place: move.place, turn };
    }
  }
}

// A level beam tells one hidden weight. With two on it, it tells neither.
function withDiscovery(pond: Pond): Pond {
  const hidden = onPads(pond).filter(({ known }) => !known);
  if (difference(pond) !== 0 || hidden.length !== 1) return pond;
  return pond.map((rider) => (rider === hidden[0] ? { ...rider, known: true } : rider));
}

/** A move that changes nothing gives back the same pond. */
export function play(pond: Pond, move: Move): Pond {
  const next = pond.map((rider) => (rider.id === move.id ? moved(pond, rider, move) : rider));
  return next.every((rider, index) => rider === pond[index]) ? pond : withDiscovery(next);
}
