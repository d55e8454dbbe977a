import { useEffect, useMemo, useRef, useState } from 'react';

import type { Line } from '@/toykit/speech/voice';
import { usePlay } from '@/toykit/stage/toy';
import { useTimers } from '@/utils/timers';
import { useLatest } from '@/utils/useLatest';

import { heavierSide, otherSide, type Pond, type Side } from './pond';
import { remarkOn } from './remarks';
import { countOn, linesFor, type CountedSpot } from './script';

const SONG_MS = 1500;
const SPOT_LIT_MS = 1100;
/** A thing says its name as it is touched, and a tap lands it before that is over. */
const NAME_MS = 700;
/** "Heavy, light" is said no more often than this, so that it never turns into a chant. */
const CONTRAST_EVERY_MS = 15_000;

export interface Speaker {
  count: (side: Side) => void;
  /** Says how one pad compares with the other, or with no side, how both do. */
  compare: (side?: Side) => void;
}

export interface Commentary {
  singing: boolean;
  counted: CountedSpot | null;
  /** The pad being spoken of. It is a new object each time. */
  meant: { side: Side } | null;
  speaker: Speaker;
}

/** What the voice says about the balance, and what shows in step with it. */
export function useCommentary(pond: Pond): Commentary {
  const { voice, pack, ageMonths } = usePlay();
  const timers = useTimers();
  const [singing, setSinging] = useState(false);
  const [counted, setCounted] = useState<Commentary['counted']>(null);
  const [meant, setMeant] = useState<Commentary['meant']>(null);
  const latest = useLatest(pond);
  const before = useRef(pond);
  const contrastedAt = useRef(-Infinity);

  const { speaker, about } = useMemo(() => {
    const about = (side: Side, word: string, onSaid?: () => void): Line => ({
      word,
      onStart: () => {
        setMeant({ side });
        onSaid?.();
      },
    });
    const light = (spot: CountedSpot): void => {
      setCounted(spot);
      timers.after(SPOT_LIT_MS, () => setCounted(null), 'spot');
    };
    const say = (lines: Line[]): void => {
      timers.cancel('remark');
      voice.say(...lines);
    };
    const compare = (side?: Side): void => {
      const heavier = heavierSide(latest.current);
      if (!heavier) return say([{ word: 'the_same' }]);
      const pads = side ? [side] : [heavier, otherSide(heavier)];
      say(pads.map((pad) => about(pad, pad === heavier ? 'heavier_side' : 'lighter_side')));
    };
    const count = (side: Side): void => say(countOn(latest.current, side, light));
    return { about, speaker: { count, compare } };
  }, [voice, timers, latest]);

  useEffect(() => {
    const remark = remarkOn(before.current, pond, ageMonths);
    before.current = pond;
    if (!remark) return;
    const { rider, word, tippedTo } = remark;
    const lines = linesFor(remark, pack.text);
    if (tippedTo && performance.now() - contrastedAt.current > CONTRAST_EVERY_MS) {
      const noteTheTime = (): void => void (contrastedAt.current = performance.now());
      lines.push(about(tippedTo, 'heavy'), about(otherSide(tippedTo), 'light', noteTheTime));
    }

    // Even with nothing to say, a frog stops what was said of the pads as they were.
    const speak = (): void => void voice.say(...(lines.length > 0 ? lines : [{ ms: 0 }]));
    timers.cancel('remark');
    if (rider.kind === 'frog') speak();
    else if (lines.length > 0) timers.after(NAME_MS, speak, 'remark');

    setSinging(word === 'the_same');
    if (word !== 'the_same') return;
    voice.sound('frog_chord');
    timers.after(SONG_MS, () => setSinging(false), 'song');
  }, [pond, ageMonths, pack, voice, timers, about]);

  return { singing, counted, meant, speaker };
}
