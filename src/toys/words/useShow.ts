import { useEffect, useRef, useState } from 'react';

import { wordsArt } from '@/assets/art/words';
import { things } from '@/toykit/pieces/things';
import { usePlay } from '@/toykit/stage/toy';
import { centreOf, offset, type Rect } from '@/utils/geometry';
import { Timers } from '@/utils/timers';
import { useLatest } from '@/utils/useLatest';

import { ACT_MS } from './acts';
import { roleOf } from './cast';

const BURSTS_ACROSS = [0, -0.22, 0.22];

export interface Show {
  /** Grows with each performance, and is 0 until the picture comes alive. */
  count: number;
  /** Asks for another performance, unless one is going on. */
  encore: () => void;
}

/** The sound and confetti of a picture that has come alive. */
export function useShow(word: string, alive: boolean, theatre: Rect): Show {
  const { voice, sparks } = usePlay();
  const place = useLatest(theatre);
  const performing = useRef(false);
  const [asked, setAsked] = useState(1);
  const count = alive ? asked : 0;

  useEffect(() => {
    if (count === 0) return;
    const { sound, confetti } = roleOf(word);
    const art = confetti ? things[confetti] : wordsArt.spark;
    const timers = new Timers();
    performing.current = true;
    voice.sound(sound);
    BURSTS_ACROSS.forEach((across, turn) =>
      timers.after(turn * 700, () => {
        const at = offset(centreOf(place.current), across * place.current.width, 0);
        sparks.burst(at, { art, size: 40, count: 5, spread: 96 });
      }),
    );
    timers.after(ACT_MS, () => (performing.current = false));
    return () => {
      timers.clear();
      voice.stopSound(sound);
    };
  }, [count, word, voice, sparks, place]);

  const encore = (): void => {
    if (!performing.current) setAsked(asked + 1);
  };
  return { count, encore };
}
