import { useLayoutEffect, useRef, useState } from 'react';
import type { StoreApi } from 'zustand';

/**
 * A store's state, or the part that a steady `select` picks. Unlike with `useStore`, a change made
 * in `afterFrame` holds up no frame.
 */
export function useDeferredStore<State, Part = State>(
  store: StoreApi<State>,
  select?: (state: State) => Part,
): Part {
  const [part, setPart] = useState(() => partOf(store.getState(), select));
  const told = useRef(part);
  useLayoutEffect(() => {
    const tell = (state: State): void => {
      const next = partOf(state, select);
      if (next !== told.current) setPart(() => next);
      told.current = next;
    };
    tell(store.getState());
    return store.subscribe(tell);
  }, [store, select]);
  return part;
}

function partOf<State, Part>(state: State, select?: (state: State) => Part): Part {
  return select ? select(state) : (state as unknown as Part);
}
