import { useEffect, useMemo, useRef } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';

import type { Point } from '@/touch/geometry';

import { restingAngle, swayAt } from './tilt';

const SPRING = { mass: 1, stiffness: 42, damping: 4.6, energyThreshold: 1e-5 };
/** Degrees a second. */
const LANDING_KICK = 26;

export interface Beam {
  angle: SharedValue<number>;
  sway: SharedValue<Point>;
  /** Sets it rocking about the same resting angle. Positive is clockwise. */
  nudge: (direction: number) => void;
}

/** The beam as a damped spring, which dips toward each change in weight. */
export function useBeam(difference: number, arm: number): Beam {
  const angle = useSharedValue(0);
  const sway = useDerivedValue(() => swayAt(angle.get(), arm));
  const resting = useRef(difference);

  const beam = useMemo(() => {
    const nudge = (direction: number): void => {
      const rest = restingAngle(resting.current);
      // A spring that starts at its goal does not move, however it is pushed.
      if (angle.get() === rest) angle.set(rest + direction * 0.5);
      angle.set(withSpring(rest, { ...SPRING, velocity: direction * LANDING_KICK }));
    };
    return { angle, sway, nudge };
  }, [angle, sway]);

  useEffect(() => {
    const change = difference - resting.current;
    resting.current = difference;
    if (change !== 0) beam.nudge(Math.sign(change));
  }, [beam, difference]);

  return beam;
}
