import * as fc from 'fast-check';

import { birthYears, monthsSince, recommendedToys } from './age';
import { AGE_BANDS, CATALOGUE, TOY_IDS } from './catalogue';

const NOW = new Date(2027, 0, 15);
const anyDay = fc.date({ min: new Date(2020, 0), max: new Date(2060, 0), noInvalidDate: true });

function born(monthsAgo, now = NOW) {
  const date = new Date(now.getFullYear(), now.getMonth() - monthsAgo);
  return { birthYear: date.getFullYear(), birthMonth: date.getMonth() + 1 };
}

it('counts whole calendar months, whatever the day', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: -24, max: 200 }), (now, months) => {
      expect(monthsSince(born(months, now), now)).toBe(months);
    }),
  );
});

it.each([
  ['letter-sounds', 24, 107],
  ['words', 24, 107],
  ['frog-balance', 24, 107],
  ['farm', 0, 47],
  ['family-home', 12, 107],
  ['town', 18, 107],
  ['safari', 0, 59],
  ['aquarium', 0, 59],
  ['dinosaurs', 18, 107],
  ['fossil-dig', 36, 107],
  ['bedtime', 12, 35],
  ['hungry-guests', 12, 59],
  ['recipes', 48, 107],
  ['mixing-bowl', 18, 107],
  ['music', 0, 107],
  ['crayons', 12, 107],
  ['shapes', 12, 35],
  ['rocket', 36, 107],
  ['bubbles', 0, 23],
  ['peekaboo', 0, 23],
])('recommends %s from %i to %i months and at no other age', (id, first, last) => {
  const ages = [...Array(108).keys()];
  expect(ages.filter((age) => recommendedToys(born(age), NOW).includes(id))).toEqual(
    ages.slice(first, last + 1),
  );
});

it('keeps letters and frogs from a child of 14 months, and offers them at 30', () => {
  const learning = ['letter-sounds', 'words', 'frog-balance'];
  const offered = (age) => recommendedToys(born(age), NOW).filter((id) => learning.includes(id));
  expect(offered(14)).toEqual([]);
  expect(offered(30)).toEqual(learning);
});

it('fills one shelf without rotation at any age, even with a wrong clock', () => {
  for (let age = -24; age < 240; age++) {
    const { length } = recommendedToys(born(age), NOW);
    expect(length).toBeGreaterThanOrEqual(6);
    expect(length).toBeLessThanOrEqual(15);
  }
  expect(recommendedToys(born(150), NOW)).toEqual(recommendedToys(born(107), NOW));
});

it('offers exactly the years in which a child of up to eight was born', () => {
  fc.assert(
    fc.property(anyDay, (now) => {
      const years = [...Array(108).keys()].map((age) => born(age, now).birthYear);
      expect(birthYears(now)).toEqual([...new Set(years)]);
    }),
  );
});

it('puts each of the twenty toys in one band, by its first month', () => {
  expect(new Set(TOY_IDS).size).toBe(20);
  expect(AGE_BANDS.flatMap(({ toys }) => toys)).toHaveLength(CATALOGUE.length);
  expect(AGE_BANDS.map(({ toys }) => [...new Set(toys.map((toy) => toy.minAgeMonths))])).toEqual([
    [0],
    [12, 18],
    [24],
    [36, 48],
  ]);
});
