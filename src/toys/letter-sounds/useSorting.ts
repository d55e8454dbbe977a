import { useEffect, useMemo, useState } from 'react';

import { lettersArt } from '@/assets/art/letters';
import type { Line } from '@/toykit/speech/voice';
import { usePlay } from '@/toykit/stage/toy';
import { centreOf, type Rect } from '@/utils/geometry';
import { lightTick } from '@/utils/haptics';
import { useTimers } from '@/utils/timers';
import { useLatest } from '@/utils/useLatest';

import { isSorted, put, type Round } from './sorting';
import { beginning, cardLines, firstSoundOf, pictureLines, wordOf } from './speech';

const SETTLING_MS = 350;
/** The last picture's own word is heard out first. */
const ROLL_CALL_AFTER_MS = 1900;
const STARS = { art: lettersArt.star, count: 4, size: 30, spread: 90 };

export interface SortingActs {
  say: (lines: Line[]) => void;
  /** A picture that has only just spoken goes in without speaking again. */
  place: (find: number, basket: number, hasSpoken?: boolean) => void;
}

export interface Sorting {
  round: Round;
  /** For a picture that is visiting, the basket that is not its own. */
  visits: Partial<Record<number, number>>;
  /** A count for each of `basket-<n>` and `find-<n>`, which goes up when it should move. */
  cues: Partial<Record<string, number>>;
  acts: SortingActs;
}

/** One round of the baskets, with what it says. */
export function useSorting(dealt: Round, boxes: Rect[], onChange: (round: Round) => void): Sorting {
  const { voice, sparks } = usePlay();
  const timers = useTimers();
  const latest = useLatest({ boxes, onChange });
  const [round, setRound] = useState(dealt);
  const [visits, setVisits] = useState<Sorting['visits']>({});
  const [cues, setCues] = useState<Sorting['cues']>({});

  const { acts, introduce } = useMemo(() => {
    const { baskets, finds } = dealt;
    // Two hands may let go between renders.
    let now = dealt;
    const cue = (name: string) => (): void =>
      setCues((before) => ({ ...before, [name]: (before[name] ?? 0) + 1 }));
    const say = (lines: Line[]): number => {
      timers.cancel('roll call');
      return voice.say(...lines);
    };
    const basketLines = (basket: number): Line[] => {
      const card = baskets[basket];
      return card
        ? beginning(cardLines({ card, written: card.text }), cue(`basket-${basket}`))
        : [];
    };
    const sayEachBasket = (andThen: (basket: number) => Line[]): number =>
      say([
        { ms: SETTLING_MS },
        ...baskets.flatMap((_, at) => [...basketLines(at), ...andThen(at)]),
      ]);

    const callTheRoll = (): void => {
      voice.sound('sparkle');
      latest.current.boxes.forEach((box) => sparks.burst(centreOf(box), STARS));
      sayEachBasket((basket) =>
        finds.flatMap((find, index) =>
          find.basket === basket ? beginning([wordOf(find.said)], cue(`find-${index}`)) : [],
        ),
      );
    };

    const place: SortingActs['place'] = (index, basket, hasSpoken) => {
      const find = finds[index];
      if (!find) return;
      now = put(now, index, basket);
      if (!now.sorted.includes(index)) {
        const visit = (host?: number): void =>
          setVisits((before) => ({ ...before, [index]: host }));
        visit(basket);
        const ms = say([firstSoundOf(find.said), ...basketLines(basket)]);
        timers.after(ms + SETTLING_MS, () => visit(), index);
        return;
      }
      setRound(now);
      latest.current.onChange(now);
      voice.sound('plop');
      lightTick();
      // The basket gives as the picture lands in it.
      timers.after(SETTLING_MS, cue(`basket-${basket}`));
      if (!hasSpoken) say(pictureLines(find.said));
      if (isSorted(now)) timers.after(ROLL_CALL_AFTER_MS, callTheRoll, 'roll call');
    };
    return { acts: { say, place }, introduce: (): void => void sayEachBasket(() => []) };
  }, [dealt, latest, sparks, timers, voice]);
  useEffect(introduce, [introduce]);
  useEffect(() => {
    const sounds = dealt.finds.map(({ said }) => said.sound);
    timers.after(SETTLING_MS, () => voice.warm(sounds));
  }, [dealt, timers, voice]);

  return { round, visits, cues, acts };
}
