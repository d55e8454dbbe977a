import { colours } from '@/constants/theme';
import { band, card, type Sheet } from '@/toykit/stage/sheets';
import type { Stage } from '@/toykit/stage/stage';
import { clamp, type Point } from '@/utils/geometry';

const DASH_EVERY = 64;
const SKYLINE = [150, 196, 128, 176, 210, 140];

interface Levels {
  /** Where the buildings stand. */
  doorstep: number;
  kerb: number;
  laneHeight: number;
  verge: number;
}

export function levelsOf(stage: Stage): Levels {
  const doorstep = stage.height * stage.pick(0.37, 0.44);
  const kerb = doorstep + stage.pick(80, 66);
  const laneHeight = stage.height * stage.pick(0.118, 0.128);
  return { doorstep, kerb, laneHeight, verge: kerb + laneHeight * 3 + 10 };
}

/** The line that a vehicle's centre moves along. */
export interface Lane {
  at: (along: number) => Point;
  alongOf: (point: Point) => number;
}

/** `drop` is how far the vehicle's wheels are below its centre. */
export function laneOf(stage: Stage, index: number, length: number, drop: number): Lane {
  const { kerb, laneHeight } = levelsOf(stage);
  const start = length / 2 + 6;
  const span = stage.width - 2 * start;
  return {
    at: (along) => ({ x: start + along * span, y: kerb + laneHeight * (index + 1) - drop }),
    alongOf: ({ x }) => clamp((x - start) / span, 0, 1),
  };
}

export function street(stage: Stage): Sheet[] {
  const { doorstep, kerb, laneHeight, verge } = levelsOf(stage);
  const { x: left, width } = stage.bleed;
  const columns = Array.from({ length: Math.ceil(width / DASH_EVERY) }, (_, index) => index);
  const towers = columns.map((index) => {
    const height = (SKYLINE[index % SKYLINE.length] ?? 0) * stage.pick(0.9, 0.66);
    const box = { x: left + index * DASH_EVERY, y: doorstep - height, width: 58, height };
    return card(box, index % 2 ? '#C4DDE4' : '#CBE0DD', 5);
  });
  const dashes = columns.flatMap((index) =>
    [1, 2].map((lane) => {
      const corner = { x: left + 14 + index * DASH_EVERY, y: kerb + laneHeight * lane + 4 };
      return card({ ...corner, width: 34, height: 5 }, colours.card, 2);
    }),
  );
  const cyclePath = [
    band(stage, verge + laneHeight - 40, colours.sand),
    band(stage, verge + laneHeight + 2, colours.grass),
  ];
  return [
    ...towers,
    band(stage, doorstep - 26, colours.grass, { height: 5, length: 130 }),
    band(stage, doorstep - 6, colours.sand),
    band(stage, kerb - 6, colours.card),
    band(stage, kerb, '#A3ABA8'),
    ...dashes,
    band(stage, verge, colours.grass, { height: 2 }),
    ...stage.pick(cyclePath, []),
  ];
}
