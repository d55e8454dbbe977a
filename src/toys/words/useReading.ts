import { useEffect, useState } from 'react';

import { usePlay } from '@/toykit/stage/toy';
import { Timers } from '@/utils/timers';
import { useLatest } from '@/utils/useLatest';

import { ACT_MS } from './acts';
import { voiced, withoutStrays, type Table } from './building';
import type { Session } from './session';
import { arrivalMs, sayTile, SLIDE_MS } from './TilePiece';
import type { Moves } from './useSession';

const BREATH_MS = 350;

/** A number is the slot whose tile is sounding. */
export type Reading =
  'building' | 'gathering' | number | 'comparing' | 'joined' | 'performing' | 'alive';

/**
 * Full slots are sounded out in reading order, whatever stands in them. A word then slides together
 * and its picture performs. Anything else is answered by the picture's word, and the strays go back.
 */
export function useReading(session: Session, { arrange }: Moves, onStrays: () => void): Reading {
  const { voice, ageMonths } = usePlay();
  const latest = useLatest({ ...session, onStrays });
  const { slots } = session.table;
  const [step, setStep] = useState<{ of: Table['slots']; reading: Reading }>();

  useEffect(() => {
    if (slots.includes(null)) return;
    const { table, spelt, words } = latest.current;
    const tiles = voiced(table, spelt ?? table.word);
    // Its own timers, because a touch elsewhere would cut a spoken script short.
    const timers = new Timers();
    const show = (reading: Reading): void => setStep({ of: slots, reading });
    const unlessMoved = (change: (now: Table) => Table): void =>
      arrange((now) => (now.slots === slots ? change(now) : now));

    const perform = (): void => {
      show('performing');
      timers.after(ACT_MS, () => show('alive'));
    };
    const sendStraysBack = (): void => {
      voice.sound('swish');
      unlessMoved((now) => withoutStrays(now, words));
      latest.current.onStrays();
    };
    const finish = (): void => {
      if (!spelt) {
        show('comparing');
        timers.after(voice.say({ ms: 2 * BREATH_MS }, table.word.word), sendStraysBack);
        return;
      }
      show('joined');
      voice.sound('swish');
      if (spelt !== table.word) unlessMoved((now) => ({ ...now, word: spelt }));
      timers.after(SLIDE_MS, () => timers.after(voice.say(spelt.word), perform));
    };
    const sound = (slot: number): void => {
      const tile = tiles[slots[slot] ?? -1];
      if (!tile) return finish();
      show(slot);
      timers.after(sayTile(voice, tile), () => sound(slot + 1));
    };
    timers.after(arrivalMs(ageMonths) + BREATH_MS, () => sound(0));
    return () => timers.clear();
  }, [slots, latest, arrange, voice, ageMonths]);

  if (slots.includes(null)) return 'building';
  return step?.of === slots ? step.reading : 'gathering';
}

export function isAlive(reading: Reading): boolean {
  return reading === 'performing' || reading === 'alive';
}

/** Meanwhile a touch does not talk over the reading. */
export function isBeingRead(reading: Reading): boolean {
  return reading !== 'building' && !isAlive(reading);
}
