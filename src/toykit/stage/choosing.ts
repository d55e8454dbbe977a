import { createStore, type StoreApi } from 'zustand';

import type { Point } from '@/utils/geometry';

/** From this age a tap picks a piece, and a second tap says where it goes. */
export const CHOOSES_FROM_MONTHS = 36;

/** The piece that a tap has picked, and that waits to be placed. */
export interface Picked {
  placeAt(point: Point): void;
  putDown(): void;
}

export type Picking = StoreApi<Picked | null>;

export function createPicking(): Picking {
  return createStore<Picked | null>(() => null);
}
