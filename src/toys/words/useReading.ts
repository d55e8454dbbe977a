import { useEffect, useState } from 'react';

import type { BuiltWord } from '@/i18n/spellings/spelling';
import { usePlay } from '@/toykit/stage/toy';
import { Timers } from '@/utils/timers';

import { SLIDE_MS } from './TileCreature';
import { ARRIVAL_MS, sayTile } from './TilePiece';

/** A number is the slot whose tile is sounding. */
export type Reading = 'building' | 'gathering' | number | 'joined' | 'alive';

/** Once the word is whole: its tiles sound in turn, slide together, and the word is spoken. */
export function useReading({ word, tiles }: BuiltWord, whole: boolean): Reading {
  const { voice } = usePlay();
  const [reading, setReading] = useState<Reading>('gathering');

  useEffect(() => {
    if (!whole) return;
    // Its own timers, because a touch elsewhere would cut a spoken script short.
    const timers = new Timers();
    const join = (): void => {
      setReading('joined');
      voice.sound('swish');
      timers.after(SLIDE_MS, () => timers.after(voice.say(word), () => setReading('alive')));
    };
    const sound = (slot: number): void => {
      const tile = tiles[slot];
      if (!tile) return join();
      setReading(slot);
      timers.after(sayTile(voice, tile), () => sound(slot + 1));
    };
    timers.after(ARRIVAL_MS.walking + 200, () => sound(0));
    return () => {
      timers.clear();
      setReading('gathering');
    };
  }, [whole, word, tiles, voice]);

  return whole ? reading : 'building';
}
