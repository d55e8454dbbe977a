import { distance, type Point, type Size } from '@/utils/geometry';

export const CRAYONS = ['red', 'orange', 'yellow', 'green', 'blue', 'purple', 'rainbow'] as const;
export const MOST_STRETCHES = 16;
/** A finished mark joins the top stretch while that is short enough to redraw at once. */
const QUICK_TO_REDRAW = 1500;

/** One unbroken line, in units from the middle of the paper. */
export interface Mark {
  crayon: number;
  points: Point[];
}

/** Many marks of one crayon as one SVG path, which is also how they are stored. */
export interface Stretch {
  crayon: number;
  path: string;
}

/** Its size is how far its marks reach. */
export interface Drawing extends Size {
  /** The length of its lines. A dot counts as 1. */
  ink: number;
  stretches: Stretch[];
}

export const BLANK: Drawing = { width: 0, height: 0, ink: 0, stretches: [] };

/** It starts with a line of no length, so that a single point shows as a dot. */
export function pathOf(points: Point[]): string {
  let [path, x, y] = ['', 0, 0];
  for (const point of points) {
    const across = Math.round(point.x) - x;
    const down = Math.round(point.y) - y;
    path += path ? ` ${across} ${down}` : `M${across} ${down}l.1 0`;
    x += across;
    y += down;
  }
  return path;
}

/** A point that lies on the way to the next gives its place up, so straight lines cost little. */
export function extended(points: Point[], next: Point): Point[] {
  const [from, by] = points.slice(-2);
  const isOnTheWay =
    from && by && distance(from, by) + distance(by, next) - distance(from, next) < 0.02;
  return [...points.slice(0, isOnTheWay ? -1 : undefined), next];
}

/**
 * The same marks in at most `most` paths. The longest keep their order and the rest rise to the
 * next of their colour, so an eye never sinks under a face.
 */
export function merged(stretches: Stretch[], most: number): Stretch[] {
  const runs: Stretch[] = [];
  for (const { crayon, path } of stretches)
    runs.push({ crayon, path: runs.at(-1)?.crayon === crayon ? runs.pop()?.path + path : path });
  if (runs.length <= most) return runs;

  const topmost = new Map(runs.map((run) => [run.crayon, run]));
  const longest = [...runs].sort((one, other) => other.path.length - one.path.length);
  const staying = new Set([...topmost.values(), ...longest.slice(0, most - topmost.size)]);
  const rising: string[] = [];
  return runs.flatMap((run) => {
    const path = (rising[run.crayon] ?? '') + run.path;
    rising[run.crayon] = staying.has(run) ? '' : path;
    return staying.has(run) ? { crayon: run.crayon, path } : [];
  });
}

export function withMarks(drawing: Drawing, marks: Mark[]): Drawing {
  let { width, height, ink } = drawing;
  const added = marks.map(({ crayon, points }): Stretch => {
    points.forEach((point, index) => {
      width = Math.max(width, 2 * Math.abs(point.x));
      height = Math.max(height, 2 * Math.abs(point.y));
      ink += index ? distance(points[index - 1] ?? point, point) : 1;
    });
    return { crayon, path: pathOf(points) };
  });
  const all = [...drawing.stretches, ...added];
  const [under, top] = all.slice(-2);
  const joins = under?.crayon === top?.crayon && (under?.path.length ?? 0) < QUICK_TO_REDRAW;
  const cut = joins ? -2 : -1;
  const stretches = [
    ...merged(all.slice(0, cut), MOST_STRETCHES - 1),
    ...merged(all.slice(cut), 1),
  ];
  return { width: Math.floor(width), height: Math.floor(height), ink: Math.round(ink), stretches };
}

/** How far a drawing shrinks to show whole, the same both ways. */
export function scaleToFit(drawing: Size, paper: Size): number {
  return Math.min(1, paper.width / drawing.width, paper.height / drawing.height);
}
