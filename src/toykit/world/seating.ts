import { distance, least, offset, type Point } from '@/utils/geometry';

import type { InSlot } from './setting';
import type { Survey } from './Survey';
import type { Turn } from './Turn';

const WORD_AFTER_MS = 700;

/** The slots of `holder` that would take `guest`, whoever is in them. */
export function seatsFor(seen: Survey, guest: string, holder: string): InSlot[] {
  const { size } = seen.thing(guest);
  return (seen.thing(holder).slots ?? []).flatMap(({ takes, upTo = Infinity }, slot) =>
    holder !== guest && seen.is(guest, takes) && size <= upTo ? [{ holder, slot }] : [],
  );
}

export function sitterIn(seen: Survey, { holder, slot }: InSlot): string | undefined {
  return seen.guestsOf(holder).find((guest) => seen.seatOf(guest)?.slot === slot);
}

/** Takes it out of its slot, to stand near by. */
export function standUp(turn: Turn, guest: string): void {
  turn.walk(guest, offset(turn.pointOf(guest), 0, 40), { gait: 'leap' });
}

/** Puts it in the free slot nearest to `near`. If all are taken, somebody makes way. */
export function seat(turn: Turn, guest: string, holder: string, near?: Point): void {
  const seats = seatsFor(turn, guest, holder);
  const free = seats.filter((one) => (sitterIn(turn, one) ?? guest) === guest);
  const chosen = least(free.length > 0 ? free : seats, (one) =>
    near ? distance(turn.pointOfSlot(one), near) : one.slot,
  );
  if (!chosen) return;
  const sitter = sitterIn(turn, chosen);
  const ms = turn.send(guest, chosen, { gait: turn.thing(holder).art ? 'leap' : undefined });
  if (sitter && sitter !== guest) standUp(turn, sitter);
  turn.clearTheWay(guest);

  turn.after(ms, guest, (later) => {
    if (later.seatOf(guest)?.holder !== holder) return;
    const { sound = 'drop', word } = later.slotOf(guest) ?? {};
    later.effects.push({ tick: true });
    later.sound(sound);
    // Its own name, begun by the touch, is heard out first.
    if (word) later.after(WORD_AFTER_MS, 'seated', (then) => then.say(word));
    later.thing(holder).welcomed?.(later, guest);
  });
}

/** The next holder in the place with a free seat for it, going round them once. */
export function nextHolder(seen: Survey, guest: string): string | undefined {
  const holders = seen.here();
  const after = holders.indexOf(seen.seatOf(guest)?.holder ?? '');
  return holders
    .slice(after + 1)
    .find((holder) => seatsFor(seen, guest, holder).some((one) => !sitterIn(seen, one)));
}
