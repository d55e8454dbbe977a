import { useLayoutEffect, useMemo, useRef } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useStage } from '@/toykit/stage/stage';
import type { Point } from '@/utils/geometry';
import { useLatest } from '@/utils/useLatest';

import { REACTION_MS, type Reaction } from './reaction';
import { pointAlong, stayAt, travelTime, type Gait, type Trip } from './trip';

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

export interface SpriteMotion {
  trip: SharedValue<Trip>;
  tripTime: SharedValue<number>;
  sway?: SharedValue<Point>;
  reaction: SharedValue<Reaction>;
  reactionTime: SharedValue<number>;
  where: () => Point;
  putAt: (point: Point) => void;
  react: (reaction: Reaction) => void;
}

/** A new object for each grab and release, since one render can cover both. */
export interface Hand {
  held: boolean;
}

const FRAME_MS = 16;

// These movements are the answer to a touch, so Reduce Motion leaves them be.
function restart(time: SharedValue<number>, ms: number): void {
  // Starting one frame in makes the very first frame show movement.
  time.set(Math.min(1, FRAME_MS / ms));
  if (ms <= FRAME_MS) return;
  time.set(
    withTiming(1, {
      duration: ms - FRAME_MS,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    }),
  );
}

/** Moves a sprite without rendering it again. While it is held, a finger decides where it is. */
export function useMotion(props: MotionProps, hand?: Hand): SpriteMotion {
  const { at, cue, sway, swayShare = 0 } = props;
  const stage = useStage();
  const lastStage = useRef(stage);
  const latest = useLatest(props);
  // Hit-testing works from this copy, so it never waits on the UI thread.
  const current = useRef({ trip: stayAt(props.from ?? at, swayShare), startedAt: 0 });
  const trip = useSharedValue(current.current.trip);
  const tripTime = useSharedValue(1);
  const reaction = useSharedValue<Reaction>('none');
  const reactionTime = useSharedValue(1);

  const motion = useMemo(() => {
    const setOff = (next: Trip): void => {
      current.current = { trip: next, startedAt: performance.now() };
      trip.set(next);
      restart(tripTime, next.ms);
    };
    const where = (): Point => {
      const { trip: going, startedAt } = current.current;
      const elapsed = performance.now() - startedAt;
      return pointAlong(
        going,
        elapsed >= going.ms ? 1 : elapsed / going.ms,
        latest.current.swayRest,
      );
    };
    const goTo = (to: Point, share: number): void => {
      const { gait = 'glide', travelMs } = latest.current;
      const going = current.current.trip;
      if (going.to.x === to.x && going.to.y === to.y && going.swayShare === share) return;
      const from = where();
      setOff({ from, to, gait, ms: travelMs ?? travelTime(from, to, gait), swayShare: share });
    };
    const react = (kind: Reaction): void => {
      reaction.set(kind);
      restart(reactionTime, REACTION_MS);
    };
    const putAt = (point: Point, share = 0): void => setOff(stayAt(point, share));
    return { trip, tripTime, sway, reaction, reactionTime, where, goTo, putAt, react };
  }, [latest, trip, tripTime, sway, reaction, reactionTime]);

  useLayoutEffect(() => {
    // After a resize everything is in its place at once, as the backdrop is.
    const move = lastStage.current === stage ? motion.goTo : motion.putAt;
    lastStage.current = stage;
    if (!hand?.held) move({ x: at.x, y: at.y }, swayShare);
  }, [motion, stage, at.x, at.y, swayShare, hand]);

  useLayoutEffect(() => {
    if (cue) motion.react(latest.current.reaction ?? 'hop');
  }, [motion, latest, cue]);

  return motion;
}
