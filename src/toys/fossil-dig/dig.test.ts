import * as fc from 'fast-check';

import { distance } from '@/utils/geometry';

import { brushed, buried, DIG, graves, heapAt, SKELETONS } from './dig';

const SEEDED = { seed: 16, numRuns: 60 };
const pits = fc.oneof(
  fc.record({
    x: fc.nat(90),
    y: fc.nat(90),
    width: fc.integer({ min: 320, max: 410 }),
    height: fc.integer({ min: 400, max: 600 }),
  }),
  fc.record({
    x: fc.nat(90),
    y: fc.nat(90),
    width: fc.constant(490),
    height: fc.integer({ min: 348, max: 420 }),
  }),
);
const share = fc.double({ min: 0, max: 1, noNaN: true });

test('one touch anywhere moves the sand near it, and never frees a whole bone', () => {
  fc.assert(
    fc.property(pits, share, share, (pit, across, down) => {
      const finger = { x: pit.x + across * pit.width, y: pit.y + down * pit.height };
      for (const point of [finger, ...graves(buried(0), pit).map(({ at }) => at)]) {
        const dig = brushed(buried(0), pit, point, point);
        const gone = buried(0).heaps.filter((heap) => !dig.heaps.includes(heap));
        expect(gone).not.toEqual([]);
        expect(gone.filter((heap) => distance(heapAt(pit, heap), point) > 50)).toEqual([]);
        expect(graves(dig, pit).filter(({ sand }) => sand.length === 0)).toEqual([]);
      }
    }),
    SEEDED,
  );
});

test('a fast stroke leaves no sand in its way', () => {
  const pit = { x: 0, y: 0, width: 320, height: 480 };
  const { heaps } = brushed(buried(0), pit, heapAt(pit, 0), heapAt(pit, 8));
  expect(heaps[0]).toBe(9);
});

test('with the last bone the rest of the sand goes, and the dig is remembered as it is', () => {
  const pit = { x: 0, y: 0, width: 320, height: 480 };
  let dig = buried(1);
  for (const heap of graves(dig, pit).flatMap(({ sand }) => sand)) {
    dig = brushed(dig, pit, heap, heap);
    expect(DIG.read(JSON.parse(JSON.stringify(dig)), 1)).toEqual(dig);
  }
  expect(dig).toEqual({ burials: 1, heaps: [] });
  expect(DIG.read({ burials: 1, heaps: [999] }, 1)).toEqual(buried(0));
});

test('there are three skeletons, and each burial moves every bone', () => {
  const pit = { x: 0, y: 0, width: 320, height: 480 };
  const [before, after] = [0, 1].map((burials) => graves(buried(burials), pit));
  before.forEach(({ at }, bone) => expect(after[bone].at).not.toEqual(at));
  expect(new Set(SKELETONS.map(({ bones }) => bones[0][0])).size).toBe(3);
});
