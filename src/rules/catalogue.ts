export type ToyCategory = 'scene' | 'animals' | 'nature' | 'cooking' | 'creative' | 'learning';

// id, first month, last month, category. The order here is the order on the shelf.
const ROWS = [
  ['letter-sounds', 24, 107, 'learning'],
  ['words', 24, 107, 'learning'],
  ['frog-balance', 24, 107, 'learning'],
  ['farm', 0, 47, 'scene'],
  ['family-home', 12, 107, 'scene'],
  ['town', 18, 107, 'scene'],
  ['safari', 0, 59, 'animals'],
  ['aquarium', 0, 59, 'animals'],
  ['dinosaurs', 18, 107, 'animals'],
  ['fossil-dig', 36, 107, 'nature'],
  ['bedtime', 12, 35, 'scene'],
  ['hungry-guests', 12, 59, 'cooking'],
  ['recipes', 48, 107, 'cooking'],
  ['mixing-bowl', 18, 107, 'cooking'],
  ['music', 0, 107, 'creative'],
  ['crayons', 12, 107, 'creative'],
  ['shapes', 12, 35, 'learning'],
  ['rocket', 36, 107, 'scene'],
  ['bubbles', 0, 23, 'nature'],
  ['peekaboo', 0, 23, 'animals'],
] as const;

export type ToyId = (typeof ROWS)[number][0];

export interface ToyDefinition {
  id: ToyId;
  nameKey: `toys.${ToyId}`;
  minAgeMonths: number;
  maxAgeMonths: number;
  category: ToyCategory;
  audioPackId: ToyId;
}

export const CATALOGUE: readonly ToyDefinition[] = ROWS.map(
  ([id, minAgeMonths, maxAgeMonths, category]) => ({
    id,
    nameKey: `toys.${id}`,
    minAgeMonths,
    maxAgeMonths,
    category,
    audioPackId: id,
  }),
);

export const TOY_IDS: readonly ToyId[] = CATALOGUE.map((toy) => toy.id);

/** The known toys among these ids, each once, in shelf order. */
export function inCatalogueOrder(ids: readonly string[]): ToyId[] {
  return TOY_IDS.filter((id) => ids.includes(id));
}

export interface AgeBand {
  fromYears: 0 | 1 | 2 | 3;
  toys: readonly ToyDefinition[];
}

/** A toy's band goes by its first month; the last band is open-ended. */
export const AGE_BANDS: readonly AgeBand[] = ([0, 1, 2, 3] as const).map((fromYears) => ({
  fromYears,
  toys: CATALOGUE.filter((toy) => Math.min(3, Math.floor(toy.minAgeMonths / 12)) === fromYears),
}));
