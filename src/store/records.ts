import { randomUUID } from 'expo-crypto';

import { TOY_IDS, type ToyId } from '@/rules/catalogue';
import type { Child } from '@/rules/child';
import { type Entitlement, PLAN_KINDS } from '@/rules/entitlement';
import { GATE_LOCK_SECONDS, type GateLock, UNLOCKED } from '@/rules/gate';
import { isLanguage } from '@/rules/language';
import { defaultPlayTime, LIMIT_MINUTES, type PlayTime } from '@/rules/playTime';
import { AVATAR_IDS, nameProblem } from '@/rules/profile';
import { SHELF_SIZE } from '@/rules/rotation';
import { DEFAULT_SETTINGS, type Settings } from '@/rules/settings';
import {
  fields,
  flag,
  instant,
  oneOf,
  optional,
  orNull,
  setOf,
  type Shape,
  text,
  whole,
} from '@/rules/shape';

import type { Vault } from './vault';

/** The part of the state that outlives a run. */
export interface Saved {
  children: Child[];
  settings: Settings;
  playTime: PlayTime;
  gateLock: GateLock;
  entitlement: Entitlement | null;
  anonymousId: string;
}

const KEYS = {
  settings: 'toyroom/settings',
  playTime: 'toyroom/play-time',
  gateLock: 'toyroom/gate-lock',
  entitlement: 'toyroom/entitlement',
  anonymousId: 'toyroom/anonymous-id',
} as const;

const CHILD_KEY = /^toyroom\/profile\/[^.]+$/;
const childKey = (profileId: string): string => `toyroom/profile/${profileId}`;

export function keepsakeKey(profileId: string, name: string): string {
  return `toyroom/keepsake/${profileId}/${name}`;
}

const toyIds = setOf(oneOf(TOY_IDS));

function childShape(key: string): Shape<Child> {
  return fields<Child>({
    profile: fields({
      id: (id): id is string => text(id) && childKey(id) === key,
      name: (name): name is string => text(name) && nameProblem(name) === null,
      birthYear: whole(1, 9999),
      birthMonth: whole(1, 12),
      avatarId: oneOf(AVATAR_IDS),
      createdAt: instant,
    }),
    selection: fields({ toyIds, customized: flag, formerToyIds: optional(toyIds) }),
    rotation: fields({
      lastShownIds: (ids): ids is ToyId[] => toyIds(ids) && ids.length <= SHELF_SIZE,
      cursor: whole(0),
    }),
  });
}

const settingsShape = fields<Settings>({
  playLanguage: orNull(isLanguage),
  narrationVolume: whole(0, 100),
  effectsVolume: whole(0, 100),
  musicOn: flag,
  activeProfileId: orNull(text),
  setupDone: flag,
  quiet: optional(flag),
  holdTipDue: optional(flag),
});

const playTimeShape = fields<PlayTime>({
  timeLimitOn: flag,
  timeLimitMinutes: whole(LIMIT_MINUTES.min, LIMIT_MINUTES.max),
  session: fields({
    startedAt: instant,
    elapsedPlaySeconds: whole(0),
    state: oneOf(['playing', 'resting']),
  }),
});

const gateLockShape = fields<GateLock>({
  failedCount: whole(0),
  lockedUntil: orNull(instant),
  servedSeconds: optional(whole(0, GATE_LOCK_SECONDS - 1)),
});

const entitlementShape = fields<Entitlement>({
  active: flag,
  productId: orNull(text),
  kind: oneOf([...PLAN_KINDS, 'none']),
  inTrial: flag,
  expiresAt: orNull(instant),
  checkedAt: instant,
});

async function loadChildren(vault: Vault): Promise<Child[]> {
  const keys = (await vault.keys()).filter((key) => CHILD_KEY.test(key));
  const children = await Promise.all(keys.map((key) => vault.read(key, childShape(key))));
  return children
    .filter((child) => child !== null)
    .sort((a, b) => Date.parse(a.profile.createdAt) - Date.parse(b.profile.createdAt));
}

/** Each record that is missing or unreadable falls back alone. */
export async function loadSaved(vault: Vault): Promise<Saved> {
  const [children, settings, playTime, gateLock, entitlement, storedId] = await Promise.all([
    loadChildren(vault),
    vault.read(KEYS.settings, settingsShape),
    vault.read(KEYS.playTime, playTimeShape),
    vault.read(KEYS.gateLock, gateLockShape),
    vault.read(KEYS.entitlement, entitlementShape),
    vault.read(KEYS.anonymousId, text),
  ]);
  const anonymousId = storedId ?? randomUUID();
  if (storedId === null) vault.write(KEYS.anonymousId, anonymousId);
  return {
    children,
    settings: settings ?? DEFAULT_SETTINGS,
    playTime: playTime ?? defaultPlayTime(new Date()),
    gateLock: gateLock ?? UNLOCKED,
    entitlement,
    anonymousId,
  };
}

/** Writes the records that differ between two states. */
export function saveChanges(vault: Vault, next: Saved, previous: Saved): void {
  function writeIfChanged(key: string, data: unknown, before: unknown): void {
    if (data !== before && JSON.stringify(data) !== JSON.stringify(before)) vault.write(key, data);
  }

  const formerChildren = new Map(previous.children.map((child) => [child.profile.id, child]));
  for (const child of next.children) {
    writeIfChanged(childKey(child.profile.id), child, formerChildren.get(child.profile.id));
    formerChildren.delete(child.profile.id);
  }
  for (const deletedId of formerChildren.keys()) {
    // Keepsakes go first, so that stopping half-way leaves none without a profile.
    for (const toyId of TOY_IDS) vault.remove(keepsakeKey(deletedId, toyId));
    vault.remove(childKey(deletedId));
  }
  for (const name of Object.keys(KEYS) as (keyof typeof KEYS)[]) {
    writeIfChanged(KEYS[name], next[name], previous[name]);
  }
}
