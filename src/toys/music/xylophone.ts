import { TOP_BAR, type Stage } from '@/toykit/stage/stage';
import { clamp, type Point, type Rect } from '@/utils/geometry';

export const NOTES = [0, 1, 2, 3, 4, 5, 6, 7] as const;

export type Note = (typeof NOTES)[number];

/** Bars lie in a column on a tall stage, and stand in a row on a wide one. */
export function frameOf({ wide, width, height }: Stage): Rect {
  return wide
    ? { x: 12, y: height / 2 - 110, width: Math.max(520, width - 260), height: 290 }
    : { x: 8, y: TOP_BAR + 4, width: width - 120, height: height - TOP_BAR - 34 };
}

export function barBox(stage: Stage, note: Note): Rect {
  const frame = frameOf(stage);
  const [width, height] = [frame.width / NOTES.length, frame.height / NOTES.length];
  return stage.wide
    ? { ...frame, x: frame.x + note * width, width }
    : { ...frame, y: frame.y + (NOTES.length - 1 - note) * height, height };
}

/** The bar level with a point, wherever on the stage it is. */
export function noteAt(stage: Stage, { x, y }: Point): Note {
  const frame = frameOf(stage);
  const along = stage.wide ? (x - frame.x) / frame.width : 1 - (y - frame.y) / frame.height;
  return clamp(Math.floor(along * NOTES.length), 0, NOTES.length - 1) as Note;
}

/** Every bar that a slide enters, so that a fast one skips none. */
export function notesCrossed(from: Note, to: Note): Note[] {
  const between = NOTES.filter((note) => note !== from && (note - from) * (to - note) >= 0);
  return to < from ? between.reverse() : between;
}
