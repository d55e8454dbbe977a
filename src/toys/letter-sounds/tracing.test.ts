import * as fc from 'fast-check';

import { alphabets } from '@/i18n/alphabets';

import { spans } from './strokes/curve';
import { BOARD, glyphOf } from './strokes/glyph';
import { blank, colourIn, FINGER_WIDTH, isCovered, pack, piecesOf, unpack } from './tracing';

const texts = [
  ...new Set(Object.values(alphabets).flatMap(({ cards }) => cards.map(({ text }) => text))),
];
const anyGlyph = fc.constantFrom(...texts.map(glyphOf));
const coordinate = fc.integer({ min: -60, max: BOARD + 60 });
const anyPoint = fc.record({ x: coordinate, y: coordinate });
const anySwipes = fc.array(fc.record({ from: anyPoint, to: anyPoint }), { maxLength: 4 });
const QUICK = { numRuns: 25, seed: 14 };

const touch = (point) => ({ from: point, to: point });
const along = (line) => [touch(line[0]), ...spans(line).map(([from, to]) => ({ from, to }))];
const sparse = (line) => line.filter((_, at) => at % 5 === 0 || at === line.length - 1);
const trace = (glyph, swipes, start = blank(glyph)) =>
  swipes.reduce((colouring, swipe) => colourIn(glyph, colouring, swipe, FINGER_WIDTH), start);
const count = (colouring) => colouring.flat().filter(Boolean).length;

it('covers every card when its strokes are followed', () => {
  const uncovered = texts.filter((text) => {
    const glyph = glyphOf(text);
    return !isCovered(trace(glyph, glyph.strokes.map(sparse).flatMap(along)));
  });
  expect(uncovered).toEqual([]);
});

it('covers a letter traced shakily, in any order and direction, by any number of fingers', () => {
  const shake = fc.integer({ min: -14, max: 14 });
  const shakyTrace = anyGlyph.chain((glyph) => {
    const lines = glyph.strokes.map((stroke) =>
      fc
        .tuple(
          ...sparse(stroke).map(({ x, y }) =>
            fc.record({ x: shake.map((by) => x + by), y: shake.map((by) => y + by) }),
          ),
        )
        .chain((line) => fc.constantFrom(line, [...line].reverse())),
    );
    const swipes = fc.tuple(...lines).chain((drawn) => {
      const all = drawn.flatMap(along);
      return fc.shuffledSubarray(all, { minLength: all.length });
    });
    return fc.tuple(fc.constant(glyph), swipes);
  });
  fc.assert(
    fc.property(shakyTrace, ([glyph, swipes]) => isCovered(trace(glyph, swipes))),
    QUICK,
  );
});

it("colours something from anywhere within a finger's width of the line", () => {
  const angle = fc.integer({ min: 0, max: 359 }).map((degrees) => (degrees * Math.PI) / 180);
  fc.assert(
    fc.property(
      anyGlyph,
      fc.nat(),
      angle,
      fc.nat(FINGER_WIDTH - 1),
      (glyph, place, heading, off) => {
        const points = glyph.strokes.flat();
        const { x, y } = points[place % points.length];
        const away = glyph.pen / 2 + off;
        const finger = { x: x + Math.cos(heading) * away, y: y + Math.sin(heading) * away };
        return count(trace(glyph, [touch(finger)])) > 0;
      },
    ),
  );
});

it('never takes colour away, whatever the fingers do', () => {
  fc.assert(
    fc.property(anyGlyph, anySwipes, anySwipes, (glyph, first, second) => {
      const before = trace(glyph, first);
      const after = trace(glyph, second, before).flat();
      return before.flat().every((mark, at) => !mark || after[at]);
    }),
    QUICK,
  );
});

it('leaves no gap behind one fast swipe', () => {
  const glyph = glyphOf('l');
  const swipe = { from: { x: 190, y: BOARD }, to: { x: 120, y: 0 } };
  expect(piecesOf(glyph, trace(glyph, [swipe]), true)).toEqual(glyph.strokes);
});

it('is not finished by one touch, even in the middle of a round letter', () => {
  const middle = touch({ x: BOARD / 2, y: BOARD / 2 });
  expect(texts.filter((text) => isCovered(trace(glyphOf(text), [middle])))).toEqual([]);
});

it('can be covered by taps alone', () => {
  fc.assert(
    fc.property(anyGlyph, (glyph) =>
      isCovered(trace(glyph, glyph.strokes.flatMap(sparse).map(touch))),
    ),
    QUICK,
  );
});

it('ignores a finger far from the line', () => {
  const glyph = glyphOf('l');
  const before = blank(glyph);
  expect(trace(glyph, [{ from: { x: 10, y: 0 }, to: { x: 10, y: BOARD } }], before)).toBe(before);
});

it('waits for the dot of an i, and says that it is what is left', () => {
  const glyph = glyphOf('i');
  const [stem, dot] = glyph.strokes;
  const undotted = trace(glyph, along(stem));
  expect(isCovered(undotted)).toBe(false);
  expect(piecesOf(glyph, undotted, false)).toEqual([dot]);
  expect(isCovered(trace(glyph, along(dot), undotted))).toBe(true);
});

it('remembers a half-coloured letter, and forgets what does not fit or is whole', () => {
  const glyph = glyphOf('t');
  const half = trace(glyph, along(glyph.strokes[0].slice(0, 12)));
  expect(unpack(glyph, pack(half))).toEqual(half);
  expect(unpack(glyph, ['111', 'x'])).toEqual(blank(glyph));
  expect(unpack(glyph, pack(half.map((marks) => marks.map(() => true))))).toEqual(blank(glyph));
});
