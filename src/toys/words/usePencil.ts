import { useCallback } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { usePlay } from '@/toykit/stage/toy';
import { useTimers } from '@/utils/timers';

import { spellsByEar } from './ages';

const PEEK_MS = 3000;
const FADE_MS = 700;

/** How strongly the slots' letters show. For a child who spells by ear, only during a peek. */
export function usePencil(): [strength: SharedValue<number>, peek: () => void] {
  const fades = spellsByEar(usePlay().ageMonths);
  const timers = useTimers();
  const strength = useSharedValue(1);
  const peek = useCallback(() => {
    if (!fades) return;
    strength.set(1);
    timers.after(PEEK_MS, () => strength.set(withTiming(0, { duration: FADE_MS })), 'peek');
  }, [fades, strength, timers]);
  return [strength, peek];
}
