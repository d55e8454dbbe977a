export type Side = 'left' | 'right';
export type Place = Side | 'water';
export type SwimmerKind = 'frog' | Visitor['species'];
export type FrogWeight = 1 | 2 | 3;

export const SIDES: readonly Side[] = ['left', 'right'];

const VISITORS = [
  { species: 'duck', weight: 4 },
  { species: 'snail', weight: 2 },
  { species: 'turtle', weight: 5 },
] as const;

type Visitor = (typeof VISITORS)[number];

export interface Swimmer {
  /** As in `frog-2-0`: the first frog of weight 2. */
  id: string;
  species: SwimmerKind;
  weight: number;
  /** A visitor's weight is hidden until frogs balance it. */
  weightShows: boolean;
  /** Where it sits, is heading, or was picked up from. */
  place: Place;
  doing: 'sitting' | 'held' | 'leaping' | 'dropping';
  /** Counts up with every move, to keep a stack in the order of arrival. */
  turn: number;
}

export type Pond = readonly Swimmer[];

export type Move =
  | { type: 'lift' | 'letGo' | 'tap' | 'land'; id: string }
  | { type: 'drop'; id: string; place: Place };

const AT_HOME = { place: 'water', doing: 'sitting', turn: 0 } as const;

function visitor(index: number): Swimmer {
  const guest = VISITORS[index % VISITORS.length] ?? VISITORS[0];
  return { ...guest, ...AT_HOME, id: 'visitor', weightShows: false };
}

export function pondFor(ageMonths: number): Pond {
  const weights = ageMonths < 36 ? [1, 1, 1, 1, 1, 1] : [1, 1, 1, 1, 2, 2, 3, 3];
  const frogs = weights.map((weight, index): Swimmer => {
    const id = `frog-${weight}-${index - weights.indexOf(weight)}`;
    return { ...AT_HOME, id, species: 'frog', weight, weightShows: true };
  });
  return ageMonths < 48 ? frogs : [...frogs, visitor(0)];
}

// A visitor always counts as middling, so that its place in the stack gives nothing away.
function bulkOf({ species, weight }: Swimmer): number {
  return species === 'frog' ? weight : 1.5;
}

/** Those with a place in the stack, landed or not. The biggest come first, for the bottom row. */
export function stackOn(pond: Pond, side: Side): Swimmer[] {
  return pond
    .filter(({ place, doing }) => place === side && doing !== 'held')
    .sort((one, other) => bulkOf(other) - bulkOf(one) || one.turn - other.turn);
}

export function sittingOn(pond: Pond, side: Side): Swimmer[] {
  return stackOn(pond, side).filter(({ doing }) => doing === 'sitting');
}

function weightOf(swimmers: Swimmer[]): number {
  return swimmers.reduce((total, { weight }) => total + weight, 0);
}

export function loadOn(pond: Pond, side: Side): number {
  return weightOf(sittingOn(pond, side));
}

/** Null while the pad carries a visitor whose weight is still a mystery. */
export function shownTotal(pond: Pond, side: Side): number | null {
  return sittingOn(pond, side).every(({ weightShows }) => weightShows) ? loadOn(pond, side) : null;
}

/** Positive when the right pad is heavier. */
export function difference(pond: Pond): number {
  return loadOn(pond, 'right') - loadOn(pond, 'left');
}

export function isBalanced(pond: Pond): boolean {
  return difference(pond) === 0 && loadOn(pond, 'left') > 0;
}

// Frogs still in the air count, so that quick taps take turns between the pads.
function lighterSide(pond: Pond): Side {
  return weightOf(stackOn(pond, 'right')) < weightOf(stackOn(pond, 'left')) ? 'right' : 'left';
}

function moved(pond: Pond, swimmer: Swimmer, move: Move): Swimmer {
  const turn = Math.max(...pond.map((other) => other.turn)) + 1;
  switch (move.type) {
    case 'lift':
      return { ...swimmer, doing: 'held' };
    case 'letGo':
      return { ...swimmer, doing: 'dropping' };
    case 'drop':
      return { ...swimmer, doing: 'dropping', place: move.place, turn };
    case 'tap': {
      const place = swimmer.place === 'water' ? lighterSide(pond) : 'water';
      return { ...swimmer, doing: 'leaping', place, turn };
    }
    case 'land':
      return swimmer.doing === 'held' ? swimmer : landed(swimmer);
  }
}

// A visitor that has been weighed swims off when it gets back, and the next one comes.
function landed(swimmer: Swimmer): Swimmer {
  const index = VISITORS.findIndex(({ species }) => species === swimmer.species);
  const leaves = index >= 0 && swimmer.weightShows && swimmer.place === 'water';
  return leaves ? visitor(index + 1) : { ...swimmer, doing: 'sitting' };
}

export function play(pond: Pond, move: Move): Pond {
  const next = pond.map((swimmer) =>
    swimmer.id === move.id ? moved(pond, swimmer, move) : swimmer,
  );
  if (!isBalanced(next)) return next;
  const isWeighed = ({ weightShows, place, doing }: Swimmer): boolean =>
    !weightShows && place !== 'water' && doing === 'sitting';
  return next.map((swimmer) => (isWeighed(swimmer) ? { ...swimmer, weightShows: true } : swimmer));
}
