import { unlocksToys } from '@/rules/entitlement';
import { afterPlaying, isResting, settled } from '@/rules/playTime';

import type { AppStore, NavigationSlice } from './appState';
import { isBehindGate } from './screens';

export function navigationSlice(store: AppStore): NavigationSlice {
  const { getState: get, setState: set } = store;

  store.subscribe((next, previous) => {
    if (previous.screen === 'home' && next.screen !== 'home') next.dismissHoldTip();
  });

  /** Brings the play session and the plan up to the present moment. */
  function catchUp(): void {
    const now = new Date();
    set({ playTime: settled(get().playTime, now), unlocked: unlocksToys(get().entitlement, now) });
  }

  function enter(wanted: 'home' | 'picker'): void {
    catchUp();
    if (get().children.length === 0) return set({ screen: 'setup' });
    if (isResting(get().playTime)) return set({ screen: 'rest' });
    if (wanted === 'home') get().layOutShelf();
    set({ screen: wanted });
  }

  return {
    screen: null,
    toyId: null,
    pageParent: 'grownups',

    goHome: () => enter('home'),

    goToStart: () => enter(get().children.length > 1 ? 'picker' : 'home'),

    pickProfile(profileId) {
      if (get().screen !== 'picker') return;
      get().setActiveProfile(profileId);
      enter('home');
    },

    openToy(toyId) {
      catchUp();
      const { screen, unlocked, playTime, checkPlan } = get();
      // A slap lands on several tiles at once, and only the first counts.
      if (screen !== 'home') return unlocked;
      void checkPlan();
      if (unlocked) set(isResting(playTime) ? { screen: 'rest' } : { screen: 'toy', toyId });
      return unlocked;
    },

    countPlay(seconds) {
      if (get().screen !== 'toy') return;
      const playTime = afterPlaying(get().playTime, seconds);
      set({ playTime, screen: isResting(playTime) ? 'rest' : 'toy' });
    },

    openPage(page) {
      if (isBehindGate(get().screen)) set({ screen: page });
    },

    back() {
      const { screen, pageParent, closeGate } = get();
      if (screen === 'gate') return closeGate();
      if (!isBehindGate(screen)) return;
      if (screen === 'grownups') get().markShelfNewsRead();
      if (screen === 'grownups' || pageParent === 'home') return enter('home');
      set({ screen: 'grownups' });
    },
  };
}
