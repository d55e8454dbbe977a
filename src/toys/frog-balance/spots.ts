import type { Point, Size } from '@/utils/geometry';

import type { Rider } from './pond';

/** The label of spots that a thing wears once it has been weighed, in stage units. */
export const BADGE_SIZE = 30;

// As the drawings have them: a frog's is 100 wide, a badge's 48, and spots lie in steps of 9.5.
const STEP = 9.5;
const BELLY = 68 / 96;
// prettier-ignore
const PATTERNS: [across: number, down: number][][] = [
  [],
  [[0, 0]],
  [[-0.7, 0], [0.7, 0]],
  [[0, -0.7], [-0.8, 0.65], [0.8, 0.65]],
  [[-0.75, -0.75], [0.75, -0.75], [-0.75, 0.75], [0.75, 0.75]],
  [[-1, -0.9], [1, -0.9], [0, 0], [-1, 0.9], [1, 0.9]],
  [[-1.15, -0.65], [0, -0.65], [1.15, -0.65], [-1.15, 0.65], [0, 0.65], [1.15, 0.65]],
];

/** The middle of a frog's belly or a thing's badge, from the top left of its drawing. */
export function bellyOf({ kind }: Rider, { width, height }: Size): Point {
  if (kind === 'frog') return { x: width / 2, y: height * BELLY };
  // The balloon's hangs on its string. The rest stand at a corner, so as to hide no face.
  if (kind === 'balloon') return { x: width / 2, y: height * 0.72 };
  return { x: width / 2 + 20, y: height - 10 };
}

/** One spot for each unit of weight, from the top left of the rider's drawing. */
export function spotsOf(rider: Rider, size: Size): Point[] {
  const belly = bellyOf(rider, size);
  const step = STEP * (rider.kind === 'frog' ? size.width / 100 : BADGE_SIZE / 48);
  return (PATTERNS[rider.weight] ?? []).map(([across, down]) => ({
    x: belly.x + across * step,
    y: belly.y + down * step,
  }));
}
