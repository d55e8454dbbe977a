import type { Tile } from '@/i18n/spellings/spelling';
import { cellIn } from '@/toykit/stage/grid';
import { TOP_BAR, type Stage } from '@/toykit/stage/stage';
import {
  centreOf,
  clamp,
  inset,
  offset,
  rectAround,
  type Point,
  type Rect,
} from '@/utils/geometry';

/** A tile from its eyes to its feet, and the slot that its paper fills. */
export const TILE_TALLNESS = 104 / 72;
const SLOT_TALLNESS = 84 / 72;
export const BUTTON = 64;
export const FURNITURE_WIDTH = 356;
export const CARD = 102;
export const CARDS_IN_VIEW = 12;

const THEATRE = { width: 340, height: 280 };
const BOARD_HEIGHT = 132;
const RUG_HEIGHT = 204;
const HAMPER_LENGTH = 460;
const ROW_WIDTH = 334;
const WIDEST_TILE = 88;
const WIDEST_IN_TWO_ROWS = 66;
const MOST_IN_ONE_ROW = 4;
const ZIGZAG = 15;
const LATIN = /[a-zà-ÿ]/i;

type Shape = Pick<Stage, 'width' | 'height' | 'wide'>;

/** The furniture, which is the same for every word. */
export interface Room {
  theatre: Rect;
  /** The middle of the slots. */
  board: Point;
  floorTop: number;
  /** Where the loose tiles lie. */
  rug: Rect;
  /** The buttons keep well away from wherever a tile can be. */
  back: Point;
  next: Point;
  basket: Point;
}

export function roomFor({ width, height, wide }: Shape): Room {
  const middle = width / 2;
  const basket = { x: width - TOP_BAR / 2, y: TOP_BAR / 2 + 2 };
  if (wide) {
    const apart = clamp(width / 4, 180, 210);
    const top = TOP_BAR + (height - 480) / 2;
    const theatre = { x: middle - apart - 170, y: top + 4, ...THEATRE };
    const skirt = { x: centreOf(theatre).x, y: top + 322 };
    const x = middle + apart - 2;
    return {
      theatre,
      board: { x, y: top + 92 },
      floorTop: top + 140,
      rug: rectAround({ x, y: top + 270 }, FURNITURE_WIDTH, RUG_HEIGHT),
      back: offset(skirt, -56, 0),
      next: offset(skirt, 56, 0),
      basket,
    };
  }
  const free = height - TOP_BAR - BOARD_HEIGHT - RUG_HEIGHT - 12;
  const theatreHeight = Math.min(THEATRE.height, free);
  const theatreWidth = (theatreHeight * THEATRE.width) / THEATRE.height;
  const spare = free - theatreHeight;
  const top = TOP_BAR + spare * 0.25;
  const below = top + theatreHeight + BOARD_HEIGHT - 10;
  const wings = { x: middle, y: top + theatreHeight * 0.55 };
  const wing = Math.min(theatreWidth / 2 + 24, middle - BUTTON / 2 - 2);
  return {
    theatre: { x: middle - theatreWidth / 2, y: top, width: theatreWidth, height: theatreHeight },
    board: { x: middle, y: below - BOARD_HEIGHT / 2 },
    floorTop: below - 26,
    rug: rectAround(
      { x: middle, y: below + spare * 0.3 + RUG_HEIGHT / 2 },
      FURNITURE_WIDTH,
      RUG_HEIGHT,
    ),
    back: offset(wings, -wing, 0),
    next: offset(wings, wing, 0),
    basket,
  };
}

/** The open basket, with one page of cards and an arrow to each side. */
export interface Hamper {
  box: Rect;
  card: (index: number) => Point;
  earlier: Point;
  more: Point;
}

export function hamperFor({ width, height, wide }: Shape): Hamper {
  const centre = { x: width / 2, y: (TOP_BAR + height - (wide ? 24 : 96)) / 2 };
  const box = wide
    ? rectAround(centre, HAMPER_LENGTH, FURNITURE_WIDTH)
    : rectAround(centre, FURNITURE_WIDTH, HAMPER_LENGTH);
  const arrow = (side: number): Point =>
    wide
      ? offset(centre, side * (box.width / 2 + 52), 0)
      : offset(centre, side * 64, box.height / 2 + 38);
  return {
    box,
    card: (index) => cellIn(inset(box, 22), index, CARDS_IN_VIEW, wide ? 4 : 3),
    earlier: arrow(-1),
    more: arrow(1),
  };
}

/** Roughly how wide a text is in the schoolbook faces, in ems. */
function emsOf(text: string): number {
  const emOf = (letter: string): number => {
    if (/[ijlfrt]/.test(letter)) return 0.38;
    if (/[mwMW]/.test(letter)) return 0.88;
    if (/[A-Z]/.test(letter)) return 0.72;
    return LATIN.test(letter) ? 0.59 : 1;
  };
  return [...text].reduce((ems, letter) => ems + emOf(letter), 0);
}

/** Where one word's tiles can be. */
export interface Row {
  tileWidth: number;
  fontSize: number;
  slot: (index: number) => Rect;
  /** The slots once these tiles have slid together, each trimmed to its text. */
  joined: (standing: readonly Tile[]) => Rect[];
  loose: (index: number) => Point;
}

export function rowFor({ board, rug }: Room, tiles: readonly Tile[], slots: number): Row {
  const twoRows = tiles.length > MOST_IN_ONE_ROW;
  const widest = twoRows ? WIDEST_IN_TWO_ROWS : WIDEST_TILE;
  const tileWidth = clamp(ROW_WIDTH / (twoRows ? slots : tiles.length) - 6, 64, widest);
  const pitch = Math.min(ROW_WIDTH / slots, tileWidth + 14);
  const height = tileWidth * SLOT_TALLNESS;
  const squareScript = tiles.some(({ text }) => !LATIN.test(text));
  const longest = Math.max(...tiles.map(({ text }) => emsOf(text)));
  const fontSize =
    tileWidth * (squareScript ? (tiles[0]?.pinyin ? 0.6 : 0.7) : Math.min(0.72, 0.76 / longest));
  const sum = (widths: number[]): number => widths.reduce((total, width) => total + width, 0);

  return {
    tileWidth,
    fontSize,
    slot: (index) =>
      rectAround(offset(board, (index - (slots - 1) / 2) * pitch, 0), tileWidth, height),
    joined: (standing) => {
      const widths = standing.map(({ text }) =>
        clamp(emsOf(text) * fontSize + 12, tileWidth * 0.7, tileWidth * 0.92),
      );
      return widths.map((width, index) => ({
        ...offset(board, sum(widths.slice(0, index)) - sum(widths) / 2, -height / 2),
        width,
        height,
      }));
    },
    loose: (index) => {
      const cell = cellIn(inset(rug, 12, 5), index, tiles.length, twoRows ? 3 : tiles.length);
      return twoRows ? cell : offset(cell, 0, index % 2 ? ZIGZAG : -ZIGZAG);
    },
  };
}
