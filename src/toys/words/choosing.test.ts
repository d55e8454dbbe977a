import * as fc from 'fast-check';

import { spellings } from '@/i18n/spellings';

import { deal, outlinesFade, wordsFor } from './choosing';

const chance = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });

it.each(Object.entries(spellings))('keeps to three tiles under 36 months in %s', (_, words) => {
  expect(Math.max(...wordsFor(words, 35).map(({ tiles }) => tiles.length))).toBe(3);
  expect(wordsFor(words, 36)).toEqual(words);
});

it('fades the outlines from 48 months', () => {
  expect([47, 48].map(outlinesFade)).toEqual([false, true]);
});

it('deals every word before any returns, and none twice running', () => {
  const words = spellings.en.slice(0, 5);
  fc.assert(
    fc.property(fc.array(chance, { minLength: 15, maxLength: 15 }), (rolls) => {
      let deck;
      const dealt = rolls.map((roll) => (deck = deal(words, roll, deck)).current);
      [0, 5, 10].forEach((from) => expect(new Set(dealt.slice(from, from + 5)).size).toBe(5));
      expect(dealt.filter((word, turn) => word === dealt[turn - 1])).toEqual([]);
    }),
  );
});
