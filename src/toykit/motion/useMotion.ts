import { useLayoutEffect, useRef, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useStage, type Stage } from '@/toykit/stage/stage';
import type { Point } from '@/utils/geometry';

import type { Reaction } from './reaction';
import { SpriteMotion } from './SpriteMotion';
import { travelTime, type Gait } from './trip';

export interface MotionProps {
  /** The centre, in stage units. When it changes, the sprite travels there. */
  at: Point;
  /** Where it first appears, to travel from. */
  from?: Point;
  gait?: Gait;
  travelMs?: number;
  /** For riding on something that moves by itself: `sway` times `swayShare` is added to `at`. */
  sway?: SharedValue<Point>;
  swayShare?: number;
  /** Where `sway` comes to rest. Touches go by this, since reading `sway` waits for the UI thread. */
  swayRest?: Point;
  reaction?: Reaction;
  /** The reaction plays whenever this changes to something truthy. */
  cue?: unknown;
}

/** A new object for each grab and release, since one render can cover both. */
export interface Hand {
  held: boolean;
}

interface Seen {
  stage: Stage;
  cue: unknown;
  at: Point;
  swayShare: number;
  hand?: Hand;
}

/** Keeps a sprite heading for `at`. While it is held, a finger decides where it is. */
export function useMotion(props: MotionProps, height: number, hand?: Hand): SpriteMotion {
  const { at, cue, swayShare = 0 } = props;
  const stage = useStage();
  const [motion] = useState(() => {
    const { from } = props;
    return new SpriteMotion(from ?? at, swayShare, height, !!(from || cue || swayShare));
  });
  const last = useRef<Seen>(null);

  useLayoutEffect(() => {
    const before = last.current;
    last.current = { stage, cue, at, swayShare, hand };
    motion.swayRest = props.swayRest;
    motion.resize(height);
    if (cue && cue !== before?.cue) motion.react(props.reaction ?? 'hop');
    if (hand?.held) return motion.wake();

    // A finger may have taken it since the last render, so only news sends it anywhere.
    const isBoundFor = (to: Point, share: number): boolean =>
      to.x === at.x && to.y === at.y && share === swayShare;
    if (before && hand === before.hand && isBoundFor(before.at, before.swayShare)) return;
    if (isBoundFor(motion.trip.to, motion.trip.swayShare)) return;
    // After a resize everything is in its place at once, as the backdrop is.
    if (before && before.stage !== stage) return motion.putAt({ x: at.x, y: at.y }, swayShare);
    const { gait = 'glide', travelMs } = props;
    const from = motion.where();
    const ms = travelMs ?? travelTime(from, at, gait);
    motion.setOff({ from, to: { x: at.x, y: at.y }, gait, ms, swayShare });
  });

  return motion;
}
