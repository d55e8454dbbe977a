import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { alphabets } from '@/i18n/alphabets';
import { spans } from '@/toys/letter-sounds/strokes/curve';
import { distance, type Point } from '@/utils/geometry';

const SOURCE = path.resolve(__dirname, '../../node_modules/hanzi-writer-data');
const TARGET = path.resolve(__dirname, '../../assets/strokes');
// The source's square is 1024 wide, with y running up from 124 below its bottom line.
const SOURCE_TOP = 900;
const SOURCE_UNITS = 10.24;
const WOBBLE = 2.2;
const BRUSH_ENTRY = 10;
const ENTRY_TURN = 0.4;
const CORNER_TURN = 0.7;
const LEVEL_SLOPE = 0.22;

/** How far the line turns at `point`, in radians. */
function turn(previous: Point, point: Point, next: Point): number {
  const heading = (from: Point, to: Point): number => Math.atan2(to.y - from.y, to.x - from.x);
  return Math.acos(Math.cos(heading(point, next) - heading(previous, point)));
}

/** Drops the points that only follow the brush's wobble (Ramer, Douglas and Peucker). */
function steady(points: Point[]): Point[] {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || points.length < 3) return points;
  const offsets = points.map(
    ({ x, y }) =>
      Math.abs((last.x - first.x) * (first.y - y) - (first.x - x) * (last.y - first.y)) /
      distance(first, last),
  );
  const farthest = Math.max(...offsets);
  if (farthest < WOBBLE) return [first, last];
  const split = offsets.indexOf(farthest);
  return [...steady(points.slice(0, split + 1)), ...steady(points.slice(split)).slice(1)];
}

/** A brush comes in at a slant before it sets off. A finger does not. */
function withoutEntry(points: Point[]): Point[] {
  const [first, second, third] = points;
  if (!first || !second || !third) return points;
  const isEntry = distance(first, second) < BRUSH_ENTRY && turn(first, second, third) > ENTRY_TURN;
  return isEntry ? [{ x: second.x, y: first.y }, ...points.slice(2)] : points;
}

/** A brush presses down to end a level stroke, which would bend a line of even width. */
function levelled(points: Point[]): Point[] {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return points;
  const heights = points.map(({ y }) => y);
  const isLevel = Math.max(...heights) - Math.min(...heights) < (last.x - first.x) * LEVEL_SLOPE;
  return isLevel ? [first, last] : points;
}

function written(points: Point[]): string {
  const pair = ({ x, y }: Point): string => `${Math.round(x)},${Math.round(y)}`;
  const steps = spans(points).map(([from, point], index) => {
    const next = points[index + 2];
    return next && turn(from, point, next) > CORNER_TURN ? `${pair(point)};` : pair(point);
  });
  return [...points.slice(0, 1).map(pair), ...steps].join(' ');
}

function strokesOf(character: string): string[] {
  const file = readFileSync(path.join(SOURCE, `${character}.json`), 'utf8');
  const { medians } = JSON.parse(file) as { medians: [number, number][][] };
  return medians
    .map((median) =>
      median.map(([x, y]) => ({ x: x / SOURCE_UNITS, y: (SOURCE_TOP - y) / SOURCE_UNITS })),
    )
    .map((points) => written(withoutEntry(levelled(steady(points)))));
}

const strokes = Object.fromEntries(alphabets.zh.cards.map(({ text }) => [text, strokesOf(text)]));
writeFileSync(path.join(TARGET, 'hanzi.json'), `${JSON.stringify(strokes, null, 2)}\n`);
copyFileSync(path.join(SOURCE, 'ARPHICPL.TXT'), path.join(TARGET, 'licence.txt'));
