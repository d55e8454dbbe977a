import * as fc from 'fast-check';

import { rectAround } from '@/utils/geometry';

import { CAPTION_HEIGHT, layoutFor, picturePlaces } from './layout';

const between = (min, max) => fc.integer({ min, max });
const anyStage = fc
  .oneof(
    fc.record({ width: fc.constant(360), height: between(640, 900) }),
    fc.record({ width: between(360, 640), height: fc.constant(640) }),
    fc.record({ width: fc.constant(720), height: between(480, 719) }),
    fc.record({ width: between(720, 1200), height: fc.constant(480) }),
  )
  .map((size) => {
    const wide = size.width > size.height;
    return { ...size, wide, pick: (tall, whenWide) => (wide ? whenWide : tall) };
  });

const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

it('keeps the board, the captioned pictures and the tray apart and on any stage', () => {
  fc.assert(
    fc.property(anyStage, between(1, 3), (stage, count) => {
      const layout = layoutFor(stage);
      const pictures = picturePlaces(layout, count, stage.wide).map(({ at, size }) => ({
        ...rectAround(at, size),
        height: size + CAPTION_HEIGHT,
      }));
      const boxes = [layout.board, layout.tray, ...pictures];
      expect(pictures).toHaveLength(count);
      for (const box of boxes) {
        expect(boxes.filter((other) => overlap(box, other))).toEqual([box]);
        expect(box.width).toBeGreaterThanOrEqual(64);
        expect(Math.min(box.x, box.y, stage.width - box.x - box.width)).toBeGreaterThanOrEqual(0);
      }
    }),
  );
});
