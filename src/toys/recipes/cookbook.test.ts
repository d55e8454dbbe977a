import * as fc from 'fast-check';

import { bake, INGREDIENTS, RECIPE_NAMES, RECIPES } from './cookbook';

test('the open recipe comes out in any order and with any extras', () => {
  const bowls = fc
    .constantFrom(...RECIPE_NAMES)
    .chain((recipe) =>
      fc.tuple(
        fc.constant(recipe),
        fc.shuffledSubarray([...RECIPES[recipe]], { minLength: RECIPES[recipe].length }),
        fc.shuffledSubarray([...INGREDIENTS]),
      ),
    );
  fc.assert(
    fc.property(
      bowls,
      ([recipe, needed, extras]) => bake([...extras, ...needed], recipe) === recipe,
    ),
  );
});

test('a recipe made from memory works, and anything else makes pancakes', () => {
  expect(bake(['cheese', 'flour', 'tomato'], 'cake')).toBe('pizza');
  expect(bake(['egg'], 'cake')).toBe('pancake');
});
