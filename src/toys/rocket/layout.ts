import { colours } from '@/constants/theme';
import { band, oval, type Sheet } from '@/toykit/stage/sheets';
import { TOP_BAR, type Stage } from '@/toykit/stage/stage';
import { offset, type Point, type Rect } from '@/utils/geometry';

import type { Member, World } from './voyage';

export const SHIP_WIDTH = 140;
export const SCENE_CHANGE_MS = 1000;

/** Where the rocket's fins touch the ground. */
export function padAt(stage: Stage): Point {
  return stage.at(0.5, stage.pick(0.74, 0.8));
}

export function standingAt(stage: Stage, member: Member): Point {
  const [across, down] = {
    astronaut: stage.pick([-112, 56], [-170, 4]),
    dog: stage.pick([0, 90], [-280, 28]),
    alien: stage.pick([114, 46], [170, -4]),
  }[member];
  return offset(padAt(stage), across ?? 0, down ?? 0);
}

/** Where a world hangs in the sky, seen from space. */
export function orbitOf(stage: Stage, world: World): Point {
  if (world === 'moon') return { x: stage.width - 80, y: stage.pick(160, 120) };
  return { x: 84, y: stage.height - 104 };
}

/** Where the rocket's centre can fly. */
export function airspace(stage: Stage): Rect {
  const top = TOP_BAR + 56;
  return { x: 56, y: top, width: stage.width - 112, height: stage.height - top - 90 };
}

export function nebula(stage: Stage): Sheet[] {
  return [
    band(stage, stage.height * 0.34, '#464D7C', { height: 34, length: 560 }),
    band(stage, stage.height * 0.68, '#4F5488', { height: 40, length: 640, phase: 0.4 }),
  ];
}

export function launchSite(stage: Stage): Sheet[] {
  const pad = padAt(stage);
  return [
    band(stage, pad.y - 96, colours.mint, { height: 18, phase: 0.3 }),
    band(stage, pad.y - 46, colours.grass, { height: 6 }),
    oval(offset(pad, 0, -4), 220, 54, '#A3ABA8'),
    oval(offset(pad, 0, -6), 170, 34, colours.sand),
  ];
}

export function moonscape(stage: Stage): Sheet[] {
  const pad = padAt(stage);
  const dents = [
    [0.12, -26, 60],
    [0.86, -30, 44],
    [0.34, 40, 40],
    [0.66, 76, 70],
    [0.2, 130, 76],
    [0.9, 150, 50],
  ] as const;
  return [
    band(stage, pad.y - 88, '#B9B2B8', { height: 16, length: 210 }),
    band(stage, pad.y - 52, '#E6DDC6', { height: 7, phase: 0.5 }),
    ...dents.map(([across, down, width]) =>
      oval({ x: stage.width * across, y: pad.y + down }, width, width * 0.3, '#D3C8AE'),
    ),
  ];
}
