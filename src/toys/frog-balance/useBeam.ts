import { useEffect, useMemo, useRef, useState } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';

import { afterFrame } from '@/utils/afterFrame';
import type { Point } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

import { restingAngle, swayAt } from './tilt';

const SPRING = { mass: 1, stiffness: 42, damping: 4.6, energyThreshold: 1e-5 };
/** Degrees a second. */
const LANDING_KICK = 26;
const SETTLES_IN_MS = 3000;

export interface Beam {
  angle: SharedValue<number>;
  sway: SharedValue<Point>;
  /** Sets it rocking about the same resting angle. Positive is clockwise. */
  nudge: (direction: number) => void;
}

/** The beam as a damped spring, which dips toward each change in weight. */
export function useBeam(difference: number, arm: number): { beam: Beam; rocking: boolean } {
  const timers = useTimers();
  const [rocking, setRocking] = useState(false);
  const angle = useSharedValue(0);
  const sway = useDerivedValue(() => swayAt(angle.get(), arm));
  const resting = useRef(difference);

  const beam = useMemo(() => {
    const push = (direction: number): void => {
      const velocity = direction * LANDING_KICK;
      angle.set(withSpring(restingAngle(resting.current), { ...SPRING, velocity }));
      afterFrame(() => setRocking(true));
      timers.after(SETTLES_IN_MS, () => setRocking(false), 'rocking');
    };
    const nudge = (direction: number): void => {
      // A spring ignores a push while it is at its goal, or already heading there.
      angle.set(angle.get() + direction * 0.5);
      push(direction);
    };
    return { angle, sway, push, nudge };
  }, [angle, sway, timers]);

  useEffect(() => {
    const change = difference - resting.current;
    resting.current = difference;
    if (change !== 0) beam.push(Math.sign(change));
  }, [beam, difference]);

  return { beam, rocking };
}
