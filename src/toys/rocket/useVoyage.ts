import { useEffect, useReducer, type Dispatch } from 'react';

import { usePlay } from '@/toykit/stage/toy';
import { Timers } from '@/utils/timers';

import { advance, ON_THE_PAD, type Step, type Voyage } from './voyage';

const COUNT_MS = 700;
const APPROACH_MS = 1100;
const SHY_FOR_MS = 2400;

/** The voyage, with the steps that follow by themselves and the sound of each. */
export function useVoyage(): [Voyage, Dispatch<Step>] {
  const { voice } = usePlay();
  const [voyage, take] = useReducer(advance, ON_THE_PAD);
  const { phase, world } = voyage;
  const met = voyage.crew.alien !== 'hiding';

  useEffect(() => {
    const timers = new Timers();
    if (phase === 'countdown') {
      const count = [3, 2, 1].map((number) => ({ word: `number_${number}`, ms: COUNT_MS }));
      timers.after(voice.say(...count), () => take({ type: 'liftOff' }));
    }
    if (phase === 'flying') voice.call('launch', 'rocket');
    if (phase === 'landing') {
      voice.call('swish', world);
      timers.after(APPROACH_MS, () => take({ type: 'touchDown' }));
    }
    if (phase === 'landed') timers.after(SHY_FOR_MS, () => take({ type: 'meet' }));
    return () => timers.clear();
  }, [phase, world, voice]);

  useEffect(() => {
    if (!met) return;
    voice.sound('alien');
    voice.say({ ms: 700 }, 'hello', 'alien');
  }, [met, voice]);

  return [voyage, take];
}
