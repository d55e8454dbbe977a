import { useRef, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { Grip } from '@/touch/fingers';
import type { Point } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

import { PITCH, restingSlot } from './trayRules';

const SLIDE = { duration: 380, easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.Never };
const SWIPE_STARTS = 20;
const STILL_MS = 220;

export interface TrayMotion {
  /** The leftmost slot in view, once the tray stops. */
  first: number;
  /** The same while it moves. */
  position: SharedValue<number>;
  slideBy: (slots: number) => void;
  /** Follows a finger. `onChoose` runs when it lifts or rests without having swiped. */
  grip: (start: Point, onChoose: () => void) => Grip;
}

export function useTray(inView: number): TrayMotion {
  const [first, setFirst] = useState(0);
  const goal = useRef(0);
  const position = useSharedValue(0);
  const timers = useTimers();

  const aimAt = (slot: number): void => {
    goal.current = slot;
    setFirst(slot);
  };
  const slideTo = (slot: number): void => {
    aimAt(slot);
    position.set(withTiming(slot, SLIDE));
  };

  const grip = (start: Point, onChoose: () => void): Grip => {
    const origin = goal.current;
    let isUndecided = true;
    let swipe: { at: number; time: number; speed: number } | undefined;
    const choose = (): void => {
      if (isUndecided) onChoose();
      isUndecided = false;
    };
    timers.after(STILL_MS, choose);

    const move = ({ x }: Point): void => {
      if (!swipe && Math.abs(x - start.x) < SWIPE_STARTS) return;
      const [at, time] = [origin + (start.x - x) / PITCH, performance.now()];
      const speed = swipe ? (at - swipe.at) / Math.max(time - swipe.time, 8) : 0;
      swipe = { at, time, speed };
      isUndecided = false;
      position.set(at);
      if (Math.round(at) !== goal.current) aimAt(Math.round(at));
    };
    const lift = (): void => {
      choose();
      if (!swipe) return;
      const isFlung = performance.now() - swipe.time < STILL_MS;
      slideTo(restingSlot(swipe.at, isFlung ? swipe.speed : 0, inView));
    };
    const cancel = (): void => {
      isUndecided = false;
      slideTo(goal.current);
    };
    return { move, lift, cancel };
  };

  return { first, position, slideBy: (slots) => slideTo(goal.current + slots), grip };
}
