import { distance, least, type Point } from '@/utils/geometry';

import { spaceEvenly } from './strokes/curve';
import { STEP, type Glyph } from './strokes/glyph';

/** For each point of each stroke, whether it is coloured in. */
export type Colouring = readonly (readonly boolean[])[];

/** Where one finger went since it was last seen. A touch that has not moved goes nowhere. */
export interface Swipe {
  from: Point;
  to: Point;
}

/** In window points: about 7 mm. */
export const FINGER_WIDTH = 44;
const FINE_BRUSH = 13;
const BRUSH_GROWTH = 1.3;
const WIDEST_BRUSH = 48;
/** A gap or a stroke's end this many points long colours itself in. */
const FORGIVEN_GAP = 4;
const ENOUGH_OF_THE_LETTER = 0.92;
const ENOUGH_OF_A_STROKE = 0.65;

export function blank(glyph: Glyph): Colouring {
  return glyph.strokes.map((stroke) => stroke.map(() => false));
}

/** The first and last index of each unbroken run of `wanted`. */
function runsOf(marks: readonly boolean[], wanted: boolean): [number, number][] {
  const runs: [number, number][] = [];
  marks.forEach((mark, index) => {
    if (mark !== wanted) return;
    const run = runs.at(-1);
    if (run?.[1] === index - 1) run[1] = index;
    else runs.push([index, index]);
  });
  return runs;
}

function closeGaps(marks: boolean[]): boolean[] {
  if (!marks.includes(true)) return marks;
  for (const [first, last] of runsOf(marks, false)) {
    if (last - first < FORGIVEN_GAP) marks.fill(true, first, last + 1);
  }
  return marks;
}

/**
 * Colours the line beside a swipe. The brush widens as the finger strays, so a careful finger
 * colours only the stroke it is on and a wild one still colours something. `finger` is a finger's
 * width in board units. Returns the same colouring if nothing changed.
 */
export function colourIn(glyph: Glyph, before: Colouring, swipe: Swipe, finger: number): Colouring {
  const points = glyph.strokes.flat();
  const dabs = spaceEvenly([swipe.from, swipe.to], STEP).flatMap((tip) => {
    const centre = least(points, (point) => distance(tip, point)) ?? tip;
    const astray = distance(tip, centre);
    const isNear = astray <= glyph.pen / 2 + finger;
    const radius = Math.min(FINE_BRUSH + astray * BRUSH_GROWTH, WIDEST_BRUSH);
    return isNear ? [{ centre, radius }] : [];
  });
  const isDabbed = (point: Point): boolean =>
    dabs.some(({ centre, radius }) => distance(centre, point) <= radius);
  if (dabs.length === 0) return before;
  const after = glyph.strokes.map((stroke, index) =>
    closeGaps(stroke.map((point, at) => before[index]?.[at] || isDabbed(point))),
  );
  return shareOf(after.flat()) > shareOf(before.flat()) ? after : before;
}

function shareOf(marks: readonly boolean[]): number {
  return marks.filter(Boolean).length / marks.length;
}

/** Nearly all is enough, but no stroke may be left out, not even the dot of an i. */
export function isCovered(colouring: Colouring): boolean {
  return (
    shareOf(colouring.flat()) >= ENOUGH_OF_THE_LETTER &&
    colouring.every((marks) => shareOf(marks) >= ENOUGH_OF_A_STROKE)
  );
}

/** The coloured pieces of the line, or the bare ones, in school order and direction. */
export function piecesOf(glyph: Glyph, colouring: Colouring, coloured: boolean): Point[][] {
  return glyph.strokes.flatMap((stroke, index) =>
    runsOf(colouring[index] ?? [], coloured).map(([first, last]) => stroke.slice(first, last + 1)),
  );
}

/** A colouring as short texts, one a stroke, to be remembered. */
export function pack(colouring: Colouring): string[] {
  return colouring.map((marks) => marks.map(Number).join(''));
}

/** A remembered colouring. What does not fit the glyph is bare, and so is a finished one. */
export function unpack(glyph: Glyph, packed: readonly string[] = []): Colouring {
  const colouring = glyph.strokes.map((stroke, index) =>
    stroke.map((_, at) => packed[index]?.length === stroke.length && packed[index][at] === '1'),
  );
  return colouring.some((marks) => marks.includes(false)) ? colouring : blank(glyph);
}
