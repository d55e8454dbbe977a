// The Hermes command line, made to look like the engine inside an app.
import { counts, lap } from './meter';

interface Hermes {
  drainJobs(): void;
  enqueueJob(job: () => void): void;
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, error: unknown) => void;
  }): void;
  /** The bytes that follow each bytecode file. */
  getEpilogues(): Uint8Array[];
}
type Factory = (...given: unknown[]) => unknown;

export const { HermesInternal: hermes, print } = globalThis as unknown as {
  HermesInternal: Hermes;
  print: (text: string) => void;
};

const ERROR_LEVEL = 3;
const ALWAYS_LOGGED = /^Running "main"|Expo AV has been deprecated/;

/** Whatever the app threw, left unhandled or logged as an error. */
export const errors: string[] = [];

export function describe(error: unknown): string {
  return String((error as Error | undefined)?.stack ?? error);
}

function supply(owner: object, name: string, value: unknown): void {
  Object.defineProperty(owner, name, { value, writable: true, configurable: true });
}

/** React Native's own Hermes has these, and 0.12 lacks them. */
function supplyNewerLibrary(): void {
  for (const owner of [Array.prototype, String.prototype]) {
    supply(owner, 'at', function (this: ArrayLike<unknown>, index: number) {
      return this[index < 0 ? this.length + index : index];
    });
  }
  supply(Promise, 'allSettled', (promises: Iterable<unknown>) =>
    Promise.all(
      Array.from(promises, (promise) =>
        Promise.resolve(promise).then(
          (value) => ({ status: 'fulfilled', value }),
          (reason: unknown) => ({ status: 'rejected', reason }),
        ),
      ),
    ),
  );
  supply(globalThis, 'Intl', {
    DateTimeFormat: function () {
      return { format: (date: Date) => new Date(date).toDateString() };
    },
  });
}

/** Metro's `__d` defines a module, whose factory runs when it is first required. */
function countModules(): void {
  let define: Factory | undefined;
  const defineCounted = (factory: Factory, id: number, needs: unknown): unknown =>
    define?.(
      (...given: unknown[]) => {
        counts.modules += 1;
        lap();
        return factory(...given);
      },
      id,
      needs,
    );
  Object.defineProperty(globalThis, '__d', {
    get: () => define && defineCounted,
    set: (real: Factory) => (define = real),
  });
}

export function installEngine(): void {
  supplyNewerLibrary();
  countModules();
  hermes.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => errors.push(`Unhandled rejection: ${describe(error)}`),
  });
  Object.assign(globalThis, {
    nativeLoggingHook: (text: string, level: number) => {
      if (level >= ERROR_LEVEL) errors.push(text);
      else if (!ALWAYS_LOGGED.test(text)) print(text);
    },
  });
}
