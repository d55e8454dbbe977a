import { isNewOpening } from '@/rules/rotation';
import { text } from '@/rules/shape';

import type { AppStore, LifecycleSlice } from './appState';
import { keepsakeKey, loadSaved, saveChanges } from './records';
import { isBehindGate } from './screens';
import { type Disk, openVault } from './vault';

export function lifecycleSlice(store: AppStore, disk: Disk): LifecycleSlice {
  const { getState: get, setState: set } = store;
  const vault = openVault(disk, set);
  let starting: Promise<void> | undefined;
  let leftAt: number | null = null;

  async function start(): Promise<void> {
    set(await loadSaved(vault));
    store.subscribe((next, previous) => saveChanges(vault, next, previous));
    get().serveGateLock();
    get().goToStart();
    void get().checkPlan();
  }

  return {
    saveFailed: false,
    readFailed: false,

    start: () => (starting ??= start()),

    enterBackground() {
      // The wall clock, because a monotonic one stops while a phone sleeps.
      leftAt ??= Date.now();
      const { screen, goHome } = get();
      if (screen === 'gate' || isBehindGate(screen)) goHome();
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

    retrySaving: vault.flush,

    keepsakeFor(profileId, name) {
      const key = keepsakeKey(profileId, name);
      return {
        load: () => vault.read(key, text),
        save(keepsake) {
          if (get().children.some(({ profile }) => profile.id === profileId))
            vault.write(key, keepsake);
        },
      };
    },
  };
}
