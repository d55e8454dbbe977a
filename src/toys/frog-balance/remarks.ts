import {
  heavierSide,
  isBalanced,
  otherSide,
  shownTotal,
  SIDES,
  sittingOn,
  weightOf,
  type Pond,
  type Rider,
  type Side,
} from './pond';

const SUMS_FROM_MONTHS = 36;
const LONGEST_SUM = 3;
export const HIGHEST_SPOKEN = 20;

/** What there is to say about one change on the pads, in the order it is said. */
export interface Remark {
  /** The pad that changed, and who came to it or left it. */
  side: Side;
  rider: Rider;
  /** The terms that add up to `total`. */
  sum?: number[];
  total?: number;
  word?: 'the_same' | 'light' | 'pulls_up';
  /** The pad that has just become the heavier. */
  tippedTo?: Side;
}

function changeBetween(before: Pond, after: Pond): [Side, Rider, arrived: boolean] | undefined {
  const onlyIn = (pond: Pond, other: Pond, side: Side): Rider | undefined =>
    sittingOn(pond, side).find(({ id }) => !sittingOn(other, side).some((one) => one.id === id));
  for (const side of SIDES) {
    const arrival = onlyIn(after, before, side);
    const rider = arrival ?? onlyIn(before, after, side);
    if (rider) return [side, rider, !!arrival];
  }
  return undefined;
}

/** A long sum is said as what was there and what came last. The balloon is taken away at the end. */
function sumOn(pond: Pond, side: Side): number[] | undefined {
  const sitting = sittingOn(pond, side);
  const terms = [
    ...sitting.filter(({ weight }) => weight > 0),
    ...sitting.filter(({ weight }) => weight < 0),
  ];
  if (terms.length < 2) return undefined;
  if (terms.length > LONGEST_SUM) return [weightOf(terms.slice(0, -1)), weightOf(terms.slice(-1))];
  return terms.map(({ weight }) => weight);
}

export function remarkOn(before: Pond, after: Pond, ageMonths: number): Remark | undefined {
  const change = changeBetween(before, after);
  if (!change) return undefined;
  const [side, rider, arrived] = change;
  if (rider.weight === 0) return arrived ? { side, rider, word: 'light' } : undefined;

  const shown = shownTotal(after, side);
  const total = shown !== null && shown >= 0 && shown <= HIGHEST_SPOKEN ? shown : undefined;
  if (isBalanced(after)) {
    const adds = ageMonths >= SUMS_FROM_MONTHS && total !== undefined;
    const known = [side, otherSide(side)].filter((pad) => shownTotal(after, pad) !== null);
    const sum = adds ? known.map((pad) => sumOn(after, pad)).find(Boolean) : undefined;
    return { side, rider, sum, total, word: 'the_same' };
  }
  if (rider.weight < 0 && arrived) return { side, rider, word: 'pulls_up' };
  const heavier = heavierSide(after);
  const tippedTo = heavier && heavier !== heavierSide(before) ? heavier : undefined;
  return { side, rider, total, tippedTo };
}
