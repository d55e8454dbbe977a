import * as fc from 'fast-check';

import { roomLayout, shelfLayout } from './shelfLayout';

const SLACK = 0.01;
const right = (box) => box.x + box.width;
const bottom = (box) => box.y + box.height;
const overlap = (a, b) =>
  a.x + SLACK < right(b) &&
  b.x + SLACK < right(a) &&
  a.y + SLACK < bottom(b) &&
  b.y + SLACK < bottom(a);
const inside = (box, outer) =>
  box.x + SLACK >= outer.x &&
  box.y + SLACK >= outer.y &&
  right(box) <= right(outer) + SLACK &&
  bottom(box) <= bottom(outer) + SLACK;

it('fits up to 15 finger-sized tiles and both corner buttons into any safe area', () => {
  const sides = fc.tuple(fc.integer({ min: 360, max: 1400 }), fc.integer({ min: 640, max: 2600 }));
  fc.assert(
    fc.property(sides, fc.boolean(), fc.integer({ min: 1, max: 15 }), (pair, turned, count) => {
      const [width, height] = turned ? [...pair].reverse() : pair;
      const safe = { x: 47, y: 20, width, height };
      const room = roomLayout({ safe, wide: width > height, unit: Math.min(...pair) / 360 });
      const targets = [
        room.avatar,
        room.grownups,
        ...shelfLayout(room.shelves, count).slots.map(({ box }) => box),
      ];

      expect(targets).toHaveLength(count + 2);
      expect(
        targets.filter((box) => !inside(box, safe) || Math.min(box.width, box.height) < 64),
      ).toEqual([]);
      expect(
        targets.filter((box) => targets.some((other) => other !== box && overlap(box, other))),
      ).toEqual([]);
    }),
  );
});
