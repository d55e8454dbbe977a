import { useEffect, useLayoutEffect } from 'react';

import { useApp } from '@/state/store';

import { pathOf } from './guarded';

/** Keeps one spare history entry behind the page, so that the browser's back goes nowhere. */
export function useBackButton(): void {
  const started = useApp((state) => state.screen !== null);

  useEffect(() => {
    if (started) history.pushState(history.state, '');
  }, [started]);

  // A layout effect, to listen ahead of the router: if it heard, it would rebuild the open toy.
  useLayoutEffect(() => {
    const stay = (event: PopStateEvent): void => {
      event.stopImmediatePropagation();
      const { screen } = useApp.getState();
      if (screen) history.pushState(event.state, '', pathOf(screen));
    };
    addEventListener('popstate', stay);
    return () => removeEventListener('popstate', stay);
  }, []);
}
