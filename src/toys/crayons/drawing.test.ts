import * as fc from 'fast-check';

import { fromText, MOST_NUMBERS, toText } from './drawing';

const point = fc.tuple(fc.nat(999), fc.nat(999));
const mark = fc
  .tuple(fc.nat(5), fc.array(point, { minLength: 1 }))
  .map(([crayon, points]) => [crayon, ...points.flat()]);

test('a drawing comes back as it was kept', () => {
  fc.assert(
    fc.property(fc.array(mark), (marks) => void expect(fromText(toText(marks))).toEqual(marks)),
  );
});

test('text that is cut short keeps its whole marks', () => {
  fc.assert(
    fc.property(fc.array(mark), fc.nat(400), (marks, length) => {
      const read = fromText(toText(marks).slice(0, length));
      expect(read).toEqual(marks.slice(0, read.length));
    }),
  );
  expect(fromText('[[1,2,3],[4,5')).toEqual([[1, 2, 3]]);
});

test('past its limit a drawing keeps the newest marks, in under 200 kB', () => {
  const dots = Array.from({ length: 20_000 }, (_, index) => [5, 999, 100 + (index % 900)]);
  const text = toText(dots);
  expect(text.length).toBeLessThan(200_000);
  expect(fromText(text)).toEqual(dots.slice(-Math.floor(MOST_NUMBERS / 3)));
});
