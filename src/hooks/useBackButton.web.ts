import { useEffect } from 'react';

import { pathOf } from '@/store/screens';
import { useApp } from '@/store/store';

function stay(event: PopStateEvent): void {
  event.stopImmediatePropagation();
  const { screen } = useApp.getState();
  if (screen) history.pushState(event.state, '', pathOf(screen));
}

/** Must run before the router listens: if the router heard, it would rebuild the open toy. */
export function listenAheadOfRouter(): void {
  // The static export runs this with no window.
  if (typeof window !== 'undefined') window.addEventListener('popstate', stay);
}

/** Keeps one spare history entry behind the page, so that the browser's back goes nowhere. */
export function useBackButton(): void {
  const started = useApp((state) => state.screen !== null);
  useEffect(() => {
    const { screen } = useApp.getState();
    // The address that the page was opened at may name a screen that the guard refused.
    if (screen) history.pushState(history.state, '', pathOf(screen));
  }, [started]);
}
