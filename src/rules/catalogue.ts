export type ToyCategory = 'scene' | 'animals' | 'nature' | 'cooking' | 'creative' | 'learning';

// id, first month, last month, category, card colour. The order here is the order on the shelf.
const ROWS = [
  ['letter-sounds', 24, 107, 'learning', 'mint'],
  ['words', 24, 107, 'learning', 'sky'],
  ['frog-balance', 24, 107, 'learning', 'water'],
  ['farm', 0, 47, 'scene', 'mint'],
  ['family-home', 12, 107, 'scene', 'sky'],
  ['town', 18, 107, 'scene', 'pink'],
  ['safari', 0, 59, 'animals', 'sand'],
  ['aquarium', 0, 59, 'animals', 'water'],
  ['dinosaurs', 18, 107, 'animals', 'mint'],
  ['fossil-dig', 36, 107, 'nature', 'yellow'],
  ['bedtime', 12, 35, 'scene', 'purple'],
  ['hungry-guests', 12, 59, 'cooking', 'pink'],
  ['recipes', 48, 107, 'cooking', 'sand'],
  ['mixing-bowl', 18, 107, 'cooking', 'sky'],
  ['music', 0, 107, 'creative', 'white'],
  ['crayons', 12, 107, 'creative', 'yellow'],
  ['shapes', 12, 35, 'learning', 'mint'],
  ['rocket', 36, 107, 'scene', 'purple'],
  ['bubbles', 0, 23, 'nature', 'sky'],
  ['peekaboo', 0, 23, 'animals', 'water'],
] as const;

export type ToyId = (typeof ROWS)[number][0];

export interface ToyDefinition {
  id: ToyId;
  nameKey: `toys.${ToyId}`;
  minAgeMonths: number;
  maxAgeMonths: number;
  category: ToyCategory;
  audioPackId: ToyId;
  /** A toy keeps its colour wherever it stands, so a child can find it again. */
  cardColour: (typeof ROWS)[number][4];
}

export const CATALOGUE: readonly ToyDefinition[] = ROWS.map(
  ([id, minAgeMonths, maxAgeMonths, category, cardColour]) => ({
    id,
    nameKey: `toys.${id}`,
    minAgeMonths,
    maxAgeMonths,
    category,
    audioPackId: id,
    cardColour,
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
