import { useLayoutEffect, useState } from 'react';
import type { StoreApi } from 'zustand';

/** A store's state. Unlike with `useStore`, a change made in `afterFrame` holds up no frame. */
export function useDeferredStore<State>(store: StoreApi<State>): State {
  const [state, setState] = useState(store.getState);
  useLayoutEffect(() => {
    setState(store.getState);
    return store.subscribe((next) => setState(next));
  }, [store]);
  return state;
}
