import type { ToyId } from '@/rules/catalogue';
import { unlocksToys } from '@/rules/entitlement';
import { afterPlaying, isResting, settled } from '@/rules/playTime';

import type { AppStore, NavigationSlice } from './appState';
import { isBehindGate } from './screens';
import { within } from './within';

/** How long a touch on a toy waits to hear of a renewal. */
const RENEWAL_PATIENCE_MS = 3000;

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
    const wasUnlocked = get().unlocked;
    catchUp();
    if (wasUnlocked && !get().unlocked) void get().checkPlan();
    if (get().children.length === 0) return set({ screen: 'setup' });
    if (isResting(get().playTime)) return set({ screen: 'rest' });
    if (wanted === 'home') get().layOutShelf();
    set({ screen: wanted });
  }

  function openIfUnlocked(toyId: ToyId): boolean {
    const { screen, unlocked, playTime } = get();
    // A slap lands on several tiles at once, and only the first counts.
    if (screen === 'home' && unlocked)
      set(isResting(playTime) ? { screen: 'rest' } : { screen: 'toy', toyId });
    return unlocked;
  }

  return {
    screen: null,
    toyId: null,
    trail: [],

    goHome: () => enter('home'),

    goToStart: () => enter(get().children.length > 1 ? 'picker' : 'home'),

    pickProfile(profileId) {
      if (get().screen !== 'picker') return;
      get().setActiveProfile(profileId);
      enter('home');
    },

    openToy(toyId, answer = () => undefined) {
      catchUp();
      const { screen, unlocked, entitlement, checkPlan } = get();
      const settle = (): void => answer(openIfUnlocked(toyId));
      if (screen !== 'home') return settle();
      const checked = checkPlan();
      // A plan that was active when last seen has most likely renewed since.
      if (unlocked || !entitlement?.active) return settle();
      void within(RENEWAL_PATIENCE_MS, checked).then(() => get().screen === 'home' && settle());
    },

    countPlay(seconds) {
      if (get().screen !== 'toy') return;
      const playTime = afterPlaying(get().playTime, seconds);
      set({ playTime, screen: isResting(playTime) ? 'rest' : 'toy' });
    },

    openPage(page) {
      const { screen, trail, markStoreNewsRead } = get();
      if (!screen || !isBehindGate(screen) || screen === page) return;
      markStoreNewsRead();
      set({ screen: page, trail: [...trail, screen] });
    },

    back() {
      const { screen, trail, closeGate } = get();
      if (screen === 'gate') return closeGate();
      if (!isBehindGate(screen)) return;
      get().markStoreNewsRead();
      if (screen === 'grownups') {
        get().markShelfNewsRead();
        get().markStorageNewsRead();
      }
      const above = trail[trail.length - 1];
      if (above) set({ screen: above, trail: trail.slice(0, -1) });
      else enter('home');
    },
  };
}
