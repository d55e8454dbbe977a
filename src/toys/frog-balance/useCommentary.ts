import { useEffect, useRef, useState } from 'react';

import type { Line } from '@/toykit/speech/voice';
import { usePlay } from '@/toykit/stage/toy';
import { useTimers } from '@/utils/timers';

import { isBalanced, loadOn, shownTotal, SIDES, sittingOn, type Pond, type Side } from './pond';

const SONG_MS = 1500;
const SPOT_LIT_MS = 1100;

export interface Commentary {
  singing: boolean;
  /** The spot being counted. */
  counted: { id: string; spot: number } | null;
  count: (side: Side) => void;
}

/** What the voice says about the balance, and what shows in step with it. */
export function useCommentary(pond: Pond): Commentary {
  const { voice } = usePlay();
  const timers = useTimers();
  const [singing, setSinging] = useState(false);
  const [counted, setCounted] = useState<Commentary['counted']>(null);
  const before = useRef(pond);

  useEffect(() => {
    const changed = SIDES.find((side) => loadOn(pond, side) !== loadOn(before.current, side));
    before.current = pond;
    if (!changed) return;
    const total = shownTotal(pond, changed);
    const balanced = isBalanced(pond);
    setSinging(balanced);
    if (total !== null) voice.say(`number_${total}`, ...(balanced ? ['the_same'] : []));
    if (!balanced) return;
    voice.sound('frog_chord');
    timers.after(SONG_MS, () => setSinging(false), 'song');
  }, [pond, voice, timers]);

  const count = (side: Side): void => {
    const sitting = sittingOn(pond, side);
    const spots = sitting
      .filter(({ weightShows }) => weightShows)
      .flatMap(({ id, weight }) => Array.from({ length: weight }, (_, spot) => ({ id, spot })));
    const numbers = spots.map((spot, index): Line => ({
      word: `number_${index + 1}`,
      onStart: () => {
        setCounted(spot);
        timers.after(SPOT_LIT_MS, () => setCounted(null), 'spot');
      },
    }));
    const mystery = sitting.filter(({ weightShows }) => !weightShows).map(({ species }) => species);
    voice.say(...(sitting.length > 0 ? [...numbers, ...mystery] : ['number_0']));
  };

  return { singing, counted, count };
}
