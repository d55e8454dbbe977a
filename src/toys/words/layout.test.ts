import * as fc from 'fast-check';

import { spellings } from '@/i18n/spellings';
import { rectAround } from '@/utils/geometry';

import { roomFor, rowFor, TILE_TALLNESS } from './layout';

const between = (min, max) => fc.integer({ min, max });
// A stage always has one side at its least.
const anyStage = fc.oneof(
  between(640, 900).map((height) => ({ width: 360, height, wide: false })),
  between(360, 640).map((width) => ({ width, height: 640, wide: false })),
  between(480, 720).map((height) => ({ width: 720, height, wide: true })),
  between(720, 1200).map((width) => ({ width, height: 480, wide: true })),
);
const anyWord = fc.constantFrom(...Object.values(spellings).flatMap((words) => words));
const overlap = (a, b) =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > 0.01 &&
  Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > 0.01;

it('keeps everything big, apart, and clear of the edges on any stage', () => {
  fc.assert(
    fc.property(anyStage, anyWord, (stage, { tiles }) => {
      const room = roomFor(stage);
      const { slot, loose, tileWidth } = rowFor(room, tiles);
      const boxes = [
        room.theatre,
        ...tiles.map((_, index) => slot(index)),
        ...tiles.map((_, index) => rectAround(loose(index), tileWidth, tileWidth * TILE_TALLNESS)),
      ];
      expect(tileWidth).toBeGreaterThanOrEqual(64);
      boxes.forEach((box, index) => {
        expect(box.x).toBeGreaterThanOrEqual(0);
        expect(box.x + box.width).toBeLessThanOrEqual(stage.width);
        expect(box.y).toBeGreaterThanOrEqual(84);
        expect(box.y + box.height).toBeLessThanOrEqual(stage.height - 24);
        expect(boxes.slice(index + 1).filter((other) => overlap(box, other))).toEqual([]);
      });
    }),
  );
});

it('slides the tiles together until they touch', () => {
  fc.assert(
    fc.property(anyStage, anyWord, (stage, { tiles }) => {
      const { slot, joined } = rowFor(roomFor(stage), tiles);
      expect(joined(0).x).toBeGreaterThan(slot(0).x);
      tiles.slice(1).forEach((_, index) => {
        expect(joined(index + 1).x).toBeCloseTo(joined(index).x + joined(index).width);
      });
    }),
  );
});
