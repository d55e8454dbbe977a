import { colours } from '@/constants/theme';
import { band, card, flat, type Sheet } from '@/toykit/stage/sheets';
import type { Stage } from '@/toykit/stage/stage';
import type { Place } from '@/toykit/world/setting';
import type { Rect } from '@/utils/geometry';

const DASH_EVERY = 64;
const SKYLINE = [150, 196, 128, 176, 210, 140];

type Levels = Record<'doorstep' | 'kerb' | 'laneHeight' | 'verge', number>;

export function levelsOf(stage: Stage): Levels {
  const doorstep = stage.height * stage.pick(0.37, 0.44);
  const kerb = doorstep + stage.pick(86, 70);
  const laneHeight = stage.height * stage.pick(0.112, 0.122);
  return { doorstep, kerb, laneHeight, verge: kerb + laneHeight * 3 + 10 };
}

/** The line that a vehicle's centre keeps to. Its wheels are `drop` below it. */
export function lane(index: number, length: number, drop: number) {
  return (stage: Stage): Rect => {
    const { kerb, laneHeight } = levelsOf(stage);
    const x = length / 2 + 6;
    return { x, y: kerb + laneHeight * (index + 1) - drop, width: stage.width - 2 * x, height: 0 };
  };
}

function sheets(stage: Stage): Sheet[] {
  const { doorstep, kerb, laneHeight, verge } = levelsOf(stage);
  const { x: left, width } = stage.bleed;
  const columns = Array.from({ length: Math.ceil(width / DASH_EVERY) }, (_, index) => index);
  const towers = columns.map((index) => {
    const height = (SKYLINE[index % SKYLINE.length] ?? 0) * stage.pick(0.9, 0.66);
    return card(
      { x: left + index * DASH_EVERY, y: doorstep - height, width: 58, height },
      '#C4DDE4',
      5,
    );
  });
  const dashes = columns.flatMap((index) =>
    [1, 2].map((line) => {
      const corner = { x: left + 14 + index * DASH_EVERY, y: kerb + laneHeight * line + 4 };
      return card({ ...corner, width: 34, height: 5 }, colours.card, 2);
    }),
  );
  return [
    ...towers.map(flat),
    band(stage, doorstep - 26, colours.grass, { height: 5, length: 130 }),
    band(stage, doorstep - 6, colours.sand),
    band(stage, kerb - 6, colours.card),
    band(stage, kerb, '#A3ABA8'),
    ...dashes.map(flat),
    band(stage, verge, colours.grass, { height: 2 }),
  ];
}

export const street: Place = {
  colour: colours.sky,
  sheets,
  floors: (stage) => {
    const { kerb, verge } = levelsOf(stage);
    const pavement = { x: 0, y: kerb - 14, width: stage.width, height: 6 };
    return stage.wide
      ? [pavement]
      : [pavement, { ...pavement, y: verge + 60, height: stage.height }];
  },
};
