import type { Tile } from '@/i18n/spellings/spelling';
import { TOP_BAR, type Stage } from '@/toykit/stage/stage';
import { centreOf, clamp, rectAround, type Point, type Rect } from '@/utils/geometry';

export const TILE_TALLNESS = 84 / 72;
const THEATRE = { width: 340, height: 280 };
const BOARD_WIDTH = 352;
const ROW_WIDTH = 334;
const WIDEST_TILE = 88;
const ZIGZAG = 15;
const LATIN = /[a-zà-ÿ]/i;

type Shape = Pick<Stage, 'width' | 'height' | 'wide'>;

/** The furniture, which is the same for every word. */
export interface Room {
  theatre: Rect;
  /** Holds the word's slots. */
  board: Rect;
  floorTop: number;
  /** The middle of the loose tiles. */
  rug: Point;
}

export function roomFor({ width, height, wide }: Shape): Room {
  const middle = width / 2;
  if (wide) {
    const spare = height - 480;
    const apart = clamp(width / 4, 180, 210);
    const top = TOP_BAR + spare / 2;
    return {
      theatre: { x: middle - apart - 168, y: top + 4, ...THEATRE },
      board: rectAround({ x: middle + apart - 6, y: top + 116 }, BOARD_WIDTH, 144),
      floorTop: top + 206,
      rug: { x: middle + apart - 6, y: top + 298 },
    };
  }
  const theatreHeight = Math.min(THEATRE.height, height - 398);
  const theatreWidth = (theatreHeight * THEATRE.width) / THEATRE.height;
  const spare = height - 398 - theatreHeight;
  const top = TOP_BAR + spare * 0.2;
  const boardHeight = 132 + Math.min(12, spare);
  const board = {
    x: middle - BOARD_WIDTH / 2,
    y: top + theatreHeight - 8,
    width: BOARD_WIDTH,
    height: boardHeight,
  };
  const below = board.y + boardHeight;
  return {
    theatre: { x: middle - theatreWidth / 2, y: top, width: theatreWidth, height: theatreHeight },
    board,
    floorTop: below + spare * 0.15 - 10,
    rug: { x: middle, y: (below + height) / 2 - 4 },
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
  /** The slot once the tiles have slid together, trimmed to its text. */
  joined: (index: number) => Rect;
  loose: (index: number) => Point;
}

export function rowFor({ board, rug }: Room, tiles: readonly Tile[]): Row {
  const pitch = Math.min(ROW_WIDTH / tiles.length, WIDEST_TILE + 12);
  const tileWidth = clamp(pitch - 6, 64, WIDEST_TILE);
  const height = tileWidth * TILE_TALLNESS;
  const ems = tiles.map(({ text }) => emsOf(text));
  const squareScript = tiles.some(({ text }) => !LATIN.test(text));
  const fontSize =
    tileWidth *
    (squareScript ? (tiles[0]?.pinyin ? 0.6 : 0.7) : Math.min(0.72, 0.76 / Math.max(...ems)));
  const trimmed = ems.map((em) => clamp(em * fontSize + 12, tileWidth * 0.62, tileWidth * 0.92));
  const widthOf = (count: number): number =>
    trimmed.slice(0, count).reduce((sum, width) => sum + width, 0);
  const { x, y } = centreOf(board);
  const fromMiddle = (index: number): number => index - (tiles.length - 1) / 2;
  const loosePitch = Math.min(ROW_WIDTH / tiles.length + 2, 124);

  return {
    tileWidth,
    fontSize,
    slot: (index) => rectAround({ x: x + fromMiddle(index) * pitch, y }, tileWidth, height),
    joined: (index) => ({
      x: x - widthOf(tiles.length) / 2 + widthOf(index),
      y: y - height / 2,
      width: trimmed[index] ?? tileWidth,
      height,
    }),
    loose: (index) => ({
      x: rug.x + fromMiddle(index) * loosePitch,
      y: rug.y + (index % 2 ? ZIGZAG : -ZIGZAG),
    }),
  };
}
