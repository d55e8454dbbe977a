import type { AppState, AppStore, IdleSlice } from './appState';
import { isGuarded } from './screens';

const PASS_IDLE_MS = 3 * 60_000;
/** A screen reader sends no touches, so a change to any of these is a sign of a grown-up too. */
const SIGNS_OF_USE: (keyof AppState)[] = ['screen', 'settings', 'children', 'playTime'];

export function idleSlice(store: AppStore): IdleSlice {
  const { getState: get } = store;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let usedAt = 0;

  function waitAfresh(): void {
    clearTimeout(timer);
    if (!isGuarded(get().screen)) return;
    usedAt = Date.now();
    timer = setTimeout(get().goHome, PASS_IDLE_MS);
  }

  store.subscribe((next, previous) => {
    if (SIGNS_OF_USE.some((name) => next[name] !== previous[name])) waitAfresh();
  });

  return {
    noteUse() {
      // Timers stop while a computer sleeps, and the wall clock does not.
      if (isGuarded(get().screen) && Date.now() - usedAt >= PASS_IDLE_MS) get().goHome();
      else waitAfresh();
    },
  };
}
