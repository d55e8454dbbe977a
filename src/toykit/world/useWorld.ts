import { useLayoutEffect, useRef, useState } from 'react';

import type { Memory } from '@/toykit/memory/memory';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { afterFrame } from '@/utils/afterFrame';
import { lightTick } from '@/utils/haptics';
import { useTimers } from '@/utils/timers';
import { useLatest } from '@/utils/useLatest';

import { rememberedOf, type Remembered } from './remembering';
import { step, type WorldEvent } from './step';
import type { Effect, Scene } from './Turn';
import { startOf, type World } from './world';

export type Happen = (event: WorldEvent) => void;

/** Runs a scene's rules, and does what they ask. */
export function useWorld(scene: Scene, memory?: Memory<Remembered>): [World, Happen] {
  const { voice, sparks } = usePlay();
  const stage = useStage();
  const latestStage = useLatest(stage);
  const timers = useTimers();
  const [opening] = useState(() => {
    const seed = Math.floor(Math.random() * 2 ** 32);
    return step(scene, stage, { ...startOf(scene), ...memory?.value, seed }, { opened: true });
  });
  const [world, setWorld] = useState(opening.world);

  const [{ happen, perform }] = useState(() => {
    // Several fingers can act before one render, so rules never read the rendered world.
    let current = opening.world;
    const perform = (effect: Effect): void => {
      if ('after' in effect)
        timers.after(effect.after, () => happen({ waited: effect.rule }), effect.key);
      else if ('say' in effect) voice.say(...effect.say);
      else if ('stop' in effect) voice.stopSound(effect.stop);
      else if ('rub' in effect) voice.rub(effect.rub);
      else if ('burst' in effect) sparks.burst(effect.at, effect.burst);
      else if ('tick' in effect) lightTick();
      else if (effect.then) voice.call(effect.sound, effect.then);
      else voice.sound(effect.sound);
    };
    const happen: Happen = (event) =>
      afterFrame(() => {
        const { world: next, effects } = step(scene, latestStage.current, current, event);
        const seen = next.items !== current.items || next.place !== current.place;
        current = next;
        effects.forEach(perform);
        if (!seen) return;
        setWorld(next);
        memory?.keep(rememberedOf(next));
      });
    return { happen, perform };
  });

  useLayoutEffect(() => opening.effects.forEach(perform), [opening, perform]);
  const settledOn = useRef(stage);
  useLayoutEffect(() => {
    if (settledOn.current !== stage) happen({ resized: true });
    settledOn.current = stage;
  }, [stage, happen]);

  return [world, happen];
}
