import { seat, seatsFor, sitterIn, standUp } from '@/toykit/world/seating';
import type { Turn } from '@/toykit/world/Turn';

export const DRIVE_MS = 1400;
/** How far from the bus's middle somebody can step on. */
const BESIDE = 110;

const waiting = (turn: Turn): string[] =>
  turn.here().filter((id) => turn.item(id).pose === 'waiting' && !turn.seatOf(id));

function driveTo(turn: Turn, id: string): void {
  turn.change('bus', { pose: 'driving' });
  turn.sound('engine');
  turn.walk('bus', turn.pointOf(id), { ms: DRIVE_MS });
}

/** A tapped person gets off, or else waits for the bus. However often they are tapped, it must come first. */
export function hail(turn: Turn, id: string): boolean {
  if (turn.placeOf(id) !== 'street') return false;
  if (turn.seatOf(id)) {
    standUp(turn, id);
    return true;
  }
  turn.change(id, { pose: 'waiting' });
  const { pose, held } = turn.item('bus');
  if (pose !== 'driving' && !held) driveTo(turn, id);
  return true;
}

/** Those who wait beside it get on, and it goes for the rest. With nobody waiting, its riders get off. */
export function pullUp(turn: Turn): void {
  turn.change('bus', { pose: undefined });
  if (turn.world.place !== 'street' || turn.item('bus').held) return;
  turn.sound('ding');
  const queue = waiting(turn);
  const riders = turn.guestsOf('bus').filter((id) => turn.seatOf(id)?.slot !== 0);
  if (queue.length === 0) return riders.forEach((id) => standUp(turn, id));

  const near = queue.filter((id) => Math.abs(turn.pointOf(id).x - turn.pointOf('bus').x) <= BESIDE);
  for (const id of near) {
    turn.change(id, { pose: undefined });
    const full = seatsFor(turn, id, 'bus').every((one) => sitterIn(turn, one));
    if (full && riders[0]) standUp(turn, riders.shift() ?? '');
    seat(turn, id, 'bus');
  }
  const [next] = waiting(turn);
  if (next) turn.after(DRIVE_MS / 2, 'bus lands', (later) => driveTo(later, next));
}

/** The bus has no journey left over from last time. */
export function park(turn: Turn): void {
  for (const id of Object.keys(turn.world.items))
    if (/waiting|driving/.test(turn.item(id).pose ?? '')) turn.change(id, { pose: undefined });
}
