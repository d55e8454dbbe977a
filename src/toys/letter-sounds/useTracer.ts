import { useEffect, useState } from 'react';

import { lettersArt } from '@/assets/art/letters';
import type { LetterCard } from '@/i18n/alphabets/alphabet';
import { usePlay } from '@/toykit/stage/toy';
import type { Point } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';
import { useLatest } from '@/utils/useLatest';

import { linesFor } from './speech';
import { glyphOf } from './strokes/glyph';
import { Tracer } from './Tracer';

const YAWN_MS = 380;
const LONGEST_OPEN_MOUTH_MS = 800;

export interface Performance {
  tracer: Tracer;
  /** Goes up each time the letter should dance. */
  dances: number;
  isSpeaking: boolean;
}

/** A card's tracer, with the sounds and stars that answer it. */
export function useTracer(card: LetterCard, middle: Point, onWake: () => void): Performance {
  const { voice, sparks } = usePlay();
  const timers = useTimers();
  const latest = useLatest({ middle, onWake });
  const [dances, setDances] = useState(0);
  const [isSpeaking, setSpeaking] = useState(false);

  const [tracer] = useState(() => {
    const speak = (): void => {
      const ms = voice.say(...linesFor(card));
      setDances((count) => count + 1);
      setSpeaking(card.sound !== undefined);
      timers.after(Math.min(ms, LONGEST_OPEN_MOUTH_MS), () => setSpeaking(false), 'mouth');
    };
    return new Tracer(glyphOf(card.text), {
      rubbed: () => voice.rub('rasp'),
      tickled: speak,
      woke: () => {
        voice.sound('sparkle');
        sparks.burst(latest.current.middle, {
          art: lettersArt.star,
          count: 9,
          size: 42,
          spread: 160,
        });
        timers.after(YAWN_MS, speak);
        timers.after(2 * YAWN_MS, () => latest.current.onWake());
      },
    });
  });
  useEffect(() => () => tracer.close(), [tracer]);

  return { tracer, dances, isSpeaking };
}
