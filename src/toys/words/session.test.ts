import * as fc from 'fast-check';

import { spellings } from '@/i18n/spellings';

import { put, textsIn } from './building';
import { PROGRESS } from './progress';
import { resume, withTable, withWord, wordAfter, wordPutAway } from './session';

const open = (ageMonths, stored, words = spellings.en) =>
  resume(words, ageMonths, PROGRESS.read(stored, 1), 0.3);
const reopen = ({ ageMonths, progress }) => open(ageMonths, JSON.parse(JSON.stringify(progress)));
const place = (session, tile, slot = tile) => withTable(session, put(session.table, tile, slot));
const build = (session) =>
  session.table.word.tiles.reduce((now, _, tile) => place(now, tile), session);
const next = (session) => withWord(session, wordAfter(session, session.table.word), 0.3);
const shown = ({ table }) => table.word;

function buildInTurn(start, count) {
  let session = start;
  return Array.from({ length: count }, () => {
    const word = shown(session);
    session = next(build(session));
    return word;
  });
}

describe.each(Object.entries(spellings))('%s', (_, words) => {
  it('keeps a child under three to the first grade, going round it', () => {
    const first = words.filter(({ grade }) => grade === 0);
    expect(buildInTurn(open(35, undefined, words), 2 * first.length)).toEqual([...first, ...first]);
  });

  it.each([
    [36, '000001111122'],
    [48, '000111222222'],
  ])('at %i months leads on as words are built, and reaches every word once', (age, grades) => {
    const met = buildInTurn(open(age, undefined, words), words.length);
    expect(
      met
        .slice(0, 12)
        .map(({ grade }) => grade)
        .join(''),
    ).toBe(grades);
    expect(new Set(met).size).toBe(words.length);
  });
});

it('does not lead on to harder words when none is built', () => {
  let session = open(50);
  for (let turn = 0; turn < 40; turn += 1) {
    const before = shown(session);
    session = next(session);
    expect(shown(session)).not.toBe(before);
    expect(shown(session).grade).toBe(0);
  }
});

it('has spare tiles from 48 months', () => {
  expect([47, 48].map((age) => open(age).table.tiles.length)).toEqual([3, 5]);
});

it('gives back a word that was put away with four of its five tiles placed', () => {
  const robot = spellings.en.find(({ word }) => word === 'robot');
  const left = [0, 1, 2, 3].reduce(
    (session, tile) => place(session, tile),
    withWord(open(40), robot, 0),
  );
  const later = reopen(next(next(left)));
  expect(wordPutAway(later)).toBe(robot);
  const back = withWord(later, robot, 0.9);
  expect(textsIn(back.table)).toEqual(['r', 'o', 'b', 'o', null]);
  expect(wordPutAway(next(place(back, 4)))).toBeUndefined();
});

it('opens on the word that was left, or on the next if that was finished', () => {
  const begun = place(next(open(40)), 2, 0);
  expect(shown(reopen(begun)).word).toBe('hat');
  expect(textsIn(reopen(begun).table)).toEqual(['t', null, null]);
  expect(shown(reopen(build(open(40)))).word).toBe('hat');
});

it('remembers the word that was spelt, and not the one that was asked for', () => {
  const hat = place(place(place(open(50), 3, 0), 1), 2);
  expect(shown(hat).word).toBe('cat');
  expect(reopen(hat).progress.built).toEqual(['hat']);
});

it('opens whatever was stored, keeping the parts that it knows', () => {
  const odd = {
    current: 'gone',
    built: ['cat', 7, 'gone'],
    begun: [3, { word: 'hat', standing: ['z', 'a'] }],
  };
  expect(textsIn(open(40, odd).table)).toEqual([null, 'a', null]);
  const anything = fc.jsonValue({ maxDepth: 2 });
  fc.assert(
    fc.property(
      fc.oneof(anything, fc.record({ current: anything, built: anything, begun: anything })),
      (stored) => {
        expect(spellings.en).toContain(shown(open(40, stored)));
      },
    ),
    { seed: 14 },
  );
});
