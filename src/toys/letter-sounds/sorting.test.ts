import * as fc from 'fast-check';

import { alphabets } from '@/i18n/alphabets';

import { deal, isSorted, isUnderWay, put } from './sorting';

const dealt = (language, ageMonths, met, chance = () => 0.5) =>
  deal({ alphabet: alphabets[language], ageMonths }, met, chance);
const textsOf = ({ baskets }) => baskets.map(({ text }) => text).sort();

describe.each(Object.entries(alphabets))('%s', (language, { cards, alike }) => {
  it('deals unlike baskets, each with pictures that belong to it alone', () => {
    const met = fc.shuffledSubarray(
      cards.map(({ text }) => text),
      { minLength: 1, maxLength: 6 },
    );
    const lots = fc.infiniteStream(fc.nat(99));
    fc.assert(
      fc.property(met, fc.constantFrom(24, 36, 47, 48), lots, (texts, age, stream) => {
        const round = dealt(language, age, texts, () => stream.next().value / 100);
        const { baskets, finds } = round;
        expect(baskets).toHaveLength(age < 48 ? 2 : 3);
        expect(new Set(baskets.map(({ sound }) => sound)).size).toBe(baskets.length);
        const shared = (group) => textsOf(round).filter((text) => group.includes(text)).length > 1;
        expect(alike.filter(shared)).toEqual([]);

        expect(finds.length).toBeLessThanOrEqual(6);
        expect(new Set(finds.map(({ art }) => art)).size).toBe(finds.length);
        expect(new Set(finds.map(({ basket }) => basket)).size).toBe(baskets.length);
        for (const { said, basket } of finds) {
          const others = baskets.filter((_, index) => index !== basket);
          expect(others.map(({ sound }) => sound)).not.toContain(said.sound);
          if (language !== 'zh') expect(said.caption[0]).toBe('');
        }
      }),
      { numRuns: 60, seed: 14 },
    );
  });
});

it('uses the letters that the child has met, where they can stand together', () => {
  expect(textsOf(dealt('en', 30, ['z', 'o']))).toEqual(['o', 'z']);
  expect(textsOf(dealt('en', 50, ['z', 'o', 'k']))).toEqual(['k', 'o', 'z']);
  expect(textsOf(dealt('en', 30, ['x', 'b', 'p', 'm']))).toEqual(['b', 'm']);
});

it.each([
  ['en', 'c', 'k'],
  ['en', 'b', 'p'],
  ['en', 'm', 'n'],
  ['en', 'f', 'th'],
  ['es', 'b', 'v'],
  ['es', 's', 'z'],
  ['de', 'f', 'v'],
  ['de', 'e', 'i'],
  ['pt', 'x', 'ch'],
  ['fr', 'o', 'ou'],
  ['ja', 'し', 'ち'],
  ['ko', 'ㄱ', 'ㅋ'],
  ['zh', '雨', '鱼'],
])('in %s never pairs %s with %s, but takes a card from the tray', (language, one, other) => {
  const texts = textsOf(dealt(language, 30, [one, other]));
  expect(texts).toContain(one);
  expect(texts).not.toContain(other);
});

it('matches Chinese characters to the pictures they came from, and to no word that holds both', () => {
  const { finds } = dealt('zh', 40, ['火', '车']);
  const arts = finds.map(({ art }) => art);
  expect(arts).toEqual(expect.arrayContaining(['fire', 'car']));
  expect(arts).not.toContain('train');
});

it('keeps 사과 away from a basket for ㅏ', () => {
  const { finds } = dealt('ko', 40, ['ㅅ', 'ㅏ']);
  expect(finds.map(({ art }) => art)).not.toContain('apple');
});

it('lets only its own basket keep a picture', () => {
  const round = dealt('en', 30, ['s', 'm']);
  const [{ basket }] = round.finds;
  expect(put(round, 0, 1 - basket)).toBe(round);
  expect(isUnderWay(put(round, 0, basket))).toBe(true);
  const whole = round.finds.reduce((next, find, index) => put(next, index, find.basket), round);
  expect([isSorted(whole), isUnderWay(whole)]).toEqual([true, false]);
  expect(put(whole, 0, basket)).toBe(whole);
});
