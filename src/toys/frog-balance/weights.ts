export type FrogWeight = 1 | 2 | 3 | 4 | 5;

export interface ThingFacts {
  /** In the smallest frogs, which weigh about 30 g. */
  weight: number;
  /** Its drawing's width, in stage units. */
  size: number;
  /** The drawing's height as a share of that, if it is not square. */
  tall?: number;
  /** How far up the drawing the next in a pile rests, if its top is bare. */
  perch?: number;
}

export const THINGS = {
  feather: { weight: 0, size: 88, tall: 64 / 120, perch: 0.7 },
  ball: { weight: 1, size: 82 },
  hat: { weight: 2, size: 82, perch: 0.6 },
  teddy: { weight: 2, size: 82 },
  key: { weight: 3, size: 52, perch: 0.68 },
  bell: { weight: 4, size: 50 },
  stone: { weight: 6, size: 54, perch: 0.6 },
  strawberry: { weight: 1, size: 44 },
  egg: { weight: 2, size: 52 },
  apple: { weight: 5, size: 64 },
  mouse: { weight: 1, size: 56 },
  bird: { weight: 2, size: 62, perch: 0.7 },
  crab: { weight: 4, size: 66, perch: 0.7 },
  turtle: { weight: 6, size: 74, perch: 0.6 },
  balloon: { weight: -1, size: 56, tall: 104 / 64 },
} satisfies Record<string, ThingFacts>;

export type ThingName = keyof typeof THINGS;

export const VISITORS: readonly ThingName[] = ['mouse', 'bird', 'crab', 'turtle'];
const BIG_AND_LIGHT: readonly ThingName[] = ['ball', 'feather', 'hat', 'teddy'];
const SMALL_AND_HEAVY: readonly ThingName[] = ['stone', 'bell', 'key'];
const EVERYDAY: readonly ThingName[] = ['apple', 'strawberry', 'egg', ...VISITORS];

export function frogsAt(ageMonths: number): FrogWeight[] {
  if (ageMonths < 36) return [1, 1, 1, 1, 1, 1];
  return ageMonths < 48 ? [1, 1, 1, 1, 2, 2, 3, 3] : [1, 1, 1, 2, 2, 3, 4, 5];
}

/** The lists' lengths share no factor, so the same three meet only once in twelve weeks. */
export function thingsOn(day: number, ageMonths: number, visitor?: ThingName): ThingName[] {
  const todays = (names: readonly ThingName[]): ThingName => names[day % names.length] ?? 'ball';
  const three = [todays(BIG_AND_LIGHT), todays(SMALL_AND_HEAVY), visitor ?? todays(EVERYDAY)];
  return ageMonths < 48 ? three : [...three, 'balloon'];
}
