import * as fc from 'fast-check';

import { spellings } from '@/i18n/spellings';
import { REACH } from '@/touch/fingers';
import { inset, rectAround } from '@/utils/geometry';

import { BUTTON, CARD, CARDS_IN_VIEW, hamperFor, roomFor, rowFor, TILE_TALLNESS } from './layout';
import { sparesFor } from './spares';

const between = (min, max) => fc.integer({ min, max });
// A stage always has one side at its least.
const anyStage = fc.oneof(
  between(640, 900).map((height) => ({ width: 360, height, wide: false })),
  between(360, 640).map((width) => ({ width, height: 640, wide: false })),
  between(480, 720).map((height) => ({ width: 720, height, wide: true })),
  between(720, 1200).map((width) => ({ width, height: 480, wide: true })),
);
const anyWord = fc.constantFrom(
  ...Object.values(spellings).flatMap((words) =>
    words.flatMap((word) =>
      [[], sparesFor(word, words)].map((spares) => ({
        own: word.tiles,
        tiles: [...word.tiles, ...spares],
      })),
    ),
  ),
);
const SEEDED = { seed: 14, numRuns: 300 };
const overlap = (a, b) =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > 0.01 &&
  Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > 0.01;

function expectApartAndInView(boxes, stage) {
  const outside = ({ x, y, width, height }) =>
    x < 0 || x + width > stage.width || y < 84 || y + height > stage.height - 14;
  expect(boxes.filter(outside)).toEqual([]);
  expect(
    boxes.filter((box, index) => boxes.slice(index + 1).some((other) => overlap(box, other))),
  ).toEqual([]);
}

it('keeps everything big and apart on any stage, with no button near a tile', () => {
  fc.assert(
    fc.property(anyStage, anyWord, (stage, { own, tiles }) => {
      const room = roomFor(stage);
      const { slot, loose, tileWidth } = rowFor(room, tiles, own.length);
      const places = [
        ...own.map((_, index) => slot(index)),
        ...tiles.map((_, index) => rectAround(loose(index), tileWidth, tileWidth * TILE_TALLNESS)),
      ];
      expect(tileWidth).toBeGreaterThanOrEqual(64);
      expectApartAndInView([room.theatre, ...places], stage);
      const buttons = [room.back, room.next].map((at) => rectAround(at, BUTTON));
      expectApartAndInView(buttons, stage);
      const reaches = (button) => places.some((place) => overlap(inset(button, -2 * REACH), place));
      expect(buttons.filter(reaches)).toEqual([]);
    }),
    SEEDED,
  );
});

it('fits a page of the basket and its arrows on any stage', () => {
  fc.assert(
    fc.property(anyStage, (stage) => {
      const { card, earlier, more } = hamperFor(stage);
      const cards = Array.from({ length: CARDS_IN_VIEW }, (_, index) =>
        rectAround(card(index), CARD),
      );
      expectApartAndInView(
        [...cards, rectAround(earlier, BUTTON), rectAround(more, BUTTON)],
        stage,
      );
    }),
    SEEDED,
  );
});

it('slides the tiles together until they touch', () => {
  fc.assert(
    fc.property(anyStage, anyWord, (stage, { own, tiles }) => {
      const { slot, joined } = rowFor(roomFor(stage), tiles, own.length);
      const boxes = joined(own);
      expect(boxes[0].x).toBeGreaterThan(slot(0).x);
      boxes
        .slice(1)
        .forEach(({ x }, index) => expect(x).toBeCloseTo(boxes[index].x + boxes[index].width));
    }),
    SEEDED,
  );
});
