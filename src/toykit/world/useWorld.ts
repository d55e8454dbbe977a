import { useLayoutEffect, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { Memory } from '@/toykit/memory/memory';
import type { SpriteMotion } from '@/toykit/motion/SpriteMotion';
import { useStage } from '@/toykit/stage/stage';
import { usePlay, type Play } from '@/toykit/stage/toy';
import { afterFrame } from '@/utils/afterFrame';
import { lightTick } from '@/utils/haptics';
import { useTimers } from '@/utils/timers';
import { useLatest } from '@/utils/useLatest';

import { rememberedOf, type Remembered } from './remembering';
import { step, type WorldEvent } from './step';
import type { Effect, Scene } from './Turn';
import { startOf, type World } from './world';

/** A scene in play. It never changes, and each view subscribes to its own part of `world`. */
export interface LiveScene {
  scene: Scene;
  world: StoreApi<World>;
  /** The same, but deaf to a thing merely being picked up, which must render little. */
  story: StoreApi<World>;
  happen: (event: WorldEvent) => void;
  motions: Map<string, SpriteMotion | null>;
}

function perform(effect: Exclude<Effect, { after: number }>, { voice, sparks }: Play): void {
  if ('say' in effect) voice.say(...effect.say);
  else if ('stop' in effect) voice.stopSound(effect.stop);
  else if ('rub' in effect) voice.rub(effect.rub);
  else if ('burst' in effect) sparks.burst(effect.at, effect.burst);
  else if ('tick' in effect) lightTick();
  else if (effect.then) voice.call(effect.sound, effect.then);
  else voice.sound(effect.sound);
}

/** Runs a scene's rules, and does what they ask. */
export function useWorld(scene: Scene, memory?: Memory<Remembered>): LiveScene {
  const play = usePlay();
  const stage = useStage();
  const latestStage = useLatest(stage);
  const timers = useTimers();

  const [{ live, begin }] = useState(() => {
    const seed = Math.floor(Math.random() * 2 ** 32);
    const left = { ...startOf(scene), ...memory?.value, seed };
    const opening = step(scene, stage, left, { opened: true });
    const world = createStore(() => opening.world);
    const story = createStore(() => opening.world);
    const carryOut = (effect: Effect): void =>
      'after' in effect
        ? timers.after(effect.after, () => happen({ waited: effect.rule }), effect.key)
        : perform(effect, play);
    const happen = (event: WorldEvent): void =>
      afterFrame(() => {
        const before = world.getState();
        const { world: next, effects } = step(scene, latestStage.current, before, event);
        world.setState(next, true);
        effects.forEach(carryOut);
        const changed = next.items !== before.items || next.place !== before.place;
        if (!changed || 'held' in event) return;
        story.setState(next, true);
        memory?.keep(rememberedOf(next));
      });
    return {
      live: { scene, world, story, happen, motions: new Map() },
      begin: () => opening.effects.forEach(carryOut),
    };
  });

  useLayoutEffect(() => begin(), [begin]);
  const settledOn = useRef(stage);
  useLayoutEffect(() => {
    if (settledOn.current !== stage) live.happen({ resized: true });
    settledOn.current = stage;
  }, [stage, live]);

  return live;
}
