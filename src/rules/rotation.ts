import type { ToyId } from './catalogue';

export const SHELF_SIZE = 15;
const NEW_OPENING_AFTER_MS = 30 * 60_000;

export interface Rotation {
  lastShownIds: ToyId[];
  cursor: number;
}

/** The shelf straight after the selection changes: its first toys, with the cursor unmoved. */
export function firstShelf(selected: readonly ToyId[]): Rotation {
  return { lastShownIds: selected.slice(0, SHELF_SIZE), cursor: 0 };
}

/** The shelf for one opening of the app, and where the next one starts. */
export function nextShelf(selected: readonly ToyId[], cursor: number): Rotation {
  if (selected.length <= SHELF_SIZE) return firstShelf(selected);
  const start = cursor % selected.length;
  return {
    lastShownIds: [...selected, ...selected].slice(start, start + SHELF_SIZE),
    cursor: (start + SHELF_SIZE) % selected.length,
  };
}

export function isNewOpening(msInBackground: number): boolean {
  return msInBackground >= NEW_OPENING_AFTER_MS;
}
