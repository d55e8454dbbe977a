import { startTransition } from 'react';

/** Runs `act` now, but renders what it changes between frames, so sound and movement never wait. */
export function afterFrame(act: () => void): void {
  const thrown: unknown[] = [];
  startTransition(() => {
    try {
      act();
    } catch (error) {
      thrown.push(error);
    }
  });
  // On a phone React would only log it, and the broken toy would stay open.
  if (thrown.length > 0) throw thrown[0];
}
