import { offset } from '@/utils/geometry';

import type { Turn } from './Turn';

/** Long enough to see the door answer. */
const OPENS_IN_MS = 380;

function carryThrough(turn: Turn, id: string, place: string): void {
  const wayBack = turn.here(place).find((door) => turn.thing(door).leadsTo === turn.world.place);
  const from = wayBack ? turn.pointOf(wayBack) : turn.stage.at(0.5, 0.7);
  turn.walk(id, offset(from, 0, 90), { place, from, gait: 'leap' });
}

/** Whether it can leave its place. A vehicle keeps to its lane. */
export function fitsThroughDoors(turn: Turn, id: string): boolean {
  return turn.is(id, 'moves') && !turn.thing(id).range && !turn.item(id).inFlight;
}

export function goThrough(turn: Turn, door: string, carried?: string): void {
  const { leadsTo } = turn.thing(door);
  if (!leadsTo) return;
  // Whatever travelled there earlier has long since arrived.
  for (const id of turn.here(leadsTo).filter((one) => turn.item(one).trip?.from))
    turn.change(id, { trip: undefined });
  if (carried && fitsThroughDoors(turn, carried)) carryThrough(turn, carried, leadsTo);
  turn.alter({ place: leadsTo, follower: undefined });
}

export function knock(turn: Turn, door: string): void {
  const { place, follower } = turn.world;
  turn.after(OPENS_IN_MS, 'door', (later) => {
    // A palm on the door must not take away what another hand is playing with.
    const busy = later.here().some((id) => later.item(id).held);
    if (later.world.place === place && !busy) goThrough(later, door, follower);
  });
}
