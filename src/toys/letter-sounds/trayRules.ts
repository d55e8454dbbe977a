import { clamp } from '@/utils/geometry';

/** From one card's middle to the next, in stage units. */
export const PITCH = 72;
export const ARROW_WIDTH = 64;
const COAST_MS = 160;

/** How many cards fit whole between the arrows. */
export function cardsInView(width: number): number {
  return Math.floor((width - 2 * ARROW_WIDTH - 12) / PITCH);
}

/** The tray is a loop, so neither arrow is ever a dead end. Slots run on without end. */
export function cardAt(slot: number, count: number): number {
  return ((slot % count) + count) % count;
}

/** The slot that a tray let go at `position` stops on. `speed` is in slots a millisecond. */
export function restingSlot(position: number, speed: number, inView: number): number {
  return Math.round(position + clamp(speed * COAST_MS, -inView, inView));
}
