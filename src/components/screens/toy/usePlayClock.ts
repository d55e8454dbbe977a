import { useEffect } from 'react';
import { AppState } from 'react-native';

import { playedMs } from '@/rules/playTime';
import { useApp } from '@/store/store';

const SECOND = 1000;

/** Counts play while the limit is on, in short steps of a clock that nobody can set. */
export function usePlayClock(): void {
  const limited = useApp((state) => state.playTime.timeLimitOn);

  useEffect(() => {
    if (!limited) return undefined;
    let lastTick = performance.now();
    let uncountedMs = 0;
    const timer = setInterval(() => {
      const now = performance.now();
      if (AppState.currentState === 'active') uncountedMs += playedMs(now - lastTick);
      lastTick = now;
      const seconds = Math.round(uncountedMs / SECOND);
      uncountedMs -= seconds * SECOND;
      if (seconds > 0) useApp.getState().countPlay(seconds);
    }, SECOND);
    // Android suspends timers in the background, and that gap is not play.
    const listener = AppState.addEventListener('change', () => (lastTick = performance.now()));
    return () => {
      clearInterval(timer);
      listener.remove();
    };
  }, [limited]);
}
