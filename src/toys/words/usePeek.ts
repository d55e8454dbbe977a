import { useCallback, useEffect, useState } from 'react';

import { useTimers } from '@/utils/timers';

const PEEK_MS = 3000;

/** True for a moment at first, when `subject` changes, and after each call of the function returned. */
export function usePeek(subject: unknown): [peeking: boolean, peek: () => void] {
  const timers = useTimers();
  const [peeking, setPeeking] = useState(true);
  const peek = useCallback(() => {
    setPeeking(true);
    timers.after(PEEK_MS, () => setPeeking(false), 'peek');
  }, [timers]);

  useEffect(peek, [peek, subject]);
  return [peeking, peek];
}
