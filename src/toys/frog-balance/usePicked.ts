import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { usePlay } from '@/toykit/stage/toy';

/** The id of the rider that a tap has picked. Riders report each touch to `onTouch`. */
export function usePicked(): { pickedId: string | null; onTouch: (id: string) => void } {
  const { picking } = usePlay();
  const touched = useRef<string | null>(null);
  const [pickedId, setPickedId] = useState<string | null>(null);
  useLayoutEffect(
    () => picking.subscribe((picked) => setPickedId(picked && touched.current)),
    [picking],
  );
  return { pickedId, onTouch: useCallback((id) => void (touched.current = id), []) };
}
