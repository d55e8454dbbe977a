import { TOP_BAR, type Stage } from '@/toykit/stage/stage';
import { clamp, offset, rectAround, type Point, type Rect } from '@/utils/geometry';

/** The board's frame and the large card in it, in board units. */
export const FRAME = { width: 334, height: 364 };
export const FACE = { width: 308, height: 338 };
export const CAPTION_HEIGHT = 32;
const TRAY_HEIGHT = 112;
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
  /** Its hiding place behind the board. */
  from: Point;
  size: number;
  /** The room for its caption. */
  width: number;
}

function tallLayout({ width }: Stage, tray: Rect): Layout {
  const room = tray.y - TOP_BAR;
  const leastGallery = LEAST_PICTURE + CAPTION_HEIGHT + GUTTER;
  const scale = Math.min((width - 2 * GUTTER) / FRAME.width, (room - leastGallery) / FRAME.height);
  const height = FRAME.height * scale;
  const top = TOP_BAR + (room - height - leastGallery) * 0.15;
  const board = rectAround({ x: width / 2, y: top + height / 2 }, FRAME.width * scale, height);
  const gallery = { x: 4, y: top + height, width: width - 8, height: tray.y - top - height };
  return { board, scale, gallery, tray };
}

function wideLayout({ width }: Stage, tray: Rect): Layout {
  const top = TOP_BAR - GUTTER;
  const height = tray.y - top - GUTTER / 2;
  const scale = Math.min(height / FRAME.height, (width / 2 - GUTTER) / FRAME.width);
  const centre = { x: (width - FRAME.width * scale) / 2 + GUTTER, y: top + height / 2 };
  const board = rectAround(centre, FRAME.width * scale, FRAME.height * scale);
  const gallery = { x: width / 2 + 2 * GUTTER, y: top, width: 300, height };
  return { board, scale, gallery, tray };
}

export function layoutFor(stage: Stage): Layout {
  const tray = { x: 0, y: stage.height - TRAY_HEIGHT, width: stage.width, height: TRAY_HEIGHT };
  return stage.pick(tallLayout, wideLayout)(stage, tray);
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
      const from = wide
        ? { x: gallery.x - size, y: at.y }
        : offset(gallery, gallery.width / 2, -size / 2);
      return { at, from, size, width };
    }),
  );
}
