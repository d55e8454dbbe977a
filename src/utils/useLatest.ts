import { useLayoutEffect, useRef } from 'react';

/** Lets a timer or a finger that outlives a render reach the newest value. */
export function useLatest<Value>(value: Value): { readonly current: Value } {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
