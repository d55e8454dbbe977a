import { cellIn } from '@/toykit/stage/grid';
import { TOP_BAR, type Stage } from '@/toykit/stage/stage';
import { centreOf, clamp, offset, rectAround, type Point, type Rect } from '@/utils/geometry';

/** The board's frame and the large card in it, in board units. */
export const FRAME = { width: 334, height: 364 };
export const FACE = { width: 308, height: 338 };
/** In stage units. */
export const CARD = { width: 72, height: 88 };
export const BUTTON = 64;
export const CAPTION_HEIGHT = 32;
const TABLE_HEIGHT = 112;
/** The way to the baskets, three cards and the way to the next set. */
const TRAY_SLOTS = 5;
const TRAY_WIDTH = TRAY_SLOTS * CARD.width;
const LEAST_PICTURE = 70;
const GUTTER = 12;

export interface Layout {
  board: Rect;
  /** Stage units to a board unit. */
  scale: number;
  /** Where the pictures stand. */
  gallery: Rect;
  tray: Rect;
}

export interface PicturePlace {
  at: Point;
  size: number;
  /** The room for its caption. */
  width: number;
}

export function tableTop(stage: Stage): number {
  return stage.height - TABLE_HEIGHT;
}

/** Across the top bar from the home button. */
export function cornerButton(stage: Stage): Rect {
  return rectAround({ x: stage.width - TOP_BAR / 2, y: TOP_BAR / 2 + 2 }, BUTTON);
}

export function trayAround(stage: Stage, x: number, width: number): Rect {
  return rectAround({ x, y: tableTop(stage) + GUTTER + CARD.height / 2 }, width, CARD.height);
}

function tallLayout(stage: Stage): Layout {
  const { width } = stage;
  const room = tableTop(stage) - TOP_BAR;
  const leastGallery = LEAST_PICTURE + CAPTION_HEIGHT + GUTTER;
  const scale = Math.min((width - 2 * GUTTER) / FRAME.width, (room - leastGallery) / FRAME.height);
  const height = FRAME.height * scale;
  const top = TOP_BAR + (room - height - leastGallery) * 0.15;
  const board = rectAround({ x: width / 2, y: top + height / 2 }, FRAME.width * scale, height);
  const gallery = {
    x: 4,
    y: top + height,
    width: width - 8,
    height: tableTop(stage) - top - height,
  };
  return { board, scale, gallery, tray: trayAround(stage, width / 2, Math.min(width, 420)) };
}

/** The board stands on the table, with the pictures and the tray beside it. */
function wideLayout(stage: Stage): Layout {
  const room = stage.height - TOP_BAR - GUTTER;
  const scale = Math.min(room / FRAME.height, (stage.width - TRAY_WIDTH - GUTTER) / FRAME.width);
  const [width, height] = [FRAME.width * scale, FRAME.height * scale];
  const spare = (stage.width - width - TRAY_WIDTH) / 3;
  const board = { x: 1.2 * spare, y: stage.height - GUTTER - height, width, height };
  const x = board.x + width + 0.6 * spare;
  const gallery = { x, y: TOP_BAR, width: TRAY_WIDTH, height: tableTop(stage) - TOP_BAR };
  return { board, scale, gallery, tray: trayAround(stage, centreOf(gallery).x, TRAY_WIDTH) };
}

export function layoutFor(stage: Stage): Layout {
  return stage.pick(tallLayout, wideLayout)(stage);
}

/** The buttons at the two ends of a tray. */
export function trayEnds(tray: Rect): [Rect, Rect] {
  const end = (slot: number): Rect => rectAround(cellIn(tray, slot, TRAY_SLOTS), BUTTON);
  return [end(0), end(TRAY_SLOTS - 1)];
}

export function trayCard(tray: Rect, index: number, count: number): Rect {
  const across = ((index - (count - 1) / 2) * tray.width) / TRAY_SLOTS;
  return rectAround(offset(centreOf(tray), across, 0), CARD.width, CARD.height);
}

/** The letter's other form waits in the board's lower corner. */
export function otherFormBox({ board }: Layout): Rect {
  const corner = offset(board, board.width, board.height);
  return rectAround(offset(corner, -BUTTON / 2 - 6, -BUTTON / 2 - 14), BUTTON, BUTTON + 14);
}

/** One row under the board, or up to two beside it. */
export function picturePlaces({ gallery }: Layout, count: number, wide: boolean): PicturePlace[] {
  const rows = wide && count > 2 ? [1, count - 1] : [count];
  const width = Math.min(gallery.width / Math.max(...rows), 170);
  const height = gallery.height / rows.length;
  const size = clamp(
    Math.min(width - 1.7 * GUTTER, height - CAPTION_HEIGHT - GUTTER),
    LEAST_PICTURE,
    128,
  );
  return rows.flatMap((inRow, row) =>
    Array.from({ length: inRow }, (_, column) => {
      const across = gallery.width / 2 + (column - (inRow - 1) / 2) * width;
      const at = offset(gallery, across, (row + 0.5) * height - CAPTION_HEIGHT / 2);
      return { at, size, width };
    }),
  );
}
