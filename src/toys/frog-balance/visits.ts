import { fields, oneOf, setOf, text, whole } from '@/rules/shape';
import type { MemoryShape } from '@/toykit/memory/memory';

import { invitationOn } from './invitation';
import { isBalanced, loadOn, pondOf, SIDES, type Pond, type Rider, type Side } from './pond';
import { frogsAt, THINGS, thingsOn, type ThingName } from './weights';

const DAY_MS = 86_400_000;

/** The pond as one child left it. The pads and `known` list riders by id. */
export interface Visit extends Record<Side, string[]> {
  day: number;
  /** The most that this child has ever balanced. */
  best: number;
  things: ThingName[];
  known: string[];
}

const isVisit = fields<Visit>({
  day: whole(0),
  best: whole(0),
  things: setOf(oneOf(Object.keys(THINGS) as ThingName[])),
  known: setOf(text),
  left: setOf(text),
  right: setOf(text),
});

export const LAST_VISIT: MemoryShape<Visit | null> = {
  version: 1,
  read: (stored) => (isVisit(stored) ? stored : null),
};

/** Counts the days of the family's own calendar. */
export function dayOf(now: Date): number {
  return Date.UTC(now.getFullYear(), now.getMonth(), now.getDate()) / DAY_MS;
}

/** Empty at first, as it was left on the same day, and with an invitation on a new one. */
export function visitOn(day: number, ageMonths: number, last: Visit | null): Visit {
  if (last?.day === day) return last;
  const invitation = last ? invitationOn(day, ageMonths, last.best) : undefined;
  const things = thingsOn(day, ageMonths, invitation?.visitor);
  const empty: Visit = { day, best: last?.best ?? 0, things, known: [], left: [], right: [] };
  return { ...empty, [day % 3 === 0 ? 'right' : 'left']: invitation?.ids ?? [] };
}

export function pondAt(visit: Visit, ageMonths: number): Pond {
  return pondOf(frogsAt(ageMonths), visit.things).map((rider): Rider => {
    const known = rider.known || visit.known.includes(rider.id);
    const side = SIDES.find((pad) => visit[pad].includes(rider.id));
    if (!side) return { ...rider, known };
    return { ...rider, known, place: side, turn: visit[side].indexOf(rider.id) };
  });
}

/** Whoever is in the air or in a hand is kept where it would come down. */
export function leftAs(visit: Visit, pond: Pond): Visit {
  const inTurn = [...pond].sort((one, other) => one.turn - other.turn);
  const ids = (wanted: (rider: Rider) => boolean): string[] =>
    inTurn.filter(wanted).map(({ id }) => id);
  return {
    ...visit,
    best: Math.max(visit.best, isBalanced(pond) ? loadOn(pond, 'left') : 0),
    known: ids(({ kind, known }) => known && kind !== 'frog'),
    left: ids(({ place }) => place === 'left'),
    right: ids(({ place }) => place === 'right'),
  };
}
