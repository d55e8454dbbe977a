import type { Tile } from '@/i18n/spellings/spelling';

import { pick } from './choosing';

/** Where one tile is in the building of a word. */
export interface Seat {
  /** The slot it is in, or would walk to. Identical tiles trade these. */
  slot: number;
  /** Its place among the loose tiles. */
  looseAt: number;
  /** How it got into its slot. Absent while it is loose. */
  came?: 'walking' | 'carried';
}

/** Lays the tiles loose, in an order that does not already spell the word. */
export function scatter(tiles: readonly Tile[], chance: number): Seat[] {
  const count = tiles.length;
  const turned = tiles.map((_, shift) => tiles.map((_tile, index) => (index + shift) % count));
  const orders = [...turned, ...turned.map((order) => [...order].reverse())];
  const jumbled = orders.filter((order) =>
    order.some((place, index) => tiles[place]?.text !== tiles[index]?.text),
  );
  // A word such as もも reads the same in any order.
  const order = pick(jumbled.length > 0 ? jumbled : orders, chance);
  return order.map((looseAt, slot) => ({ slot, looseAt }));
}

/** The empty slots that a loose tile fits. */
export function openSlots(tiles: readonly Tile[], seats: readonly Seat[], tile: number): number[] {
  return seats
    .filter((seat, other) => !seat.came && tiles[other]?.text === tiles[tile]?.text)
    .map(({ slot }) => slot);
}

export function walkHome(seats: readonly Seat[], tile: number): readonly Seat[] {
  return seats.map((seat, index) =>
    index === tile && !seat.came ? { ...seat, came: 'walking' } : seat,
  );
}

/** Changes nothing unless the tile is loose and fits the slot. */
export function carryTo(
  tiles: readonly Tile[],
  seats: readonly Seat[],
  tile: number,
  slot: number,
): readonly Seat[] {
  const carried = seats[tile];
  if (!carried || carried.came || !openSlots(tiles, seats, tile).includes(slot)) return seats;
  return seats.map((seat, index) => {
    if (index === tile) return { ...seat, slot, came: 'carried' };
    return seat.slot === slot ? { ...seat, slot: carried.slot } : seat;
  });
}

export function isWhole(seats: readonly Seat[]): boolean {
  return seats.every(({ came }) => came);
}
