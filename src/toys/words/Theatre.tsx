import { memo, useDeferredValue, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { wordsArt } from '@/assets/art/words';
import { Picture } from '@/components/common/Picture';
import { OWN_LAYER } from '@/toykit/motion/ownLayer';
import { flourishAt } from '@/toykit/motion/reaction';
import { readsWouldWait } from '@/toykit/motion/threads';
import { Figure } from '@/toykit/pieces/Figure';
import { things, type Thing } from '@/toykit/pieces/things';
import { useStage } from '@/toykit/stage/stage';
import { placedAt } from '@/utils/placement';

import { ACT_MS, poseAt } from './acts';
import { roleOf } from './cast';

export const CURTAIN_MS = 380;

// In the units of the theatre's drawing.
const OPENING = { x: 20, y: 32, width: 300, height: 220 };
const ACTOR = { x: 70, y: 44, width: 160 };
const SIDES = [-1, 1];

interface ActorProps {
  word: string;
  /** The act plays each time this grows. At 0 the picture is still. */
  shows: number;
  /** Runs from 0 to 1 as it gives a little start. */
  nudge: SharedValue<number>;
  /** Points to a unit of the drawing. */
  zoom: number;
}

const Actor = memo(function Actor({ word, shows, nudge, zoom }: ActorProps): ReactElement {
  const { unit } = useStage();
  const act = useReducedMotion() ? 'shine' : roleOf(word).act;
  const time = useSharedValue(1);

  useEffect(() => {
    if (shows === 0) return;
    const pace = { duration: ACT_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    time.set(0);
    time.set(withTiming(1, pace));
  }, [shows, time]);

  const posed = useAnimatedStyle(() => {
    const atRest = readsWouldWait();
    const { x, y, turn, widen, heighten } = poseAt(act, atRest ? 1 : time.get());
    const start = flourishAt('squash', atRest ? 1 : nudge.get());
    return {
      transform: [
        { translateX: (ACTOR.x + x) * zoom },
        { translateY: (ACTOR.y + y) * zoom },
        { rotate: `${turn}deg` },
        { scaleX: widen * start.widen },
        { scaleY: heighten * start.heighten },
      ],
    };
  });

  return (
    <Animated.View testID="actor" style={[styles.corner, OWN_LAYER, posed]}>
      <Figure
        art={things[word as Thing]}
        size={(ACTOR.width * zoom) / unit}
        idle={shows > 0 ? 'breathe' : undefined}
      />
    </Animated.View>
  );
});

interface TheatreProps extends Omit<ActorProps, 'zoom'> {
  /** In stage units. */
  width: number;
  curtained: boolean;
}

/** A puppet theatre, with the word's picture in a scene that suits it. */
export function Theatre({ word, shows, nudge, width, curtained }: TheatreProps): ReactElement {
  const zoom = (width * useStage().unit) / wordsArt.theatre.width;
  const opening = {
    x: OPENING.x * zoom,
    y: OPENING.y * zoom,
    width: OPENING.width * zoom,
    height: OPENING.height * zoom,
  };
  // They start out of sight, so the toy's first frame need not wait for them.
  const curtains = useDeferredValue(SIDES, []);
  const curtainWidth = wordsArt.curtain.width * zoom;

  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[placedAt(opening), styles.opening]}>
        <Picture art={wordsArt[roleOf(word).scene]} width={opening.width} />
        <Actor key={word} {...{ word, shows, nudge, zoom }} />
        {curtains.map((side) => (
          <Animated.View
            key={side}
            style={{
              ...styles.corner,
              left: side < 0 ? 0 : opening.width - curtainWidth,
              transform: [{ translateX: curtained ? 0 : side * curtainWidth }, { scaleX: -side }],
              transitionProperty: 'transform',
              transitionDuration: CURTAIN_MS,
              transitionTimingFunction: 'ease-in-out',
            }}
          >
            <Picture art={wordsArt.curtain} width={curtainWidth} />
          </Animated.View>
        ))}
      </View>
      <Picture
        art={wordsArt.theatre}
        width={wordsArt.theatre.width * zoom}
        placing={styles.corner}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  opening: { overflow: 'hidden' },
  corner: { position: 'absolute', left: 0, top: 0 },
});
