import { useEffect, useState } from 'react';

import { afterFrame } from './afterFrame';

/** Timers that end together. Rules run on these, never on the end of an animation. */
export class Timers {
  private readonly waiting = new Map<unknown, ReturnType<typeof setTimeout>>();

  /** A timer with a `key` replaces the one waiting under that key. */
  after(ms: number, act: () => void, key: unknown = Symbol()): void {
    this.cancel(key);
    const timer = setTimeout(() => {
      this.waiting.delete(key);
      afterFrame(act);
    }, ms);
    this.waiting.set(key, timer);
  }

  cancel(key: unknown): void {
    clearTimeout(this.waiting.get(key));
    this.waiting.delete(key);
  }

  clear(): void {
    this.waiting.forEach((timer) => clearTimeout(timer));
    this.waiting.clear();
  }
}

/** Timers that stop when the component goes. */
export function useTimers(): Timers {
  const [timers] = useState(() => new Timers());
  useEffect(() => () => timers.clear(), [timers]);
  return timers;
}
