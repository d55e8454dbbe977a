import * as fc from 'fast-check';

import { alphabets } from '@/i18n/alphabets';
import { rectAround } from '@/utils/geometry';

import { cellsFor } from './alphabetLayout';
import { basketLayoutFor } from './basketLayout';
import {
  CAPTION_HEIGHT,
  cornerButton,
  layoutFor,
  picturePlaces,
  trayCard,
  trayEnds,
} from './layout';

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

const HOME = { x: 0, y: 0, width: 84, height: 84 };
const overlap = (a, b) =>
  Math.min(a.x + a.width - b.x, b.x + b.width - a.x, a.y + a.height - b.y, b.y + b.height - a.y) >
  0.01;

function expectApartOn(stage, boxes, smallest = 64) {
  const all = [HOME, cornerButton(stage), ...boxes];
  const isAmiss = (box) =>
    all.some((other) => other !== box && overlap(box, other)) ||
    Math.min(box.x, box.y, stage.width - box.x - box.width, stage.height - box.y - box.height) < 0;
  expect(all.filter(isAmiss)).toEqual([]);
  expect(boxes.filter(({ width, height }) => Math.min(width, height) < smallest)).toEqual([]);
}

it('keeps the board, the captioned pictures and the tray apart and on any stage', () => {
  fc.assert(
    fc.property(anyStage, between(1, 3), (stage, count) => {
      const layout = layoutFor(stage);
      const pictures = picturePlaces(layout, count, stage.wide).map(({ at, size }) => ({
        ...rectAround(at, size),
        height: size + CAPTION_HEIGHT,
      }));
      const cards = [0, 1, 2].map((index) => trayCard(layout.tray, index, 3));
      expect(pictures).toHaveLength(count);
      expectApartOn(stage, [layout.board, ...trayEnds(layout.tray), ...cards, ...pictures]);
    }),
  );
});

it('keeps the baskets and their pictures apart', () => {
  fc.assert(
    fc.property(anyStage, between(2, 3), between(2, 6), (stage, baskets, finds) => {
      const { spots, homes, size, tray } = basketLayoutFor(stage, baskets, finds);
      const pictures = homes.map((at) => rectAround(at, size));
      expectApartOn(stage, [...spots, ...pictures, ...trayEnds(tray)]);
    }),
  );
});

it.each(Object.entries(alphabets))('shows all of %s at once', (language, alphabet) => {
  fc.assert(
    fc.property(anyStage, (stage) => {
      const cells = cellsFor(stage, alphabet);
      expect(cells.map(({ card }) => card)).toEqual(alphabet.cards);
      // Ten rows of kana are a little low on the shortest phones.
      expectApartOn(
        stage,
        cells.map(({ box }) => box),
        language === 'ja' ? 54 : 64,
      );
    }),
    { numRuns: 20 },
  );
});

it('sets kana in their table: in rows on a phone, and upright from the right in a wide window', () => {
  const boxesOn = (width, height) => {
    const stage = { width, height, pick: (tall, wide) => (width > height ? wide : tall) };
    return Object.fromEntries(
      cellsFor(stage, alphabets.ja).map(({ card, box }) => [card.text, box]),
    );
  };
  const [tall, wide] = [boxesOn(360, 640), boxesOn(720, 480)];
  expect([tall.よ.x, tall.よ.y]).toEqual([tall.お.x, tall.や.y]);
  expect([wide.よ.x, wide.よ.y]).toEqual([wide.や.x, wide.お.y]);
  expect(wide.あ.x).toBeGreaterThan(wide.か.x);
});
