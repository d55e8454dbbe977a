import { randomUUID } from 'expo-crypto';

import type { Child } from '@/rules/child';
import { type Entitlement, entitlementShape } from '@/rules/entitlement';
import { GATE_LOCK_SECONDS, type GateLock, UNLOCKED } from '@/rules/gate';
import { isLanguage } from '@/rules/language';
import { cautiousPlayTime, defaultPlayTime, LIMIT_MINUTES, type PlayTime } from '@/rules/playTime';
import { DEFAULT_SETTINGS, type Settings } from '@/rules/settings';
import {
  differs,
  fields,
  fieldsThatFit,
  flag,
  instant,
  oneOf,
  optional,
  orNull,
  type Shape,
  type Shapes,
  text,
  whole,
} from '@/rules/shape';

import { readChildren, saveChildren } from './childRecords';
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

export type SavedPart = keyof Saved;
type RecordName = Exclude<SavedPart, 'children'>;

interface RecordKind<T> {
  key: string;
  shape: Shape<T>;
  /** The value when nothing is stored. */
  fresh(): T;
  /** The value in place of damaged data, or of a record that is out of sight. */
  mend?(data: unknown): T;
}

const SETTINGS_FIELDS: Shapes<Settings> = {
  playLanguage: orNull(isLanguage),
  narrationVolume: whole(0, 100),
  effectsVolume: whole(0, 100),
  musicOn: flag,
  activeProfileId: orNull(text),
  setupDone: flag,
  quiet: optional(flag),
  holdTipDue: optional(flag),
};

const timeLimitMinutes = whole(LIMIT_MINUTES.min, LIMIT_MINUTES.max);

const RECORDS: { [Name in RecordName]: RecordKind<Saved[Name]> } = {
  settings: {
    key: 'toyroom/settings',
    shape: fields(SETTINGS_FIELDS),
    fresh: () => DEFAULT_SETTINGS,
    mend: (data) => ({ ...DEFAULT_SETTINGS, ...fieldsThatFit(SETTINGS_FIELDS, data) }),
  },
  playTime: {
    key: 'toyroom/play-time',
    shape: fields<PlayTime>({
      timeLimitOn: flag,
      timeLimitMinutes,
      session: fields({
        startedAt: instant,
        elapsedPlaySeconds: whole(0),
        state: oneOf(['playing', 'resting']),
      }),
      guessed: optional(flag),
    }),
    fresh: () => defaultPlayTime(new Date()),
    mend: (data) => ({
      ...cautiousPlayTime(new Date()),
      ...fieldsThatFit({ timeLimitMinutes }, data),
    }),
  },
  gateLock: {
    key: 'toyroom/gate-lock',
    shape: fields<GateLock>({
      failedCount: whole(0),
      lockedUntil: orNull(instant),
      servedSeconds: optional(whole(0, GATE_LOCK_SECONDS - 1)),
      lastFailedAt: optional(instant),
    }),
    fresh: () => UNLOCKED,
  },
  entitlement: { key: 'toyroom/entitlement', shape: entitlementShape, fresh: () => null },
  anonymousId: { key: 'toyroom/anonymous-id', shape: text, fresh: () => randomUUID() },
};

const RECORD_NAMES = Object.keys(RECORDS) as RecordName[];

export const SAVED_PARTS: SavedPart[] = ['children', ...RECORD_NAMES];

async function readRecord(
  vault: Vault,
  name: RecordName,
): Promise<{ value: unknown; unread: boolean }> {
  const { key, shape, fresh, mend }: RecordKind<unknown> = RECORDS[name];
  const { data, fault } = await vault.read(key, shape, mend);
  const value = data ?? (fault && mend ? mend(undefined) : fresh());
  // The other defaults come out the same at every start.
  if (name === 'anonymousId' && data === null) vault.write(key, value);
  return { value, unread: fault === 'unread' };
}

/** Each part falls back alone. `unread` names those that are worth reading again. */
export async function readSaved(
  vault: Vault,
  parts: SavedPart[],
  heldChildren: Child[] = [],
): Promise<{ found: Partial<Saved>; unread: SavedPart[] }> {
  const readings = await Promise.all(
    parts.map((part) =>
      part === 'children' ? readChildren(vault, heldChildren) : readRecord(vault, part),
    ),
  );
  return {
    found: Object.fromEntries(parts.map((part, index) => [part, readings[index]!.value])),
    unread: parts.filter((_, index) => readings[index]!.unread),
  };
}

/** Writes the records that differ between two states. */
export function saveChanges(vault: Vault, next: Saved, previous: Partial<Saved>): void {
  if (previous.children && next.children !== previous.children)
    saveChildren(vault, next.children, previous.children);
  for (const name of RECORD_NAMES)
    if (name in previous && differs(next[name], previous[name]))
      vault.write(RECORDS[name].key, next[name]);
}
