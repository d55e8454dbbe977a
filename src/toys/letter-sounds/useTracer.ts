import { useEffect, useMemo, useState } from 'react';

import { lettersArt } from '@/assets/art/letters';
import { useMemory, usePlay } from '@/toykit/stage/toy';
import type { Point } from '@/utils/geometry';
import { lightTick } from '@/utils/haptics';
import { useTimers } from '@/utils/timers';
import { useLatest } from '@/utils/useLatest';

import type { Laid } from './cards';
import { FOLLOWS_FROM_MONTHS } from './following';
import type { Intent } from './Intent';
import { afterColouring, afterWaking, LETTER_MEMORY } from './memory';
import { RIDE_MS } from './RidingPicture';
import { slideOf } from './route';
import { shapeOf, type LetterShape } from './shapes';
import { beginning, cardLines, pictureLines } from './speech';
import { BOARD } from './strokes/glyph';
import { Tracer } from './Tracer';
import { pack, unpack } from './tracing';

/** The sparkle is heard out before the letter speaks. */
const YAWN_MS = 380;
const OPEN_MOUTH_MS = 500;
const SOUND_MS = 600;
const STARS = { art: lettersArt.star, count: 7, size: 42, spread: 160 };

export interface Surroundings {
  intent: Intent;
  /** From board units. */
  toStage: (point: Point) => Point;
  /** The woken letter calls a picture to slide along these points of the stage. */
  onRide: (picture: number, slide: Point[]) => void;
}

export interface Performance {
  tracer: Tracer<LetterShape>;
  /** Goes up each time the letter should dance. */
  dances: number;
  isSpeaking: boolean;
}

/** A card's tracer, with the sounds, stars and memory that answer it. */
export function useTracer(laid: Laid, surroundings: Surroundings): Performance {
  const { voice, sparks, ageMonths } = usePlay();
  const memory = useMemory(LETTER_MEMORY);
  const timers = useTimers();
  const latest = useLatest(surroundings);
  const [dances, setDances] = useState(0);
  const [isSpeaking, setSpeaking] = useState(false);

  const tracer = useMemo(() => {
    const { card, written } = laid;
    const { intent } = latest.current;
    const glyph = shapeOf(written);
    const dance = (): void => {
      setDances((count) => count + 1);
      setSpeaking(card.sound !== undefined);
      timers.after(OPEN_MOUTH_MS, () => setSpeaking(false), 'mouth');
    };
    // It is all one speech, so that whatever the child touches next puts an end to it.
    const perform = (): void => {
      const rides = card.pictures.flatMap((picture, index) => {
        const lines = pictureLines(picture).map((line, at, all) =>
          at === all.length - 1 ? { ...line, ms: RIDE_MS - at * SOUND_MS } : line,
        );
        return beginning(lines, () => {
          dance();
          latest.current.onRide(index, slideOf(glyph, index).map(latest.current.toStage));
        });
      });
      const own = cardLines(laid).slice(0, 1);
      voice.say({ ms: YAWN_MS }, ...beginning(own, dance), ...rides);
    };

    const made: Tracer<LetterShape> = new Tracer(
      glyph,
      ageMonths >= FOLLOWS_FROM_MONTHS,
      {
        began: () => voice.say(...cardLines(laid)),
        rubbed: (isTracing) => {
          voice.rub('rasp');
          if (isTracing) intent.traced();
        },
        strayed: (landed) => {
          if (!landed) return voice.rub('paper');
          voice.sound('paper');
          sparks.ripple(latest.current.toStage(landed));
        },
        lifted: () => {
          intent.lifted();
          memory.keep(afterColouring(memory.value, written, pack(made.state.getState().colouring)));
        },
        tickled: () => {
          voice.sound('giggle');
          dance();
        },
        woke: () => {
          intent.finished();
          memory.keep(afterWaking(memory.value, laid));
          voice.sound('sparkle');
          lightTick();
          sparks.burst(latest.current.toStage({ x: BOARD / 2, y: BOARD / 2 }), STARS);
          perform();
        },
      },
      unpack(glyph, memory.value.begun[written]),
    );
    return made;
  }, [laid, ageMonths, latest, memory, sparks, timers, voice]);
  useEffect(() => () => tracer.close(), [tracer]);

  return { tracer, dances, isSpeaking };
}
