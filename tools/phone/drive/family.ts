// A family that has been through setup, and the way to its shelf and toys.
import type { ToyId } from '@/rules/catalogue';

import { type Family, recordsOf } from '../../../e2e/support/records';
import type { Cost } from '../host/meter';

import { pointOf, waitFor } from './eyes';
import { HOLD_MS, press } from './hands';
import { phone, wait } from './phone';

/** About as long as a child takes to choose a toy. */
const CHOOSING_MS = 1000;

export function storeFamily(family: Family = {}): void {
  for (const [key, text] of recordsOf(family)) phone.device.storage.set(key, text);
}

/** A stored record, by its name after `toyroom/`. */
export function stored<Data>(name: string): Data | undefined {
  const text = phone.device.storage.get(`toyroom/${name}`);
  return text ? (JSON.parse(text) as { data: Data }).data : undefined;
}

/** A cold start on whatever is stored. */
export function launch(): void {
  phone.startApp();
  waitFor('screen-');
  wait(CHOOSING_MS);
}

export function openShelf(family: Family = {}): void {
  storeFamily(family);
  launch();
}

/** Returns what it cost from the touch on the tile until the toy's first piece was committed. */
export function enterToy(toy: ToyId): Cost {
  const tile = pointOf(`toy-${toy}`);
  let lift = (): void => undefined;
  const cost = phone.costOf(() => {
    const finger = phone.down(tile);
    lift = () => phone.up(finger);
    waitFor('piece-');
  });
  lift();
  wait(3000);
  return cost;
}

/** From a cold start, as a child of four whose shelf holds only this toy. */
export function openToy(toy: ToyId, family: Family = {}): void {
  openShelf({ toys: [toy], ageMonths: 50, ...family });
  enterToy(toy);
}

export function leaveToy(): void {
  press('hold-home', HOLD_MS);
  wait(CHOOSING_MS);
}
