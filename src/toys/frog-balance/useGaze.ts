import { useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Point } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

const INTEREST_MS = 2500;
/** Eyes move in small jumps, as real ones do, which spares most frames eight updates. */
const GLANCE_MS = 140;

export interface Gaze {
  /** Null while the frogs look straight ahead. */
  target: SharedValue<Point | null>;
  watch: (point: Point) => void;
}

/** What every frog is looking at. */
export function useGaze(): Gaze {
  const target = useSharedValue<Point | null>(null);
  const timers = useTimers();
  return useMemo(() => {
    let unseen: Point | null = null;
    const glance = (): void => {
      target.set(unseen);
      unseen = null;
      timers.after(INTEREST_MS, () => target.set(null), 'gaze');
    };
    const watch = (point: Point): void => {
      if (!unseen) timers.after(GLANCE_MS, glance, 'gaze');
      unseen = point;
    };
    return { target, watch };
  }, [target, timers]);
}
