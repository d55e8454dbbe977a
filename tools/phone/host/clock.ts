// Time passes only in `advance`, and chance is seeded, so every run is the same.
import { describe, errors, hermes } from './engine';
import { runAs } from './meter';

type Thread = (act: () => void) => void;
type Work = (timedOut: boolean) => unknown;
interface Task {
  id: number;
  at: number;
  /** Of two tasks due together, the lower rank runs first. */
  rank: number;
  act: () => void;
  thread: Thread;
}

const FRAME_MS = 1000 / 60;
const tasks = new Map<number, Task>();
let lastId = 0;

export const clock = {
  /** Milliseconds since the process began. */
  now: 0,
  /** The date at that beginning. */
  startedAt: Date.UTC(2027, 0, 15, 12),
};

/** One turn of the JavaScript thread, microtasks included. */
export function onJs(act: () => void): void {
  runAs('script', () => {
    try {
      act();
      hermes.drainJobs();
    } catch (error) {
      errors.push(describe(error));
      (ErrorUtils as unknown as { reportFatalError(error: unknown): void }).reportFatalError(error);
      hermes.drainJobs();
    }
  });
}

export function later(ms: number, act: () => void, how: Partial<Task> = {}): number {
  const { rank = 0, thread = onJs, id = ++lastId } = how;
  tasks.set(id, { id, at: clock.now + ms, rank, act, thread });
  return id;
}

export function nextFrame(act: (now: number) => void, thread?: Thread): number {
  const frame = Math.floor(clock.now / FRAME_MS + 1e-6) + 1;
  return later(frame * FRAME_MS - clock.now, () => act(clock.now), { thread });
}

export function forget(id: number): void {
  tasks.delete(id);
}

/** A native module answers in a later turn. */
export function reply<Answer>(answer?: () => Answer): Promise<Answer | undefined> {
  return new Promise((done) => later(0, () => done(answer?.())));
}

/** Lets `ms` pass, or stops as soon as `done` is true. */
export function advance(ms: number, done?: () => boolean): void {
  const end = clock.now + ms;
  while (!done?.()) {
    let next: Task | undefined;
    for (const task of tasks.values()) {
      if (!next || task.at < next.at || (task.at === next.at && task.rank < next.rank)) next = task;
    }
    if (!next || next.at > end) return void (clock.now = end);
    clock.now = Math.max(clock.now, next.at);
    tasks.delete(next.id);
    next.thread(next.act);
  }
}

function repeat(act: () => void, ms: number, id = ++lastId): number {
  const tick = (): void => {
    repeat(act, ms, id);
    act();
  };
  return later(Math.max(ms, 1), tick, { id });
}

function schedule(rank: number, work: Work, id = ++lastId): { id: number } {
  const step = (): void => {
    const rest = work(false);
    if (typeof rest === 'function') schedule(rank, rest as Work, id);
  };
  return { id: later(0, step, { rank, id }) };
}

function virtualDate(): unknown {
  const RealDate = Date;
  const now = (): number => Math.floor(clock.startedAt + clock.now);
  function VirtualDate(...parts: unknown[]): Date {
    return Reflect.construct(RealDate, parts.length > 0 ? parts : [now()]) as Date;
  }
  const { prototype, UTC, parse } = RealDate;
  return Object.assign(VirtualDate, { prototype, UTC, parse, now });
}

export function installClock(): void {
  let seed = 1;
  Math.random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  Object.assign(globalThis, {
    Date: virtualDate(),
    nativePerformanceNow: () => clock.now,
    setTimeout: (act: (...given: unknown[]) => void, ms: number, ...given: unknown[]) =>
      later(Math.max(ms || 0, 1), () => act(...given)),
    setInterval: (act: () => void, ms: number) => repeat(act, ms),
    requestAnimationFrame: (act: () => void) => nextFrame(act),
    clearTimeout: forget,
    clearInterval: forget,
    cancelAnimationFrame: forget,
    nativeRuntimeScheduler: {
      unstable_ImmediatePriority: 1,
      unstable_UserBlockingPriority: 2,
      unstable_NormalPriority: 3,
      unstable_LowPriority: 4,
      unstable_IdlePriority: 5,
      unstable_scheduleCallback: (rank: number, work: Work) => schedule(rank, work),
      unstable_cancelCallback: ({ id }: { id: number }) => forget(id),
      unstable_getCurrentPriorityLevel: () => 3,
      unstable_shouldYield: () => false,
      unstable_requestPaint: () => undefined,
      unstable_now: () => clock.now,
    },
  });
}
