import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { lightTick } from '@/utils/haptics';
import { useLatest } from '@/utils/useLatest';

/** How long the ring takes to fill after a short tap. */
export const HINT_MS = 700;
const HINT_STAYS_MS = HINT_MS + 200;
const SHORT_TAP_MS = 600;

export type HoldPhase = 'resting' | 'holding' | 'hinting';

/** The timing of one hold button. */
export class Hold {
  /** Set while it is held. Each hold has an object of its own. */
  current?: { since: number };
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly show: (phase: HoldPhase) => void,
    private readonly latest: { readonly current: { ms: number; onHeld: () => void } },
  ) {}

  begin(): void {
    this.enter('holding');
    this.timer = setTimeout(() => {
      this.cancel();
      lightTick();
      this.latest.current.onHeld();
    }, this.latest.current.ms);
  }

  /** The finger lifted too soon. After a short tap, the ring shows what holding does. */
  letGo(): void {
    if (performance.now() - (this.current?.since ?? 0) > SHORT_TAP_MS) return this.cancel();
    this.enter('hinting');
    this.timer = setTimeout(() => this.cancel(), HINT_STAYS_MS);
  }

  cancel(): void {
    this.enter('resting');
  }

  private enter(phase: HoldPhase): void {
    clearTimeout(this.timer);
    this.current = phase === 'holding' ? { since: performance.now() } : undefined;
    this.show(phase);
  }
}

/** A hold that is cancelled when the app is left or the button goes. */
export function useHold(settings: { ms: number; onHeld: () => void }): [Hold, HoldPhase] {
  const latest = useLatest(settings);
  const [phase, setPhase] = useState<HoldPhase>('resting');
  const [hold] = useState(() => new Hold(setPhase, latest));

  useEffect(() => {
    const listener = AppState.addEventListener('change', () => hold.cancel());
    return () => {
      listener.remove();
      hold.cancel();
    };
  }, [hold]);
  return [hold, phase];
}
