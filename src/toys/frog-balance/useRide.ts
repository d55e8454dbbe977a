import { useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { MotionProps } from '@/toykit/motion/useMotion';
import type { Point } from '@/utils/geometry';

import { restingAt, SWAY_SHARE } from './layout';
import type { Place } from './pond';
import { restingAngle, swayAt } from './tilt';
import { useAfter } from './useAfter';
import type { Beam } from './useBeam';

/** Sooner than a first frog can be chosen and land. */
const FOLLOWS_AFTER_MS = 700;

/** How the right end of the beam carries what is on it. */
export interface Ride {
  rest: Point;
  /** Missing just after opening: the beam is still then, and following it is dear to set up. */
  sway?: SharedValue<Point>;
}

export function useRide({ sway }: Beam, difference: number, arm: number): Ride {
  const follows = useAfter(FOLLOWS_AFTER_MS);
  return useMemo(
    () => ({ rest: swayAt(restingAngle(difference), arm), sway: follows ? sway : undefined }),
    [difference, arm, follows, sway],
  );
}

/** Places a sprite that is at `level` while the beam is level. */
export function riding(level: Point, place: Place, ride?: Ride): MotionProps {
  if (!ride) return { at: level };
  const { rest, sway } = ride;
  if (!sway) return { at: restingAt(level, place, rest) };
  return { at: level, sway, swayShare: SWAY_SHARE[place], swayRest: rest };
}
