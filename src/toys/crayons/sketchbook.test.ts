import * as fc from 'fast-check';

import { BLANK, extended, merged, MOST_STRETCHES, pathOf, scaleToFit } from './drawing';
import { drawnOn, FULL_SHEET, opened, SKETCHBOOK, turned } from './sketchbook';

const SEEDED = { seed: 16, numRuns: 40 };
const EMPTY = { desk: BLANK, line: [] };
const across = fc.integer({ min: -200, max: 200 });
const points = fc.array(fc.record({ x: across, y: across }), { minLength: 1 });
const marks = fc.array(fc.record({ crayon: fc.nat(6), points }), { size: 'medium' });

const marksOn = ({ stretches }) =>
  stretches.flatMap(({ crayon, path }) => path.split(/(?=M)/).map((one) => `${crayon} ${one}`));
const asText = (drawn) => drawn.map((mark) => `${mark.crayon} ${pathOf(mark.points)}`).sort();
const zigzag = (crayon, bends = 40) => ({
  crayon,
  points: Array.from({ length: bends }, (_, bend) => ({ x: bend % 2 ? 150 : -150, y: bend })),
});
const dot = { crayon: 0, points: [{ x: 3, y: 4 }] };
const hang = (book, mark) => turned(drawnOn(book, mark));
const kept = (book) => SKETCHBOOK.read(JSON.parse(JSON.stringify(book)), 1);

test('every mark is kept, in a few paths, and comes back from storage', () => {
  fc.assert(
    fc.property(marks, (drawn) => {
      const book = drawn.reduce(drawnOn, EMPTY);
      expect(marksOn(book.desk).sort()).toEqual(asText(drawn));
      expect(book.desk.stretches.length).toBeLessThanOrEqual(MOST_STRETCHES);
      expect(kept(turned(book))).toEqual(turned(book));
    }),
    SEEDED,
  );
});

test('merging never sinks a small mark under the large one that it was drawn on', () => {
  const eye = { crayon: 4, path: 'M1 1' };
  const face = { crayon: 2, path: 'M0 0'.repeat(50) };
  const rest = Array.from({ length: 40 }, (_, at) => ({ crayon: at % 5, path: 'M9 9' }));
  const order = marksOn({ stretches: merged([...rest, face, eye, ...rest], 8) });
  expect(order.indexOf('4 M1 1')).toBeGreaterThan(order.lastIndexOf('2 M0 0'));
});

test('a straight line is stored as its ends, and a turn keeps its corner', () => {
  const line = [0, 10, 20, 30, 10].map((x) => ({ x, y: 0 })).reduce(extended, []);
  expect(line.map(({ x }) => x)).toEqual([0, 30, 10]);
});

test('fresh paper hangs the sheet up, and it comes back in exchange for the next', () => {
  const first = drawnOn(EMPTY, zigzag(1));
  const second = drawnOn(turned(turned(first)), zigzag(2));
  const back = turned(second, second.line[0].id);
  expect(back.desk).toMatchObject(first.desk);
  expect(back.line).toMatchObject([second.desk]);
});

test('a full sheet goes on the line with its oldest mark, and drawing goes on', () => {
  const drawn = Array.from({ length: 160 }, (_, at) => zigzag(at % 7));
  const { desk, line } = drawn.reduce(drawnOn, EMPTY);
  expect(line).toHaveLength(1);
  expect([...marksOn(desk), ...marksOn(line[0])].sort()).toEqual(asText(drawn));
});

test('the line keeps twelve full sheets or 48 ordinary ones, whatever dots follow', () => {
  const full = Array(20)
    .fill(zigzag(0, FULL_SHEET / 6))
    .reduce(hang, EMPTY);
  const ordinary = Array(60).fill(zigzag(0)).reduce(hang, EMPTY);
  expect([full.line.length, ordinary.line.length]).toEqual([12, 48]);
  for (const book of [full, ordinary])
    expect(Array(100).fill(dot).reduce(hang, book).line.slice(4)).toEqual(book.line);
});

test('looking through a full line loses no sheet', () => {
  const full = Array(48).fill(zigzag(0)).reduce(hang, EMPTY);
  const browsed = [47, 3, 46, 0].reduce((book, at) => turned(book, book.line[at].id), full);
  expect(turned(browsed).line).toHaveLength(48);
});

test('however much is drawn, one child stores under 450 kB', () => {
  const book = Array.from({ length: 2500 }, (_, at) => zigzag(at % 7)).reduce(drawnOn, EMPTY);
  const nearlyFull = Array(115).fill(zigzag(0)).reduce(drawnOn, turned(book));
  expect(nearlyFull.line).toHaveLength(12);
  expect(JSON.stringify(nearlyFull).length).toBeLessThan(450_000);
});

test('a drawing shows whole on any paper, and is never enlarged', () => {
  const { desk } = drawnOn(EMPTY, zigzag(0));
  expect(scaleToFit(desk, { width: 150, height: 900 })).toBe(0.5);
  expect(scaleToFit(desk, { width: 900, height: 900 })).toBe(1);
  expect(scaleToFit(BLANK, { width: 300, height: 300 })).toBe(1);
});

test('a full format 1 drawing opens whole, in the shape of its paper', () => {
  const stored = Array.from({ length: 5700 }, (_, at) => [at % 6, 0, 0, 999, at % 999, 999, 999]);
  const { desk } = opened(SKETCHBOOK.read(stored, 0), { width: 336, height: 505 });
  expect(marksOn(desk)).toHaveLength(5700);
  expect(desk).toMatchObject({ width: 336, height: 505 });
  expect(desk.stretches.length).toBeLessThanOrEqual(MOST_STRETCHES);
});

test('a sheet that cannot be read is skipped, and the rest opens', () => {
  const { line } = hang(EMPTY, zigzag(0));
  expect(kept({ desk: 'torn', line: [null, ...line] })).toEqual({ desk: BLANK, line });
  expect(SKETCHBOOK.read(undefined, 0)).toEqual(EMPTY);
});
