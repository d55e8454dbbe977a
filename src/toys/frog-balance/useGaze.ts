import { useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Point } from '@/touch/geometry';
import { useTimers } from '@/toykit/timers';

const INTEREST_MS = 2500;

export interface Gaze {
  /** Null while the frogs look straight ahead. */
  target: SharedValue<Point | null>;
  watch: (point: Point) => void;
}

/** What every frog is looking at. */
export function useGaze(): Gaze {
  const target = useSharedValue<Point | null>(null);
  const timers = useTimers();
  return useMemo(
    () => ({
      target,
      watch: (point) => {
        target.set(point);
        timers.after(INTEREST_MS, () => target.set(null), 'gaze');
      },
    }),
    [target, timers],
  );
}
