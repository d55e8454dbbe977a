import { alphabets } from '@/i18n/alphabets';
import { distance } from '@/utils/geometry';

import { capitalOf } from '../cards';

import { spans } from './curve';
import { BOARD, glyphOf, STEP } from './glyph';

const strokeCounts = (letters) =>
  [...letters].map((letter) => glyphOf(letter).strokes.length).join('');

describe.each(Object.entries(alphabets))('the cards of %s', (_, { cards }) => {
  it('all have unbroken strokes that lie on the board', () => {
    const forms = cards.flatMap(({ text }) => [text, capitalOf(text) ?? text]);
    const faulty = forms.filter((text) => {
      const { strokes, pen } = glyphOf(text);
      const isOnBoard = ({ x, y }) => Math.min(x, y, BOARD - x, BOARD - y) >= pen / 2;
      const isUnbroken = (stroke) => spans(stroke).every(([a, b]) => distance(a, b) < STEP + 0.01);
      return !(strokes.length > 0 && strokes.flat().every(isOnBoard) && strokes.every(isUnbroken));
    });
    expect(faulty).toEqual([]);
  });
});

it.each([
  ['あいうえお', '32223'],
  ['かきくけこ', '34132'],
  ['さしすせそ', '31231'],
  ['たちつてと', '42112'],
  ['なにぬねの', '43221'],
  ['はひふへほ', '31414'],
  ['まみむめも', '32323'],
  ['やゆよらりるれろわをん', '32222121231'],
  ['ㄱㄴㄷㄹㅁㅂㅅㅇㅈㅊㅋㅌㅍㅎ', '11233421232343'],
  ['ㅏㅑㅓㅕㅗㅛㅜㅠㅡㅣ', '2323232311'],
  ['日月山水火木', '443444'],
])('writes %s in as many strokes as school does', (letters, counts) => {
  expect(strokeCounts(letters)).toBe(counts);
});

it.each(['ü', 'Ü'])('adds the accent of %s after its letter, clear above it', (text) => {
  const { strokes, pen } = glyphOf(text);
  const [letter, ...dots] = strokes;
  expect(dots).toHaveLength(2);
  expect(Math.max(...dots.flat().map(({ y }) => y))).toBeLessThan(
    Math.min(...letter.map(({ y }) => y)) - pen,
  );
});

it('hangs a cedilla that only ever bends one way, so that it is no s', () => {
  const [, tail] = glyphOf('ç').strokes;
  const headings = spans(tail).map(([from, to]) => Math.atan2(to.y - from.y, to.x - from.x));
  expect(spans(headings).filter(([before, after]) => after < before - 0.01)).toEqual([]);
});

it('sets the letters of one sound side by side, left to right', () => {
  const { strokes, pen } = glyphOf('sch');
  const gaps = spans(strokes.map((stroke) => stroke.map(({ x }) => x))).map(
    ([left, right]) => Math.min(...right) - Math.max(...left),
  );
  expect(gaps).toHaveLength(2);
  expect(Math.min(...gaps)).toBeGreaterThan(pen);
});

it('names a letter that has no strokes', () => {
  expect(() => glyphOf('ø')).toThrow('No strokes for ø');
});
