import type { Viewport } from '@/hooks/useViewport';
import { clamp, least, type Rect } from '@/utils/geometry';

/** Below this height a header would cost a row, so the corner buttons stand beside the shelves. */
const LOW_WINDOW = 480;
const LARGEST_CARD = 210;
/** A card may be this much wider than it is tall. */
const WIDEST_CARD = 1.22;

export interface Room {
  /** Points to a unit for the header, which never shrinks below a child's finger. */
  scale: number;
  low: boolean;
  avatar: Rect;
  name: Rect;
  grownups: Rect;
  shelves: Rect;
}

export function roomLayout({ safe, wide, unit }: Viewport): Room {
  const scale = clamp(unit, 1, 1.35);
  const [margin, button] = [12 * scale, 64 * scale];
  const low = wide && safe.height < LOW_WINDOW;
  const band = margin + button;
  const avatar = { x: safe.x + margin, y: safe.y + margin, width: button, height: button };
  const grownups = { ...avatar, x: safe.x + safe.width - band };
  const name = low
    ? { x: safe.x + 4, y: safe.y + band, width: band + margin - 8, height: 28 }
    : { ...avatar, x: safe.x + band + margin, width: safe.width - 2 * (band + margin) };
  const [side, top] = low ? [band + margin, 4] : [margin / 2, band];
  const shelves = {
    x: safe.x + side,
    y: safe.y + top,
    width: safe.width - 2 * side,
    height: safe.height - top - margin,
  };
  return { scale, low, avatar, name, grownups, shelves };
}

/** What is left of an area under a card that lies across its top. */
export function areaBelow(area: Rect, card: Rect): Rect {
  const y = card.y + card.height;
  return { ...area, y, height: area.y + area.height - y };
}

/** One place on a shelf: a card standing on the plank, and its name on the plank's edge. */
export interface Slot {
  box: Rect;
  card: { width: number; height: number };
  labelHeight: number;
}

export interface ShelfLayout {
  planks: Rect[];
  slots: Slot[];
}

interface Grid {
  columns: number;
  rows: number;
  cardHeight: number;
  plankHeight: number;
}

function gridOf(area: Rect, count: number, columns: number): Grid {
  const rows = Math.ceil(count / columns);
  const [cellWidth, cellHeight] = [(area.width * 0.96) / columns, area.height / rows];
  const plankHeight = clamp(Math.min(cellHeight * 0.17, cellWidth * 0.22), 22, 40);
  const cardHeight = Math.min(cellWidth * 0.92, cellHeight * 0.95 - plankHeight, LARGEST_CARD);
  return { columns, rows, cardHeight, plankHeight };
}

/** Stands `count` things, one or more, on as many planks as makes them largest. */
export function shelfLayout(area: Rect, count: number): ShelfLayout {
  const grids = Array.from({ length: count }, (_, i) => gridOf(area, count, i + 1));
  // Between grids of nearly one size, fewer and fuller shelves look better.
  const { columns, rows, cardHeight, plankHeight } = least(
    grids,
    (grid) => -grid.cardHeight * (1 - 0.02 * (grid.rows * grid.columns - count) - 0.01 * grid.rows),
  )!;
  const cellWidth = Math.min((area.width * 0.96) / columns, cardHeight * 1.5);
  const card = { width: Math.min(cellWidth * 0.94, cardHeight * WIDEST_CARD), height: cardHeight };
  const slotHeight = cardHeight + plankHeight;
  const gap = Math.min(area.height / rows - slotHeight, cardHeight * 0.3);
  const top = area.y + (area.height - rows * (slotHeight + gap)) / 2 + gap;
  const rowTop = (row: number): number => top + row * (slotHeight + gap);
  const centred = (width: number): number => area.x + (area.width - width) / 2;
  const plankWidth = Math.min(area.width, cellWidth * (columns + 0.3));

  const planks = Array.from({ length: rows }, (_, row) => ({
    x: centred(plankWidth),
    y: rowTop(row) + cardHeight,
    width: plankWidth,
    height: plankHeight,
  }));
  const slots = Array.from({ length: count }, (_, index) => {
    const row = Math.floor(index / columns);
    const inRow = Math.min(columns, count - row * columns);
    const x = centred(inRow * cellWidth) + (index % columns) * cellWidth;
    return {
      box: { x, y: rowTop(row), width: cellWidth, height: slotHeight },
      card,
      labelHeight: plankHeight,
    };
  });
  return { planks, slots };
}
