import { distance, type Point } from '@/utils/geometry';

/** How a sprite gets to a new place. */
export type Gait = 'glide' | 'leap' | 'walk' | 'drift' | 'fall' | 'instant';

export interface Trip {
  from: Point;
  to: Point;
  gait: Gait;
  ms: number;
  /** How much of a swaying thing's movement it takes on by the time it arrives. */
  swayShare: number;
}

const STRIDE = 34;

export function travelTime(from: Point, to: Point, gait: Gait): number {
  const length = distance(from, to);
  if (gait === 'instant' || length < 0.5) return 0;
  const times = {
    glide: 260,
    leap: 300 + length * 0.6,
    walk: 200 + length * 5,
    drift: 400 + length * 7,
    fall: 120 + length * 1.4,
  };
  return times[gait];
}

export function stayAt(point: Point, swayShare = 0): Trip {
  return { from: point, to: point, gait: 'instant', ms: 0, swayShare };
}

/** Where a trip is when `time`, from 0 to 1, of it has passed. Drawing and hit-testing share it. */
export function pointAlong(trip: Trip, time: number, sway?: Point): Point {
  'worklet';
  const { from, to, gait, swayShare } = trip;
  const across = to.x - from.x;
  const down = to.y - from.y;
  const length = Math.hypot(across, down);
  let along = time;
  let rise = 0;
  if (gait === 'glide') along = 1 - (1 - time) ** 3;
  if (gait === 'drift') along = time * time * (3 - 2 * time);
  if (gait === 'fall') along = time * time;
  if (gait === 'leap') rise = 4 * time * (1 - time) * Math.min(110, length * 0.45);
  if (gait === 'walk') rise = 6 * Math.abs(Math.sin(time * Math.PI * Math.ceil(length / STRIDE)));
  const carried = swayShare * along;
  return {
    x: from.x + across * along + carried * (sway?.x ?? 0),
    y: from.y + down * along + carried * (sway?.y ?? 0) - rise,
  };
}
