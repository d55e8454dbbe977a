import { useEffect, useRef } from 'react';

import { useLatest } from '@/utils/useLatest';

const GAP_MS = 450;

/** Plays a sample while a slider moves: at once, then at a calm pace, and last at the final level. */
export function useSample(play: () => void): () => void {
  const latest = useLatest(play);
  const gap = useRef<ReturnType<typeof setTimeout>>(undefined);
  const owed = useRef(false);
  useEffect(() => () => clearTimeout(gap.current), []);

  return function sample(): void {
    owed.current = gap.current !== undefined;
    if (owed.current) return;
    latest.current();
    gap.current = setTimeout(() => {
      gap.current = undefined;
      if (owed.current) sample();
    }, GAP_MS);
  };
}
