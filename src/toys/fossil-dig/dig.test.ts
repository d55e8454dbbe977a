import * as fc from 'fast-check';

import { distance } from '@/utils/geometry';

import { brushed, buried, coverOf, DIG, graveOf, heapsIn, leftToBrush, SKELETONS } from './dig';

const BONES = [0, 1, 2, 3, 4];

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
      for (const point of [finger, ...BONES.map((bone) => graveOf(0, pit, bone))]) {
        const dig = brushed(buried(0), pit, point, point);
        const gone = buried(0).heaps.filter((heap) => !dig.heaps.includes(heap));
        expect(gone).not.toEqual([]);
        expect(gone.filter((heap) => distance(heapsIn(pit)[heap], point) > 50)).toEqual([]);
        expect(BONES.filter((bone) => coverOf(dig, pit, bone) === 'none')).toEqual([]);
      }
    }),
    SEEDED,
  );
});

test('a fast stroke leaves no sand in its way', () => {
  const pit = { x: 0, y: 0, width: 320, height: 480 };
  const { heaps } = brushed(buried(0), pit, heapsIn(pit)[0], heapsIn(pit)[8]);
  expect(heaps[0]).toBe(9);
});

test('with the last bone the rest of the sand goes, and the dig is remembered as it is', () => {
  const pit = { x: 0, y: 0, width: 320, height: 480 };
  let dig = buried(1);
  while (leftToBrush(dig, pit).length > 0) {
    const [heap] = leftToBrush(dig, pit);
    dig = brushed(dig, pit, heap, heap);
    expect(DIG.read(JSON.parse(JSON.stringify(dig)), 1)).toEqual(dig);
  }
  expect(dig).toEqual({ burials: 1, heaps: [] });
  expect(DIG.read({ burials: 1, heaps: [999] }, 1)).toEqual(buried(0));
});

test('there are three skeletons, and each burial moves every bone', () => {
  const pit = { x: 0, y: 0, width: 320, height: 480 };
  BONES.forEach((bone) => expect(graveOf(1, pit, bone)).not.toEqual(graveOf(0, pit, bone)));
  expect(new Set(SKELETONS.map(({ bones }) => bones[0][0])).size).toBe(3);
});
