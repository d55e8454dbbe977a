import { useEffect, useMemo, useRef, useState } from 'react';
import {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { readsWouldWait } from '@/toykit/motion/threads';
import type { Point } from '@/utils/geometry';

import { restingAngle, swayAt } from './tilt';

const SPRING = { mass: 1, stiffness: 48, damping: 6, energyThreshold: 1e-5 };
/** Degrees a second. */
const LANDING_KICK = 26;
const NUDGE_DEGREES = 3;
const NUDGE_MS = 160;

export interface Beam {
  /** Turns the plank. */
  tipped: AnimatedStyle;
  sway: SharedValue<Point>;
  /** Sets it rocking about the same resting angle. Positive is clockwise. */
  nudge: (direction: number) => void;
}

/** The beam as a damped spring, which dips toward each change in weight. */
export function useBeam(difference: number, arm: number): Beam {
  const [first] = useState(restingAngle(difference));
  const angle = useSharedValue(first);
  const sway = useDerivedValue(() => swayAt(readsWouldWait() ? first : angle.get(), arm));
  const tipped = useAnimatedStyle(() => ({
    transform: [{ rotate: `${readsWouldWait() ? first : angle.get()}deg` }],
  }));
  const resting = useRef(difference);

  useEffect(() => {
    const velocity = Math.sign(difference - resting.current) * LANDING_KICK;
    resting.current = difference;
    if (velocity !== 0) angle.set(withSpring(restingAngle(difference), { ...SPRING, velocity }));
  }, [angle, difference]);

  return useMemo(() => {
    const nudge = (direction: number): void => {
      const rest = restingAngle(resting.current);
      const dip = withTiming(rest + direction * NUDGE_DEGREES, { duration: NUDGE_MS });
      angle.set(withSequence(dip, withSpring(rest, SPRING)));
    };
    return { tipped, sway, nudge };
  }, [angle, tipped, sway]);
}
