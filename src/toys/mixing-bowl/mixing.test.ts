import * as fc from 'fast-check';

import { FOODS, mix } from './mixing';

test.each([
  [['banana', 'blueberry'], 'colour_green'],
  [['banana', 'strawberry'], 'colour_orange'],
  [['strawberry', 'blueberry'], 'colour_purple'],
  [['strawberry', 'milk'], 'colour_pink'],
  [['strawberry', 'banana', 'blueberry'], 'colour_brown'],
  [['milk'], 'colour_white'],
  [['milk', 'chocolate'], 'colour_brown'],
])('%j makes %s', (foods, word) => {
  expect(mix(foods).word).toBe(word);
});

test('only the proportions matter, and milk never darkens', () => {
  const lightness = (foods) =>
    mix(foods)
      .colour.match(/\d+/g)
      .reduce((sum, channel) => sum + Number(channel), 0);
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...FOODS), { minLength: 1 }), (foods) => {
      expect(mix([...foods].reverse())).toEqual(mix(foods));
      expect(mix([...foods, ...foods])).toEqual(mix(foods));
      expect(lightness([...foods, 'milk'])).toBeGreaterThanOrEqual(lightness(foods));
    }),
  );
});
