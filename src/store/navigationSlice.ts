import type { ToyId } from '@/rules/catalogue';
import { unlocksToys } from '@/rules/entitlement';
import { afterPlaying, isResting, settled } from '@/rules/playTime';

import type { AppStore } from './appState';
import { type GrownupPage, isBehindGate, type ScreenName } from './screens';

export interface NavigationSlice {
  /** The one screen that may show. Routes follow it; it never follows them. Null while loading. */
  screen: ScreenName | null;
  /** The toy opened last. */
  toyId: ToyId | null;
  /** Where `back` leads from a grown-ups page. */
  pageParent: 'grownups' | 'home';
  /** The shelf, unless setup or Rest comes first. */
  goHome(): void;
  /** Where an opening of the app starts: as `goHome`, with the picker for two or more profiles. */
  goToStart(): void;
  pickProfile(profileId: string): void;
  /** False if the toy is locked. */
  openToy(toyId: ToyId): boolean;
  countPlay(seconds: number): void;
  openPage(page: GrownupPage): void;
  /** One level up from the gate or the grown-ups area. It does nothing on a child's screen. */
  back(): void;
}

export function navigationSlice({ getState: get, setState: set }: AppStore): NavigationSlice {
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
      if (screen === 'grownups' || pageParent === 'home') return enter('home');
      set({ screen: 'grownups' });
    },
  };
}
