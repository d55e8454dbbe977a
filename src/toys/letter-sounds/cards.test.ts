import { alphabets } from '@/i18n/alphabets';

import { cardOf, formsOf, initialOf, lay, openingOf } from './cards';
import { afterColouring, afterLaying, afterWaking, LETTER_MEMORY } from './memory';

function readerFor(language, name, ageMonths = 30) {
  const alphabet = alphabets[language];
  return { alphabet, ageMonths, initial: initialOf(alphabet, name) };
}

it.each([
  ['en', 'Mia', 'M'],
  ['en', ' 🦊 leo', 'L'],
  ['en', 'Émile', 'E'],
  ['fr', 'Émile', 'É'],
  ['fr', 'E\u0301mile', 'É'],
  ['fr', 'Chloé', 'C'],
  ['de', 'Ömer', 'Ö'],
  ['pt', 'Ângela', 'A'],
  ['ja', 'はると', 'は'],
  ['ja', 'ケン', 'け'],
  ['ja', 'ｹﾝ', 'け'],
  ['ja', 'ごろう', 'こ'],
  ['ja', '山田 ゆい', 'ゆ'],
  ['ko', '민준', 'ㅁ'],
  ['ko', '아린', 'ㅏ'],
  ['zh', '李小雨', '小'],
  // With no card of their own, they begin where the teaching does.
  ['en', 'Øystein', 's'],
  ['en', '민준', 's'],
  ['ja', '太郎', 'し'],
  ['ko', 'Mia', 'ㅏ'],
  ['zh', '子涵', '人'],
])('in %s first opens for "%s" on %s', (language, name, written) => {
  expect(openingOf(readerFor(language, name)).written).toBe(written);
});

it('opens later where the child left it, in a form that they are shown', () => {
  const opening = (last, ageMonths) => openingOf(readerFor('en', 'Mia', ageMonths), last).written;
  expect([opening('sh', 30), opening('Sh', 50), opening('m', 30)]).toEqual(['sh', 'Sh', 'm']);
  expect([opening('Sh', 30), opening('ø', 30)]).toEqual(['sh', 'M']);
});

it.each([
  ['en', 47, 'a', ['a'], 'a'],
  ['en', 47, 'm', ['M', 'm'], 'M'],
  ['en', 48, 'a', ['A', 'a'], 'a'],
  ['de', 24, 'sch', ['Sch', 'sch'], 'Sch'],
  ['de', 24, 'ä', ['Ä', 'ä'], 'ä'],
  ['de', 60, 'ß', ['ß'], 'ß'],
  ['ja', 60, 'か', ['か'], 'か'],
])('in %s at %i months shows Mia %s as %j, and lays %s', (language, age, text, forms, written) => {
  const reader = readerFor(language, 'Mia', age);
  const card = cardOf(reader.alphabet, text);
  expect([formsOf(reader, card), lay(reader, card).written]).toEqual([forms, written]);
});

describe('the memory', () => {
  const fresh = LETTER_MEMORY.read(undefined, 1);

  it('keeps what was met, half traced and traced', () => {
    const laid = { card: cardOf(alphabets.en, 'm'), written: 'M' };
    const half = afterColouring(afterLaying(fresh, laid), 'M', ['1100']);
    expect(half).toEqual({ last: 'M', met: ['m'], traced: [], begun: { M: ['1100'] } });
    expect(LETTER_MEMORY.read(JSON.parse(JSON.stringify(half)), 1)).toEqual(half);
    expect(afterWaking(half, laid)).toEqual({ last: 'M', met: ['m'], traced: ['m'], begun: {} });
  });

  it('skips what it cannot read and keeps the rest', () => {
    const stored = { last: 7, met: ['a', null], traced: 'a', begun: { a: 3 } };
    expect(LETTER_MEMORY.read(stored, 1)).toEqual({ met: ['a'], traced: [], begun: { a: [] } });
    expect(LETTER_MEMORY.read(null, 1)).toEqual(fresh);
  });
});
