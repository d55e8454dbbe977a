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

test('a drink is called white when it looks white, and only then', () => {
  expect(mix([...Array(10).fill('milk'), 'chocolate']).word).toBe('colour_white');
  const helpings = fc.array(fc.constantFrom(...FOODS), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(helpings, fc.nat(20), (foods, milks) => {
      const { colour, word } = mix([...foods, ...Array(milks).fill('milk')]);
      const darkest = Math.min(...colour.match(/\d+/g).map(Number));
      if (word === 'colour_white') expect(darkest).toBeGreaterThan(225);
      else expect(darkest).toBeLessThan(185);
    }),
    { seed: 16 },
  );
});
