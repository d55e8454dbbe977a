import * as fc from 'fast-check';

import { distance } from '@/utils/geometry';

import { ALL_HEAPS, BONES, brushed, buriedAt, heapAt, isUncovered } from './dig';

const side = fc.integer({ min: 300, max: 640 });
const pits = fc.record({ x: fc.nat(90), y: fc.nat(90), width: side, height: side });
const share = fc.double({ min: 0, max: 1, noNaN: true });

test('a touch anywhere in a full pit moves some sand, and only sand near it', () => {
  fc.assert(
    fc.property(pits, share, share, (pit, across, down) => {
      const finger = { x: pit.x + across * pit.width, y: pit.y + down * pit.height };
      const left = brushed(ALL_HEAPS, pit, finger, finger);
      const gone = ALL_HEAPS.filter((heap) => !left.includes(heap));
      expect(gone).not.toEqual([]);
      expect(gone.filter((heap) => distance(heapAt(pit, heap), finger) > 81)).toEqual([]);
    }),
  );
});

test('after any burial each bone has its own place, under sand', () => {
  fc.assert(
    fc.property(fc.nat(50), (burials) => {
      const pit = { x: 0, y: 0, width: 330, height: 430 };
      const places = BONES.map((_, bone) => buriedAt(pit, bone, burials));
      expect(new Set(places.map(({ x }) => x)).size).toBe(BONES.length);
      expect(places.filter((place) => isUncovered(ALL_HEAPS, pit, place))).toEqual([]);
    }),
  );
});
