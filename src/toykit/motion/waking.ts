import type { SpriteMotion } from './SpriteMotion';

const FIRST_AFTER_MS = 300;
const EVERY_MS = 50;

const waiting = new Set<SpriteMotion>();
let timer: ReturnType<typeof setTimeout> | undefined;

function wakeNext(): void {
  const [motion] = waiting;
  timer = motion && setTimeout(wakeNext, EVERY_MS);
  if (!motion) return;
  waiting.delete(motion);
  motion.wake();
}

/** Readies pieces one at a time once the toy shows, so neither its opening nor a touch pays for all. */
export function wakeSoon(motion: SpriteMotion): () => void {
  waiting.add(motion);
  timer ??= setTimeout(wakeNext, FIRST_AFTER_MS);
  return () => void waiting.delete(motion);
}
