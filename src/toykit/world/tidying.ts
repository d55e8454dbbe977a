import { effectsArt } from '@/assets/art/effects';

import type { Thing, Turn } from './Turn';
import type { Item, Items } from './world';

const SWEEP_MS = 250;
const WALK_MS = 900;

function walking(turn: Turn, items: Items): Items {
  const trip = { gait: 'leap', ms: WALK_MS } as const;
  const ids = Object.keys({ ...turn.world.items, ...items });
  const itemOf = (id: string): Item => {
    const now = turn.item(id);
    return now.passing || now.held ? now : { ...(!items[id]?.passing && items[id]), trip };
  };
  return Object.fromEntries(ids.map((id) => [id, itemOf(id)]));
}

/** Walks everything home. The next touch walks it all back, so a slip undoes no story. */
function tidy(turn: Turn): void {
  const { items, untidied } = turn.world;
  turn.alter({ items: walking(turn, untidied ?? {}), untidied: untidied ? undefined : items });
}

/** Put one in a scene whose things can end up out of sight. */
export const BROOM: Thing = {
  word: 'tidy_up',
  art: effectsArt.broom,
  sound: 'swish',
  size: 64,
  layer: 'air',
  everywhere: true,
  reaction: 'wiggle',
  home: (stage) => ({ x: stage.width - 42, y: 42 }),
  touched: (turn) => turn.after(SWEEP_MS, 'tidy', tidy),
};
