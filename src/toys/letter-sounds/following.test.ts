import * as fc from 'fast-check';

import { alphabets } from '@/i18n/alphabets';

import { capitalOf } from './cards';
import { corridorOf, Follower, tipOf } from './following';
import { spaceEvenly, spans } from './strokes/curve';
import { glyphOf } from './strokes/glyph';
import { blank } from './tracing';

const texts = [
  ...new Set(
    Object.values(alphabets).flatMap(({ cards }) =>
      cards.flatMap(({ text }) => [text, capitalOf(text) ?? text]),
    ),
  ),
];
const glyphs = new Map(texts.map((text) => [text, glyphOf(text)]));
const anyGlyph = fc.constantFrom(...glyphs.values());
const SEEDED = { numRuns: 150, seed: 14 };

const tap = (point) => ({ from: point, to: point });
const along = (line) => [tap(line[0]), ...spans(line).map(([from, to]) => ({ from, to }))];
const every = (nth, line) => line.filter((_, at) => at % nth === 0 || at === line.length - 1);
/** Each tap is a new finger, and each move takes a frame. */
function trace(glyph, swipes, start = blank(glyph)) {
  let finger = new Follower(glyph);
  return swipes.reduce((colouring, swipe, frame) => {
    if (swipe.from === swipe.to) finger = new Follower(glyph);
    return finger.lead(colouring, swipe, frame * 16);
  }, start);
}
const wakes = (glyph, swipes) => !tipOf(trace(glyph, swipes));
const asleepAfter = (swipesFor) =>
  texts.filter((text) => !wakes(glyphs.get(text), swipesFor(glyphs.get(text))));

it.each([2, 8])('finishes every letter that is followed with a move every %i points', (nth) => {
  expect(asleepAfter(({ strokes }) => strokes.flatMap((line) => along(every(nth, line))))).toEqual(
    [],
  );
});

it('finishes every letter by taps along it', () => {
  expect(asleepAfter(({ strokes }) => strokes.flatMap((line) => every(6, line).map(tap)))).toEqual(
    [],
  );
});

it('follows a finger that weaves from edge to edge of the letter', () => {
  fc.assert(
    fc.property(anyGlyph, fc.nat(60), (glyph, phase) => {
      const weave = ({ x, y }, at) => ({
        x: x + 14 * Math.cos((at + phase) / 7),
        y: y + 14 * Math.sin((at + phase) / 9),
      });
      return wakes(
        glyph,
        glyph.strokes.flatMap((line) => along(every(3, line.map(weave)))),
      );
    }),
    SEEDED,
  );
});

it('goes on from where the finger was lifted', () => {
  const glyph = glyphOf('s');
  const [line] = glyph.strokes;
  const half = trace(glyph, along(line.slice(0, 40)));
  expect(tipOf(half)).toEqual({ stroke: 0, at: 40 });
  expect(tipOf(trace(glyph, along(line.slice(38)), half))).toBeUndefined();
});

it('wakes no letter that is traced backwards', () => {
  const asleep = asleepAfter(({ strokes }) =>
    [...strokes].reverse().flatMap((line) => along(every(2, [...line].reverse()))),
  );
  expect(asleep).toEqual(texts);
});

it('leaves a later stroke bare until the earlier one is done', () => {
  const glyph = glyphOf('こ');
  const before = blank(glyph);
  expect(trace(glyph, along(glyph.strokes[1]), before)).toBe(before);
});

it.each([
  [6, 1000],
  [12, 1000],
  [12, 60],
  [20, 30],
])('is not woken by %i zigzags across the board or down it, at %i units a frame', (turns, pace) => {
  const corners = Array.from({ length: turns + 1 }, (_, turn) => ({
    x: turn % 2 ? 280 : 20,
    y: 30 + (turn * 240) / turns,
  }));
  const across = spans(corners).flatMap((leg) => spaceEvenly(leg, pace).slice(1));
  const ways = [across, across.map(({ x, y }) => ({ x: y, y: x }))].map(along);
  expect(texts.filter((text) => ways.some((way) => wakes(glyphs.get(text), way)))).toEqual([]);
});

it('takes up a finger again that wandered far off and came back', () => {
  const glyph = glyphOf('l');
  const [line] = glyph.strokes;
  const wandering = [...line.slice(0, 20), { x: 0, y: 0 }, { x: 300, y: 0 }, ...line.slice(12)];
  expect(wakes(glyph, along(wandering))).toBe(true);
});

it('colours only on from the start, and takes nothing away, whatever the fingers do', () => {
  const point = fc.record({ x: fc.nat(300), y: fc.nat(300) });
  const swipes = fc.array(fc.record({ from: point, to: point }), { maxLength: 20 });
  fc.assert(
    fc.property(anyGlyph, swipes, swipes, (glyph, first, second) => {
      const before = trace(glyph, first);
      const [earlier, later] = [before, trace(glyph, second, before)].map((colouring) =>
        colouring.flat().map(Number).join(''),
      );
      return /^1*0*$/.test(later) && later >= earlier;
    }),
    SEEDED,
  );
});

it('has a corridor wider than a finger on either side of every line', () => {
  expect(Math.min(...[...glyphs.values()].map(corridorOf))).toBeGreaterThan(32);
});
