import { useEffect, useRef, useState } from 'react';

import { lettersArt } from '@/assets/art/letters';
import type { Line } from '@/toykit/speech/voice';
import { usePlay } from '@/toykit/stage/toy';
import { centreOf, type Rect } from '@/utils/geometry';
import { lightTick } from '@/utils/haptics';
import { useTimers } from '@/utils/timers';

import { isSorted, put, type Round } from './sorting';
import { beginning, cardLines, firstSoundOf, pictureLines, wordOf } from './speech';

const SETTLING_MS = 350;
/** The last picture's own word is heard out first. */
const ROLL_CALL_AFTER_MS = 1900;
const STARS = { art: lettersArt.star, count: 4, size: 30, spread: 90 };

export interface Sorting {
  round: Round;
  /** For a picture that is visiting, the basket that is not its own. */
  visits: Partial<Record<number, number>>;
  /** A count for each of `basket-<n>` and `find-<n>`, which goes up when it should move. */
  cues: Partial<Record<string, number>>;
  say: (lines: Line[]) => void;
  /** A picture that has only just spoken goes in without speaking again. */
  place: (find: number, basket: number, hasSpoken?: boolean) => void;
}

/** One round of the baskets, with what it says. */
export function useSorting(dealt: Round, boxes: Rect[], onChange: (round: Round) => void): Sorting {
  const { voice, sparks } = usePlay();
  const timers = useTimers();
  const [round, setRound] = useState(dealt);
  // Two hands may let go between renders.
  const latest = useRef(dealt);
  const [visits, setVisits] = useState<Sorting['visits']>({});
  const [cues, setCues] = useState<Sorting['cues']>({});

  const [{ cue, basketLines }] = useState(() => {
    const cueFor = (name: string) => (): void =>
      setCues((before) => ({ ...before, [name]: (before[name] ?? 0) + 1 }));
    const linesFor = (basket: number): Line[] => {
      const card = dealt.baskets[basket];
      return card
        ? beginning(cardLines({ card, written: card.text }), cueFor(`basket-${basket}`))
        : [];
    };
    return { cue: cueFor, basketLines: linesFor };
  });

  useEffect(() => {
    voice.say({ ms: SETTLING_MS }, ...dealt.baskets.flatMap((_, basket) => basketLines(basket)));
  }, [voice, dealt, basketLines]);

  const say = (lines: Line[]): number => {
    timers.cancel('roll call');
    return voice.say(...lines);
  };

  const callTheRoll = (): void => {
    voice.sound('sparkle');
    boxes.forEach((box) => sparks.burst(centreOf(box), STARS));
    const { baskets, finds } = dealt;
    const inside = (basket: number): Line[] =>
      finds.flatMap((find, index) =>
        find.basket === basket ? beginning([wordOf(find.said)], cue(`find-${index}`)) : [],
      );
    say([{ ms: SETTLING_MS }, ...baskets.flatMap((_, at) => [...basketLines(at), ...inside(at)])]);
  };

  const place = (index: number, basket: number, hasSpoken = false): void => {
    const find = dealt.finds[index];
    if (!find) return;
    const visit = (host?: number): void => setVisits((before) => ({ ...before, [index]: host }));
    const next = put(latest.current, index, basket);
    if (!next.sorted.includes(index)) {
      const own = beginning([firstSoundOf(find.said)], cue(`find-${index}`));
      visit(basket);
      timers.after(say([...own, ...basketLines(basket)]) + SETTLING_MS, () => visit(), index);
      return;
    }
    latest.current = next;
    setRound(next);
    onChange(next);
    voice.sound('plop');
    lightTick();
    cue(`basket-${basket}`)();
    if (!hasSpoken) say(pictureLines(find.said));
    if (isSorted(next)) timers.after(ROLL_CALL_AFTER_MS, callTheRoll, 'roll call');
  };

  return { round, visits, cues, say, place };
}
