import { useEffect, useState } from 'react';

import { useTimers } from '@/utils/timers';

/** Whether `wanted` has been true for this long. */
export function useAfter(ms: number, wanted = true): boolean {
  const timers = useTimers();
  const [waited, setWaited] = useState(false);
  useEffect(() => {
    timers.after(ms, () => setWaited(wanted), 'wait');
  }, [timers, ms, wanted]);
  return wanted && waited;
}
