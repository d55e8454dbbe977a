import { fields, parseJson, whole } from '@/rules/shape';

const SAVE_AFTER_MS = 1000;

/** Text that the app stores for one child and toy. */
export interface Keepsake {
  load: () => Promise<string | null>;
  save: (text: string) => void;
}

/** What a toy remembers for each child. */
export interface MemoryShape<Value> {
  /** From 1. Raise it when `read` must tell an older value from today's. */
  version: number;
  forEachLanguage?: boolean;
  /** Keeps what it knows of `stored` and skips the rest. On a first visit `stored` is undefined. */
  read: (stored: unknown, version: number) => Value;
}

const hasVersion = fields<{ version: number; value: unknown }>({
  version: whole(1),
  value: (_value): _value is unknown => true,
});

/** One toy's value for one child. It is saved shortly after a change. */
export class Memory<Value> {
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private current: Value,
    private readonly write: (value: Value) => void,
  ) {}

  get value(): Value {
    return this.current;
  }

  keep(value: Value): void {
    if (value === this.current) return;
    this.current = value;
    this.timer ??= setTimeout(() => this.saveNow(), SAVE_AFTER_MS);
  }

  saveNow(): void {
    if (this.timer === undefined) return;
    clearTimeout(this.timer);
    this.timer = undefined;
    this.write(this.current);
  }
}

export async function openMemory<Value>(
  { version, read }: MemoryShape<Value>,
  keepsake: Keepsake,
): Promise<Memory<Value>> {
  const stored = parseJson((await keepsake.load()) ?? '');
  // What Crayons kept before memories had versions is version 0.
  const record = hasVersion(stored) ? stored : { version: 0, value: stored };
  // A later release's record is left as it is.
  if (record.version > version) return new Memory(read(undefined, version), () => undefined);
  return new Memory(read(record.value, record.version), (value) =>
    keepsake.save(JSON.stringify({ version, value })),
  );
}
