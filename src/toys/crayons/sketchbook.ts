import { fields, setOf, text, whole } from '@/rules/shape';
import type { MemoryShape } from '@/toykit/memory/memory';
import { clamp, type Point, type Size } from '@/utils/geometry';

import { BLANK, CRAYONS, withMarks, type Drawing, type Mark, type Stretch } from './drawing';

/** In characters of path: about 6,000 bends, or several coats of the whole paper. */
export const FULL_SHEET = 32_000;
/** The line has room for twelve full sheets, or four times as many ordinary ones. */
const ROOM_FOR_PICTURES = 12 * FULL_SHEET;
/** Sheets with less ink than this have places of their own, so dots never push a picture out. */
const INK_OF_A_PICTURE = 100;
const PLACES_FOR_DOTS = 4;

export interface Sketchbook {
  desk: Drawing;
  /** Newest first. */
  line: (Drawing & { id: number })[];
  /** A format 1 drawing, until the paper that it was stretched over is known. */
  unopened?: number[][];
}

function sizeOf({ stretches }: Drawing): number {
  return stretches.reduce((sum, { path }) => sum + path.length, 0);
}

/** Hangs the desk's sheet on the line, and takes down the one with this `id` or a fresh one. */
export function turned({ desk, line }: Sketchbook, id?: number): Sketchbook {
  const hung = desk.ink > 0 ? [{ ...desk, id: (line[0]?.id ?? 0) + 1 }, ...line] : line;
  let [room, places] = [ROOM_FOR_PICTURES, PLACES_FOR_DOTS];
  const fits = (sheet: Drawing): boolean =>
    sheet.ink < INK_OF_A_PICTURE
      ? --places >= 0
      : (room -= clamp(sizeOf(sheet), FULL_SHEET / 4, FULL_SHEET)) >= 0;
  return {
    desk: line.find((sheet) => sheet.id === id) ?? BLANK,
    line: hung.filter((sheet) => sheet.id !== id && fits(sheet)),
  };
}

/** A full sheet goes on the line whole, and the mark lands on a fresh one. */
export function drawnOn(book: Sketchbook, mark: Mark): Sketchbook {
  const { desk, line } = sizeOf(book.desk) < FULL_SHEET ? book : turned(book);
  return { desk: withMarks(desk, [mark]), line };
}

/** A format 1 mark is a crayon, then x and y in turn, from 0 to 999 across `paper`. */
export function opened(book: Sketchbook, { width, height }: Size): Sketchbook {
  if (!book.unopened) return book;
  const marks = book.unopened.map((numbers): Mark => {
    const points: Point[] = [];
    for (let at = 2; at < numbers.length; at += 2) {
      const x = (Number(numbers[at - 1]) / 999 - 0.5) * width;
      points.push({ x, y: (Number(numbers[at]) / 999 - 0.5) * height });
    }
    return { crayon: Number(numbers[0]), points };
  });
  return { desk: withMarks(BLANK, marks), line: [] };
}

const stretch = fields<Stretch>({ crayon: whole(0, CRAYONS.length - 1), path: text });
const DRAWING = { width: whole(0), height: whole(0), ink: whole(0), stretches: setOf(stretch) };
const isMark = (mark: unknown): mark is number[] =>
  Array.isArray(mark) && mark.length >= 3 && mark[0] in CRAYONS && mark.every(Number.isInteger);

export const SKETCHBOOK: MemoryShape<Sketchbook> = {
  version: 1,
  read: (stored) => {
    if (Array.isArray(stored)) return { desk: BLANK, line: [], unopened: stored.filter(isMark) };
    const { desk, line } = (stored ?? {}) as Record<string, unknown>;
    return {
      desk: fields<Drawing>(DRAWING)(desk) ? desk : BLANK,
      line: [line].flat().filter(fields<Sketchbook['line'][0]>({ ...DRAWING, id: whole(1) })),
    };
  },
};
