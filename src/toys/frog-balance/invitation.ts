import { pondOf, weightOf, type Rider } from './pond';
import { frogsAt, THINGS, VISITORS, type ThingName } from './weights';

/** How much more than the child's best still counts as a little beyond it. */
const STRETCH = 2;
const HARDEST_TO_CHOOSE_FROM = 3;

/** Who already sits on a pad at the start of a day. */
export interface Invitation {
  ids: string[];
  weight: number;
  visitor?: ThingName;
}

/** Every group that can be made of these frogs, taking frogs of one weight as alike. */
function groupsOf(frogs: readonly Rider[]): Rider[][] {
  return [...new Set(frogs.map(({ weight }) => weight))].reduce<Rider[][]>(
    (groups, weight) => {
      const alike = frogs.filter((frog) => frog.weight === weight);
      const taken = [[], ...alike.map((_, last) => alike.slice(0, last + 1))];
      return groups.flatMap((group) => taken.map((more) => [...group, ...more]));
    },
    [[]],
  );
}

/** A bit for each weight that some of these frogs add up to. */
function sumsOf(frogs: readonly Rider[]): number {
  return frogs.reduce((sums, { weight }) => sums | (sums << weight), 1);
}

/** Families and visitors that the frogs left in the water can balance. */
function invitationsAt(ageMonths: number): Invitation[] {
  const frogs = pondOf(frogsAt(ageMonths), []);
  const families = groupsOf(frogs).map((family): Invitation => {
    return { ids: family.map(({ id }) => id), weight: weightOf(family) };
  });
  const visitors = VISITORS.map((visitor): Invitation => {
    return { ids: [`thing-${visitor}`], weight: THINGS[visitor].weight, visitor };
  });
  return [...families, ...visitors].filter(({ ids, weight }) => {
    const rest = frogs.filter(({ id }) => !ids.includes(id));
    return weight > 0 && (sumsOf(rest) & (1 << weight)) !== 0;
  });
}

/** A little beyond `best`, the most this child has balanced, or else one of the hardest there is. */
export function invitationOn(day: number, ageMonths: number, best: number): Invitation | undefined {
  const all = invitationsAt(ageMonths);
  const hardest = Math.max(...all.map(({ weight }) => weight));
  const beyond = all.filter(({ weight }) => weight > best && weight <= best + STRETCH);
  const fitting =
    beyond.length > 0
      ? beyond
      : all.filter(({ weight }) => weight > hardest - HARDEST_TO_CHOOSE_FROM);
  // Families far outnumber visitors, so visitors have every other day to themselves.
  const visitorsDay = day % 2 === 0;
  const ofTheDay = fitting.filter(({ visitor }) => !!visitor === visitorsDay);
  const choices = ofTheDay.length > 0 ? ofTheDay : fitting;
  return choices[Math.floor(day / 2) % choices.length];
}
