import { fields, parseJson, type Shape, whole } from '@/rules/shape';

export const FORMAT = 1;
const READ_TRIES = 3;
const RETRY_MS = 3000;

/** The part of AsyncStorage that the app uses. */
export interface Disk {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface StorageHealth {
  /** A change is not on the device yet. It is kept in memory and retried. */
  saveFailed: boolean;
  /** Something stored could not be read in this run. It has been kept. */
  readFailed: boolean;
}

/** Versioned, checked records on a disk that may fail. No call throws. */
export interface Vault {
  keys(): Promise<readonly string[]>;
  read<T>(key: string, shape: Shape<T>): Promise<T | null>;
  write(key: string, data: unknown): void;
  remove(key: string): void;
  /** Tries every waiting change now. */
  flush(): Promise<void>;
}

const hasFormat = fields<{ format: number }>({ format: whole(1) });

async function retrying<T>(read: () => Promise<T>, tries = READ_TRIES): Promise<T> {
  try {
    return await read();
  } catch (error) {
    if (tries === 1) throw error;
    return retrying(read, tries - 1);
  }
}

export function openVault(disk: Disk, report: (health: Partial<StorageHealth>) => void): Vault {
  /** The newest unsaved text of each key, oldest change first; null removes the key. */
  const waiting = new Map<string, string | null>();
  /** Damaged texts, each to be copied before its key is touched. */
  const damaged = new Map<string, string>();
  /** Keys that may hold good data which this run cannot see. They are never written. */
  const sealed = new Set<string>();
  let lastFlush = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function setAside(key: string, stored: string): Promise<void> {
    for (let copy = 0; ; copy++) {
      const asideKey = `${key}.set-aside.${copy}`;
      const there = await disk.getItem(asideKey);
      if (there === null || there === stored) return disk.setItem(asideKey, stored);
    }
  }

  async function save(key: string, json: string | null): Promise<void> {
    if (sealed.has(key)) throw new Error(`${key} was not read, so it is not written.`);
    const stored = damaged.get(key);
    if (stored !== undefined) await setAside(key, stored);
    damaged.delete(key);
    await (json === null ? disk.removeItem(key) : disk.setItem(key, json));
  }

  async function saveWaiting(): Promise<void> {
    if (waiting.size === 0) return;
    let saveFailed = false;
    for (const [key, json] of [...waiting]) {
      try {
        await save(key, json);
        if (waiting.get(key) === json) waiting.delete(key);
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

  function queue(key: string, json: string | null): void {
    waiting.delete(key);
    waiting.set(key, json);
    void flush();
  }

  function seal(key: string): null {
    sealed.add(key);
    report({ readFailed: true });
    return null;
  }

  async function newest(key: string): Promise<string | null> {
    const unsaved = waiting.get(key);
    if (unsaved !== undefined) return unsaved;
    const stored = await retrying(() => disk.getItem(key));
    sealed.delete(key);
    return stored;
  }

  async function read<T>(key: string, shape: Shape<T>): Promise<T | null> {
    let stored: string | null;
    try {
      stored = await newest(key);
    } catch {
      return seal(key);
    }
    if (stored === null) return null;
    const record = parseJson(stored);
    if (hasFormat(record) && record.format > FORMAT) return seal(key);
    if (hasFormat(record) && 'data' in record && shape(record.data)) return record.data;
    damaged.set(key, stored);
    report({ readFailed: true });
    if (!waiting.has(key)) queue(key, null);
    return null;
  }

  return {
    read,
    flush,
    keys: () =>
      retrying(() => disk.getAllKeys()).catch(() => {
        report({ readFailed: true });
        return [];
      }),
    write: (key, data) => queue(key, JSON.stringify({ format: FORMAT, data })),
    remove(key) {
      // Deleting is deliberate, so it needs no sight of what was there.
      sealed.delete(key);
      queue(key, null);
    },
  };
}
