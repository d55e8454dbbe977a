import { differs } from '@/rules/shape';

import type { AppStore } from './appState';
import { inOrderOfCreation } from './childRecords';
import { readSaved, saveChanges, type Saved, type SavedPart } from './records';
import type { Vault } from './vault';

const FIRST_WAIT_MS = 250;
const LONGEST_WAIT_MS = 3000;

/** What was stored, with the fields that have been changed since `standIn` took its place. */
function merged<T extends object>(stored: T | undefined, standIn: T, current: T): T {
  if (!stored) return current;
  const names = Object.keys({ ...standIn, ...current }) as (keyof T)[];
  const changed = names.filter((name) => differs(current[name], standIn[name]));
  return { ...stored, ...Object.fromEntries(changed.map((name) => [name, current[name]])) };
}

/** Reads the parts that storage refused at the start until it gives them, then takes them in. */
export function recoverUnread(store: AppStore, vault: Vault, unreadAtStart: SavedPart[]): void {
  const { getState: get, setState: set } = store;
  const standIns = get();

  function takeIn({ children = [], ...stored }: Partial<Saved>): void {
    const held = get();
    set({
      children: inOrderOfCreation([...held.children, ...children]),
      settings: merged(stored.settings, standIns.settings, held.settings),
      playTime: merged(stored.playTime, standIns.playTime, held.playTime),
      gateLock: merged(stored.gateLock, standIns.gateLock, held.gateLock),
      anonymousId: stored.anonymousId ?? held.anonymousId,
    });
    if (stored.gateLock) held.serveGateLock();
    if (stored.entitlement) held.takeInStoredPlan(stored.entitlement);
    saveChanges(vault, get(), stored);

    const foundFamily = held.screen === 'setup' && children.length > 0;
    if (foundFamily || held.screen === 'rest' || held.screen === 'picker') held.goToStart();
    else if (held.screen === 'home') held.goHome();
  }

  function tryLater(parts: SavedPart[], waitMs: number): void {
    if (parts.length === 0) return;
    setTimeout(async () => {
      const { found, unread } = await readSaved(vault, parts, get().children);
      for (const part of unread) if (part !== 'children') delete found[part];
      if (unread.length < parts.length || found.children?.length) takeIn(found);
      tryLater(unread, Math.min(LONGEST_WAIT_MS, 2 * waitMs));
    }, waitMs);
  }

  tryLater(unreadAtStart, FIRST_WAIT_MS);
}
