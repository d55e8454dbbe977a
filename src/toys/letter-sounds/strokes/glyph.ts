import hanzi from '@/assets/strokes/hanzi.json';
import { offset, type Point, type Rect } from '@/utils/geometry';

import { centreLine, spaceEvenly } from './curve';
import { hangul } from './hangul';
import { hiragana } from './hiragana';
import { latin } from './latin';
import type { Script } from './script';

export const SCRIPTS = {
  latin,
  hiragana,
  hangul,
  hanzi: { pen: 7.2, leastSize: 76, strokes: hanzi },
} satisfies Record<string, Script>;

/** A card's letters as they lie on the board, in its units. */
export interface Glyph {
  pen: number;
  /** In school order, each as evenly spaced points from its start to its end. */
  strokes: readonly (readonly Point[])[];
}

/** The board is a square of this many units, whatever its size on screen. */
export const BOARD = 300;
/** The distance between the points of a stroke. */
export const STEP = 4;
const MARGIN = 26;
const LETTER_GAP_IN_PENS = 1.5;
const ACCENT_ABOVE = /[\u0300-\u0308]/;
/** How much taller a capital is than a small letter. */
const CAPITAL_RISE = 25;

export function boundsOf(points: readonly Point[]): Rect {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** A letter's own strokes and then its accent's. */
function linesOf(letter: string, script: Script): Point[][] {
  return [...letter.normalize('NFD')].flatMap((part) => {
    const strokes = script.strokes[part];
    if (!strokes) throw new Error(`No strokes for ${letter}`);
    const rise = ACCENT_ABOVE.test(part) && letter !== letter.toLowerCase() ? CAPITAL_RISE : 0;
    return strokes.map((stroke) => centreLine(stroke).map((point) => offset(point, 0, -rise)));
  });
}

function sideBySide(letters: readonly Point[][][], gap: number): Point[][] {
  let left = 0;
  return letters.flatMap((lines) => {
    const bounds = boundsOf(lines.flat());
    const shift = left - bounds.x;
    left += bounds.width + gap;
    return lines.map((line) => line.map(({ x, y }) => ({ x: x + shift, y })));
  });
}

/** Lays one letter, or several that make one sound, in the middle of the board. */
export function glyphOf(text: string): Glyph {
  const script: Script = Object.values(SCRIPTS).find(({ strokes }) => text in strokes) ?? latin;
  const letters = [...text].map((letter) => linesOf(letter, script));
  const lines = sideBySide(letters, script.pen * LETTER_GAP_IN_PENS);
  const { x: left, y: top, width, height } = boundsOf(lines.flat());
  const size = Math.max(Math.max(width, height) + script.pen, script.leastSize);
  const scale = (BOARD - 2 * MARGIN) / size;
  const onBoard = ({ x, y }: Point): Point => ({
    x: BOARD / 2 + (x - left - width / 2) * scale,
    y: BOARD / 2 + (y - top - height / 2) * scale,
  });
  return {
    pen: script.pen * scale,
    strokes: lines.map((line) => spaceEvenly(line.map(onBoard), STEP)),
  };
}
