export const INGREDIENTS = [
  'flour',
  'egg',
  'milk',
  'strawberry',
  'butter',
  'chocolate',
  'tomato',
  'cheese',
] as const;
export const RECIPE_NAMES = ['cake', 'cookie', 'pizza'] as const;

export type Food = (typeof INGREDIENTS)[number];
export type RecipeName = (typeof RECIPE_NAMES)[number];
export type Dish = RecipeName | 'pancake';

export const RECIPES: Record<RecipeName, readonly Food[]> = {
  cake: ['flour', 'egg', 'milk', 'strawberry'],
  cookie: ['flour', 'butter', 'chocolate'],
  pizza: ['flour', 'tomato', 'cheese'],
};

/** Order and extras never matter, and nothing fails: what is no recipe makes pancakes. */
export function bake(bowl: readonly string[], open: RecipeName): Dish {
  const isMade = (recipe: RecipeName): boolean =>
    RECIPES[recipe].every((food) => bowl.includes(food));
  return [open, ...RECIPE_NAMES].find(isMade) ?? 'pancake';
}
