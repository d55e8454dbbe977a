import { useEffect } from 'react';

import { useApp } from '@/state/store';

/** Keeps one spare history entry behind the page, so that the browser's back goes nowhere. */
export function useBackButton(): void {
  const started = useApp((state) => state.screen !== null);

  useEffect(() => {
    if (!started) return undefined;
    const routerState: unknown = history.state;
    const stay = (event?: Event): void => {
      // The router must not hear of it, or it would rebuild the screen and reset the toy.
      event?.stopImmediatePropagation();
      const { screen } = useApp.getState();
      history.pushState(routerState, '', screen === 'home' ? '/' : `/${screen}`);
    };
    history.pushState(routerState, '');
    addEventListener('popstate', stay, { capture: true });
    return () => removeEventListener('popstate', stay, { capture: true });
  }, [started]);
}
