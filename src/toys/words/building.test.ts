import * as fc from 'fast-check';

import { spellings } from '@/i18n/spellings';

import {
  homesOf,
  layOut,
  put,
  takeOut,
  textsIn,
  voiced,
  walkHome,
  withoutStrays,
  wordSpelt,
} from './building';
import { sparesFor } from './spares';

const SEEDED = { seed: 14, numRuns: 150 };
const chance = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
const anyTable = fc
  .tuple(fc.constantFrom(...Object.values(spellings)), fc.nat(), fc.boolean(), chance)
  .map(([words, index, spares, roll]) => {
    const word = words[index % words.length];
    return { words, table: layOut(word, spares ? sparesFor(word, words) : [], roll) };
  });
const moves = fc.array(fc.tuple(fc.nat(), fc.option(fc.nat(4))), { maxLength: 30, size: 'max' });
const play = (start, script) =>
  script.reduce((table, [any, slot]) => {
    const tile = any % table.tiles.length;
    return slot === null ? takeOut(table, tile) : put(table, tile, slot);
  }, start);
const textsOf = ({ tiles }) => tiles.map(({ text }) => text);
const named = (key, language = 'en') => spellings[language].find(({ word }) => word === key);
const english = (key, standing) =>
  layOut(named(key), sparesFor(named(key), spellings.en), 0, standing);

it('lays every tile loose in a place of its own, never already spelling the word', () => {
  fc.assert(
    fc.property(anyTable, ({ table: { word, tiles, looseAt, slots } }) => {
      const onRug = tiles.map((_, place) => tiles[looseAt.indexOf(place)].text).join('');
      const allAlike = new Set(textsOf({ tiles })).size === 1;
      expect(slots.every((tile) => tile === null)).toBe(true);
      expect(onRug.includes(textsOf(word).join(''))).toBe(allAlike);
    }),
    SEEDED,
  );
});

it('never has a tile in two slots, and calls a word only what the slots read', () => {
  fc.assert(
    fc.property(anyTable, moves, ({ table, words }, script) => {
      const after = play(table, script);
      const standing = after.slots.filter((tile) => tile !== null);
      const read = words.find((word) => textsOf(word).join() === textsIn(after).join());
      expect(new Set(standing).size).toBe(standing.length);
      expect(wordSpelt(after, words)).toBe(read);
    }),
    SEEDED,
  );
});

it('comes back as it was left', () => {
  fc.assert(
    fc.property(anyTable, moves, chance, ({ table }, script, roll) => {
      const left = textsIn(play(table, script));
      const spares = table.tiles.slice(table.slots.length);
      expect(textsIn(layOut(table.word, spares, roll, left))).toEqual(left);
    }),
    SEEDED,
  );
});

it('lets the youngest finish by taps in any order, and never moves a tile that is home', () => {
  fc.assert(
    fc.property(anyTable, fc.array(fc.nat(5)), ({ table, words }, taps) => {
      const begun = taps.reduce(walkHome, table);
      const done = [...table.tiles.keys()].reduce(walkHome, begun);
      expect(wordSpelt(done, words)).toBe(table.word);
      expect(
        begun.slots.filter((tile, slot) => tile !== null && tile !== done.slots[slot]),
      ).toEqual([]);
    }),
    SEEDED,
  );
});

it('does not take d, e, b for bed, and sends back only the d and the b', () => {
  const table = english('bed', ['d', 'e', 'b']);
  expect(textsIn(table)).toEqual(['d', 'e', 'b']);
  expect(wordSpelt(table, spellings.en)).toBeUndefined();
  expect(textsIn(withoutStrays(table, spellings.en))).toEqual([null, 'e', null]);
});

it('swaps two placed tiles, and a loose one turns a placed one out', () => {
  const table = english('cat', ['a', 'c', 't']);
  expect(textsIn(put(table, 0, 0))).toEqual(['c', 'a', 't']);
  expect(textsIn(put(table, 3, 0))).toEqual(['h', 'c', 't']);
});

it('knows hat when it is spelt under the cat, and keeps an h that is on its way there', () => {
  expect(wordSpelt(english('cat', ['h', 'a', 't']), spellings.en)).toBe(named('hat'));
  expect(textsIn(withoutStrays(english('cat', ['h', 'a', 'c']), spellings.en))).toEqual([
    'h',
    'a',
    null,
  ]);
});

it('lets twins stand in for each other, with the sound of the place', () => {
  const robot = named('robot');
  const table = put(layOut(robot, [], 0), 1, 3);
  expect(homesOf(table, 3)).toEqual([1]);
  expect(voiced(table, robot)[1].sound).toBe('sound_o');
  expect(voiced(walkHome(table, 3), robot)[3].sound).toBe('sound_oa');
});
