import type { Point, Rect, Size } from '@/utils/geometry';

export const CRAYONS = [
  { name: 'red', ink: '#D9624F' },
  { name: 'orange', ink: '#EE9A55' },
  { name: 'yellow', ink: '#F0C33F' },
  { name: 'green', ink: '#5FA565' },
  { name: 'blue', ink: '#5C8FCB' },
  { name: 'purple', ink: '#9677BA' },
] as const;

/** A drawing keeps this many numbers, at most 200 kB as text. Past that the oldest marks go. */
export const MOST_NUMBERS = 40_000;
const SCALE = 999;

/** A crayon's index, then x and y in turn, from 0 to 999 across the sheet. */
export type Mark = readonly number[];

export function onSheet({ x, y }: Point, sheet: Rect): [x: number, y: number] {
  const scaled = (share: number): number => Math.round(Math.min(Math.max(share, 0), 1) * SCALE);
  return [scaled((x - sheet.x) / sheet.width), scaled((y - sheet.y) / sheet.height)];
}

export function pointsOf([, ...numbers]: Mark, { width, height }: Size): Point[] {
  return numbers.flatMap((x, index) =>
    index % 2 ? [] : { x: (x * width) / SCALE, y: ((numbers[index + 1] ?? 0) * height) / SCALE },
  );
}

/** An SVG path. A single point gets a hair of length, so that its round cap shows as a dot. */
export function pathOf(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}h.1`;
}

export function inkOf([crayon = 0]: Mark): string {
  return (CRAYONS[crayon] ?? CRAYONS[0]).ink;
}

export function withinLimit(marks: readonly Mark[]): Mark[] {
  let room = MOST_NUMBERS;
  const tooOld = marks.findLastIndex((mark) => (room -= mark.length) < 0);
  return marks.slice(tooOld + 1);
}

function isMark(mark: unknown): mark is Mark {
  const isNumber = (value: unknown): boolean =>
    typeof value === 'number' && value >= 0 && value <= SCALE;
  return Array.isArray(mark) && mark.length >= 3 && mark.length % 2 === 1 && mark.every(isNumber);
}

export function toText(marks: readonly Mark[]): string {
  return JSON.stringify(withinLimit(marks));
}

/** Every mark that can still be read, even from text that is cut short. */
export function fromText(text: string | null): Mark[] {
  const marks = text?.match(/\[[\d,]+\]/g) ?? [];
  return withinLimit(marks.map((mark) => mark.slice(1, -1).split(',').map(Number)).filter(isMark));
}
