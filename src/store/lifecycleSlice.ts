import { isNewOpening } from '@/rules/rotation';

import type { AppStore, LifecycleSlice } from './appState';
import { openKeepsake } from './childRecords';
import { readSaved, saveChanges, SAVED_PARTS } from './records';
import { recoverUnread } from './recovery';
import { isGuarded } from './screens';
import { type Disk, openVault } from './vault';
import { within } from './within';

/** Setup goes on without its answer if storage is slower than this. */
const SAVE_PATIENCE_MS = 2000;

export function lifecycleSlice(store: AppStore, disk: Disk): LifecycleSlice {
  const { getState: get, setState: set } = store;
  const vault = openVault(disk, set);
  let starting: Promise<void> | undefined;
  let leftAt: number | null = null;

  async function start(): Promise<void> {
    const { found, unread } = await readSaved(vault, SAVED_PARTS);
    set(found);
    store.subscribe((next, previous) => saveChanges(vault, next, previous));
    recoverUnread(store, vault, unread);
    get().serveGateLock();
    get().goToStart();
    void get().checkPlan();
  }

  store.subscribe(({ screen, setupExit, saveFailed, leaveSetup }) => {
    if (!setupExit) return;
    if (screen !== 'setup') set({ setupExit: null });
    else if (setupExit.refused && !saveFailed) leaveSetup();
  });

  return {
    saveFailed: false,
    readFaults: [],
    damageFound: false,
    setupExit: null,

    start: () => (starting ??= start()),

    enterBackground() {
      // The wall clock, because a monotonic one stops while a phone sleeps.
      leftAt ??= Date.now();
      if (isGuarded(get().screen)) get().goHome();
      void vault.flush();
    },

    returnToApp() {
      const awayMs = leftAt === null ? 0 : Date.now() - leftAt;
      leftAt = null;
      const { screen, goHome, goToStart, checkPlan } = get();
      if (screen === null) return;
      if (isNewOpening(awayMs)) {
        set({ shelvedIds: [] });
        goToStart();
      } else if (screen === 'home') {
        goHome();
      }
      void checkPlan();
    },

    async finishSetup(to) {
      set({ setupExit: { to, refused: false } });
      await within(SAVE_PATIENCE_MS, vault.flush());
      if (get().saveFailed) set({ setupExit: { to, refused: true } });
      else get().leaveSetup();
    },

    leaveSetup() {
      const { setupExit, openGate, goHome } = get();
      set({ setupExit: null });
      if (setupExit?.to === 'plans') openGate('plans');
      else if (setupExit) goHome();
    },

    retrySaving: vault.flush,

    markStorageNewsRead() {
      const { damageFound, playTime } = get();
      if (damageFound) vault.markDamageRead();
      if (playTime.guessed) set({ playTime: { ...playTime, guessed: undefined } });
    },

    keepsakeFor(profileId, name) {
      const isKept = (): boolean => get().children.some(({ profile }) => profile.id === profileId);
      return openKeepsake(vault, { profileId, isKept }, name);
    },
  };
}
