import { fields, parseJson, type Shape, whole } from '@/rules/shape';

export const FORMAT = 1;
const READ_TRIES = 3;
const RETRY_MS = 3000;
/** Stored from the finding of damage until a grown-up has read of it. */
const DAMAGE_NOTICE_KEY = 'toyroom/damage-notice';

/** The part of AsyncStorage that the app uses. */
export interface Disk {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Why a record that may be good is out of sight. Such a record is never written over. */
export type ReadFault = 'unread' | 'newer';

export interface StorageHealth {
  /** A change is not on the device yet. It is kept in memory and retried. */
  saveFailed: boolean;
  readFaults: ReadFault[];
  /** A damaged record was set aside, and no grown-up has read of it yet. */
  damageFound: boolean;
}

export interface Reading<T> {
  data: T | null;
  fault?: ReadFault;
}

/** Versioned, checked records on a disk that may fail. No call throws. */
export interface Vault {
  keys(): Promise<Reading<readonly string[]>>;
  /** A damaged record is set aside, and replaced with what `mend` makes of it. */
  read<T>(key: string, shape: Shape<T>, mend?: (data: unknown) => T | null): Promise<Reading<T>>;
  write(key: string, data: unknown): void;
  /** Removes a record, its set-aside copies, and every key that begins with `prefix`. */
  erase(key: string, prefix: string): void;
  markDamageRead(): void;
  /** Tries every waiting change now. */
  flush(): Promise<void>;
}

/** A key's new text, null to remove it, or an erasure. */
type Change = string | null | { prefix: string };

const EVERY_KEY = '*';
const hasFormat = fields<{ format: number }>({ format: whole(1) });
const asidePrefix = (key: string): string => `${key}.set-aside.`;

async function retrying<T>(read: () => Promise<T>, tries = READ_TRIES): Promise<T> {
  try {
    return await read();
  } catch (error) {
    if (tries === 1) throw error;
    return retrying(read, tries - 1);
  }
}

export function openVault(disk: Disk, report: (health: Partial<StorageHealth>) => void): Vault {
  /** The newest unsaved change of each key, oldest first. */
  const waiting = new Map<string, Change>();
  /** Damaged texts, each to be copied before its key is touched. */
  const damaged = new Map<string, string>();
  const sealed = new Map<string, ReadFault>();
  let lastFlush = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function setAside(key: string, stored: string): Promise<void> {
    for (let copy = 0; ; copy++) {
      const asideKey = asidePrefix(key) + copy;
      const there = await disk.getItem(asideKey);
      if (there === null || there === stored) return disk.setItem(asideKey, stored);
    }
  }

  async function removeAll(key: string, prefix: string): Promise<void> {
    for (const other of await disk.getAllKeys())
      if (other.startsWith(prefix) || other.startsWith(asidePrefix(key)))
        await disk.removeItem(other);
    // Last, so that stopping half-way leaves nothing without its owner.
    await disk.removeItem(key);
  }

  async function save(key: string, change: Change): Promise<void> {
    if (change !== null && typeof change === 'object') return removeAll(key, change.prefix);
    const stored = damaged.get(key);
    if (stored !== undefined) await setAside(key, stored);
    damaged.delete(key);
    await (change === null ? disk.removeItem(key) : disk.setItem(key, change));
  }

  async function saveWaiting(): Promise<void> {
    if (waiting.size === 0) return;
    let saveFailed = false;
    for (const [key, change] of [...waiting]) {
      try {
        await save(key, change);
        if (waiting.get(key) === change) waiting.delete(key);
      } catch {
        saveFailed = true;
      }
    }
    clearTimeout(retry);
    if (saveFailed) retry = setTimeout(flush, RETRY_MS);
    report({ saveFailed });
  }

  function flush(): Promise<void> {
    lastFlush = lastFlush.then(saveWaiting);
    return lastFlush;
  }

  function queue(key: string, change: Change): void {
    waiting.delete(key);
    waiting.set(key, change);
    void flush();
  }

  function write(key: string, data: unknown): void {
    if (sealed.has(key)) return;
    queue(key, data === null ? null : JSON.stringify({ format: FORMAT, data }));
  }

  function reportFaults(): void {
    report({ readFaults: [...new Set(sealed.values())] });
  }

  function seal(key: string, fault: ReadFault): Reading<never> {
    if (sealed.get(key) !== fault) {
      sealed.set(key, fault);
      reportFaults();
    }
    return { data: null, fault };
  }

  function unseal(key: string): void {
    if (sealed.delete(key)) reportFaults();
  }

  /** A key's newest text, saved or not. Undefined if the disk will not say. */
  async function newest(key: string): Promise<string | null | undefined> {
    const unsaved = waiting.get(key);
    if (unsaved !== undefined) return typeof unsaved === 'string' ? unsaved : null;
    return retrying(() => disk.getItem(key)).catch(() => undefined);
  }

  return {
    write,
    flush,

    async read(key, shape, mend) {
      const stored = await newest(key);
      if (stored === undefined) return seal(key, 'unread');
      const record = stored === null ? null : parseJson(stored);
      if (hasFormat(record) && record.format > FORMAT) return seal(key, 'newer');
      unseal(key);
      if (stored === null) return { data: null };
      const data = hasFormat(record) && 'data' in record ? record.data : undefined;
      if (shape(data)) return { data };
      const mended = mend?.(data) ?? null;
      damaged.set(key, stored);
      report({ damageFound: true });
      write(DAMAGE_NOTICE_KEY, true);
      if (!waiting.has(key)) write(key, mended);
      return { data: mended };
    },

    async keys() {
      const keys = await retrying(() => disk.getAllKeys()).catch(() => null);
      if (!keys) return seal(EVERY_KEY, 'unread');
      unseal(EVERY_KEY);
      if (keys.includes(DAMAGE_NOTICE_KEY)) report({ damageFound: true });
      return { data: keys };
    },

    erase(key, prefix) {
      for (const known of [waiting, damaged, sealed])
        for (const other of [...known.keys()])
          if (other === key || other.startsWith(prefix)) known.delete(other);
      reportFaults();
      queue(key, { prefix });
    },

    markDamageRead() {
      report({ damageFound: false });
      write(DAMAGE_NOTICE_KEY, null);
    },
  };
}
