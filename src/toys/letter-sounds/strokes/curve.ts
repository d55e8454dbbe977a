import { distance, type Point } from '@/utils/geometry';

const PIECES_PER_SPAN = 8;
// A little over a third of the span, so that eight points make a true circle.
const HANDLE = 0.345;

export function between(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/** Each point with the one that follows it. */
export function spans<T>(points: readonly T[]): [T, T][] {
  return points.slice(1).map((to, index) => [points[index] ?? to, to]);
}

/** The handle that leaves `point` for `next` without a kink, having come from `previous`. */
function handle(previous: Point, point: Point, next: Point): Point {
  const [back, ahead] = [distance(previous, point), distance(point, next)];
  const x = (point.x - previous.x) / back + (next.x - point.x) / ahead;
  const y = (point.y - previous.y) / back + (next.y - point.y) / ahead;
  const reach = (ahead * HANDLE) / Math.hypot(x, y);
  return { x: point.x + x * reach, y: point.y + y * reach };
}

/** A point on the curve of two to four controls. */
function bezier(controls: readonly Point[], share: number): Point {
  const degree = controls.length - 1;
  const point = { x: 0, y: 0 };
  controls.forEach(({ x, y }, index) => {
    const ways = index === 0 || index === degree ? 1 : degree;
    const weight = ways * share ** index * (1 - share) ** (degree - index);
    point.x += weight * x;
    point.y += weight * y;
  });
  return point;
}

/** A smooth line through the points, without the first. */
function curveThrough(points: readonly Point[]): Point[] {
  const [first, last] = [points[0], points.at(-1)];
  const isRing = first && last && distance(first, last) === 0;
  const ring = isRing ? [points.at(-2), ...points, points[1]] : [undefined, ...points];
  return spans(points).flatMap(([from, to], index) => {
    const [before, after] = [ring[index], ring[index + 3]];
    const controls = [
      from,
      ...(before ? [handle(before, from, to)] : []),
      ...(after ? [handle(after, to, from)] : []),
      to,
    ];
    return Array.from({ length: PIECES_PER_SPAN }, (_, piece) =>
      bezier(controls, (piece + 1) / PIECES_PER_SPAN),
    );
  });
}

function parsePoint(pair: string): Point {
  const [x = NaN, y = NaN] = pair.split(',').map(Number);
  return { x, y };
}

/** The centre line of a stroke written as in `Script`. */
export function centreLine(stroke: string): Point[] {
  return stroke.split('; ').reduce<Point[]>((line, run) => {
    const points = [...line.slice(-1), ...run.split(' ').map(parsePoint)];
    return [...(line.length > 0 ? line : points.slice(0, 1)), ...curveThrough(points)];
  }, []);
}

/** The same line as points an equal way apart, at most `step`, keeping both ends. */
export function spaceEvenly(line: readonly Point[], step: number): Point[] {
  const pieces = spans(line);
  const length = pieces.reduce((sum, [from, to]) => sum + distance(from, to), 0);
  const gap = length / Math.ceil(length / step);
  const spaced = line.slice(0, 1);
  let walked = 0;
  for (const [from, to] of pieces) {
    const piece = distance(from, to);
    while (spaced.length * gap <= walked + piece + 1e-6) {
      spaced.push(between(from, to, (spaced.length * gap - walked) / piece));
    }
    walked += piece;
  }
  return spaced;
}

/** SVG path data. A lone point becomes a dot under a round cap. */
export function pathOf(lines: readonly (readonly Point[])[]): string {
  const paths = lines.map((line) => {
    const pairs = line.map(({ x, y }) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`);
    return `M${pairs.join(' ')}${line.length === 1 ? 'h.1' : ''}`;
  });
  return paths.join('');
}
