import { dotsOf } from './route';
import { pathOf } from './strokes/curve';
import { glyphOf, type Glyph } from './strokes/glyph';

/** A letter's strokes, with the paths of its line and its dots. */
export interface LetterShape extends Glyph {
  line: string;
  dots: string;
}

const known = new Map<string, LetterShape>();

/** Worked out once, so the tray can ask for its cards before a child does. */
export function shapeOf(written: string): LetterShape {
  const before = known.get(written);
  if (before) return before;
  const glyph = glyphOf(written);
  const dots = dotsOf(glyph).map((dot) => [dot]);
  const shape = { ...glyph, line: pathOf(glyph.strokes), dots: pathOf(dots) };
  known.set(written, shape);
  return shape;
}
