import { cellIn } from '@/toykit/stage/grid';
import { TOP_BAR, type Stage } from '@/toykit/stage/stage';
import { centreOf, offset, rectAround, type Point, type Rect } from '@/utils/geometry';

import { BUTTON, tableTop, trayAround } from './layout';

const BASKET_SHAPE = 108 / 140;
const WIDEST_BASKET = 172;
const LARGEST_PICTURE = 120;
/** The size of a picture that looks out of its basket. */
export const PEEKING = 70;
const GAP = 8;

export interface BasketLayout {
  baskets: Rect[];
  /** Each basket with the air above it, where a picture may be let go. */
  spots: Rect[];
  /** Where each picture waits. */
  homes: Point[];
  size: number;
  /** Holds the way back and the way on. */
  tray: Rect;
}

export function basketLayoutFor(stage: Stage, count: number, finds: number): BasketLayout {
  // In a wide window the baskets stand between the two buttons, and otherwise behind them.
  const margin = stage.pick(GAP / 2, BUTTON + 6 * GAP);
  const pitch = Math.min((stage.width - 2 * margin) / count, 1.4 * WIDEST_BASKET);
  const width = Math.min(pitch, WIDEST_BASKET);
  const height = width * BASKET_SHAPE;
  const foot = tableTop(stage) + stage.pick(2 * GAP, 11 * GAP);
  const baskets = Array.from({ length: count }, (_, index) => {
    const x = stage.width / 2 + (index - (count - 1) / 2) * pitch;
    return rectAround({ x, y: foot - height / 2 }, width, height);
  });
  const air = 0.8 * PEEKING;
  const spots = baskets.map((box) => ({ ...box, y: box.y - air, height: height + air }));

  const floor = foot - height - air - GAP;
  const columns = stage.pick(finds > 4 ? 3 : 2, finds);
  const room = { width: stage.width - 2 * GAP, height: floor - TOP_BAR };
  const rows = Math.ceil(finds / columns);
  const cell = Math.min(room.width / columns, room.height / rows, 1.4 * LARGEST_PICTURE);
  const middle = { x: stage.width / 2, y: (TOP_BAR + floor) / 2 };
  const area = rectAround(middle, cell * columns, Math.min(room.height, 1.3 * cell * rows));
  return {
    baskets,
    spots,
    homes: Array.from({ length: finds }, (_, index) => cellIn(area, index, finds, columns)),
    size: Math.min(cell - 1.5 * GAP, LARGEST_PICTURE),
    tray: trayAround(stage, stage.width / 2, stage.width),
  };
}

/** Where the `seat`th of `count` pictures looks over the rim. */
export function seatIn(basket: Rect, seat: number, count: number): Point {
  const across = (seat - (count - 1) / 2) * (basket.width / (count + 0.3));
  return offset(centreOf(basket), across, -basket.height / 2 - 0.24 * PEEKING);
}

/** Where a picture that is only visiting waits: on the rim, or above those inside. */
export function perchOver(basket: Rect, isEmpty: boolean): Point {
  return offset(centreOf(basket), 0, -basket.height / 2 - (isEmpty ? 0.5 : 1.05) * PEEKING);
}
