import { useLayoutEffect, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  runOnUI,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import type { Point } from '@/utils/geometry';

import { flourishAt, REACTION_MS } from './reaction';
import type { Plan, SpriteMotion } from './SpriteMotion';
import { HAS_UI_THREAD, readsWouldWait } from './threads';
import { pointAlong } from './trip';

const FRAME_MS = 16;

function play(plan: SharedValue<Plan>, clock: SharedValue<number>, next: Plan): void {
  'worklet';
  const { trip, travelled, reacted } = next;
  plan.set(next);
  const ms = Math.max(trip.ms - travelled, REACTION_MS - reacted);
  // Starting one frame in makes the very first frame show movement.
  clock.set(FRAME_MS);
  if (ms <= FRAME_MS) return;
  // These movements are the answer to a touch, so Reduce Motion leaves them be.
  const timing = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };
  clock.set(withTiming(ms, { ...timing, duration: ms - FRAME_MS }));
}

// One message to the UI thread, where setting each value from here would be three.
const send = HAS_UI_THREAD ? runOnUI(play) : play;

/** Plays a sprite's plans on the UI thread. It is dear to mount. */
export function useMotionStyle(
  motion: SpriteMotion,
  unit: number,
  sway?: SharedValue<Point>,
): AnimatedStyle {
  const [first] = useState(() => motion.plan());
  const plan = useSharedValue(first);
  const clock = useSharedValue(FRAME_MS);

  const style = useAnimatedStyle(() => {
    if (readsWouldWait()) return {};
    const { trip, travelled, reaction, reacted, scale, height } = plan.get();
    const ms = clock.get();
    const along = travelled + ms >= trip.ms ? 1 : (travelled + ms) / trip.ms;
    const { x, y } = pointAlong(trip, along, sway?.get());
    const time = Math.min(1, (reacted + ms) / REACTION_MS);
    // Most frames only carry it along, and a short transform is half the work.
    if (time === 1 && scale === 1)
      return { transform: [{ translateX: x * unit }, { translateY: y * unit }] };
    const { rise, turn, widen, heighten } = flourishAt(reaction, time);
    return {
      transform: [
        { translateX: x * unit },
        { translateY: (y - rise * height) * unit },
        { rotate: `${turn}deg` },
        { scaleX: widen * scale },
        { scaleY: heighten * scale },
      ],
    };
  });

  useLayoutEffect(() => motion.follow((next) => send(plan, clock, next)), [motion, plan, clock]);

  return style;
}
