import { useEffect } from 'react';

import { useApp } from '@/state/store';

import { pathOf } from './guarded';

function stay(event: PopStateEvent): void {
  event.stopImmediatePropagation();
  const { screen } = useApp.getState();
  if (screen) history.pushState(event.state, '', pathOf(screen));
}

// On loading, to listen ahead of the router: if it heard, it would rebuild the open toy.
// The static export runs this file with no window.
if (typeof window !== 'undefined') window.addEventListener('popstate', stay);

/** Keeps one spare history entry behind the page, so that the browser's back goes nowhere. */
export function useBackButton(): void {
  const started = useApp((state) => state.screen !== null);
  useEffect(() => {
    if (started) history.pushState(history.state, '');
  }, [started]);
}
