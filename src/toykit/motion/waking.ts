import type { SpriteMotion } from './SpriteMotion';

const FIRST_AFTER_MS = 300;
const EVERY_MS = 100;
/** They share their two commits, which are most of the cost. More would keep a touch waiting. */
const AT_A_TIME = 2;

const waiting = new Set<SpriteMotion>();
let timer: ReturnType<typeof setTimeout> | undefined;

function wakeNext(): void {
  const next = [...waiting].slice(0, AT_A_TIME);
  timer = next.length > 0 ? setTimeout(wakeNext, EVERY_MS) : undefined;
  for (const motion of next) {
    waiting.delete(motion);
    motion.wake();
  }
}

/** Readies pieces a few at a time once the toy shows, so neither its opening nor a touch pays for all. */
export function wakeSoon(motion: SpriteMotion): () => void {
  if (!motion.startsMoving) waiting.add(motion);
  timer ??= setTimeout(wakeNext, FIRST_AFTER_MS);
  return () => void waiting.delete(motion);
}
