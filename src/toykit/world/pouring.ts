import { REACH } from '@/touch/fingers';
import { gapTo } from '@/utils/geometry';

import { consume } from './eating';
import type { Kind, Position } from './setting';
import type { Thing, Turn } from './Turn';

const MOST_HELPINGS = 24;
const BACK_AFTER_MS = 120;

/** It counts from the moment it sets off, so what is still in the air is never left out. */
function pourInto(turn: Turn, id: string, bowl: string): void {
  turn.change(bowl, { contents: [...(turn.item(bowl).contents ?? []), id].slice(-MOST_HELPINGS) });
  consume(turn, id, turn.pointOf(bowl), (later) => {
    later.sound('plop');
    later.react(bowl);
    later.after(BACK_AFTER_MS, id, (then) => then.reset(id));
  });
}

/** Food that never runs out. Tapped, or let go near `bowl`, a helping joins the bowl's contents. */
export function ingredient(food: Kind, home: Position, bowl = 'bowl'): Thing {
  return {
    ...food,
    home,
    tapped: (turn, id) => pourInto(turn, id, bowl),
    dropped: (turn, id, point) => {
      const gap = (other: string): number => gapTo(turn.boxOf(other), point);
      if (gap(bowl) > 0 && turn.here().some((other) => turn.is(other, 'eats') && gap(other) === 0))
        return false;
      if (gap(bowl) <= REACH) pourInto(turn, id, bowl);
      return true;
    },
  };
}
