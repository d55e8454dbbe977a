import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { rectAround, type Size } from '@/touch/geometry';
import { placedAt } from '@/touch/placement';

import { Figure, heightOf, type Look } from './Figure';
import { flourishAt } from './reaction';
import { useStage } from './stage';
import { pointAlong } from './trip';
import { useMotion, type Motion, type MotionProps } from './useMotion';

const DEPTHS_IN_A_LAYER = 4000;

export interface Placing extends Pick<MotionProps, 'at'> {
  /** A higher layer is drawn in front and wins touches. */
  layer?: number;
  /** The order within a layer. By default, what stands lower on the stage is in front. */
  depth?: number;
  testID?: string;
}

export type SpriteProps = Look & Placing & MotionProps;

export function stackingOf(props: Look & Placing): number {
  const { layer = 0, at, depth = at.y + heightOf(props) / 2 } = props;
  return (layer + 10) * DEPTHS_IN_A_LAYER + Math.round(depth);
}

// Only what affects the look is passed on, so a toy's render skips every unchanged figure.
function figureOf(look: Look): ReactElement {
  const { art, size, height, idle, flipped, turn, scale, opacity, easeMs, children } = look;
  return (
    <Figure {...{ art, size, height, idle, flipped, turn, scale, opacity, easeMs }}>
      {children}
    </Figure>
  );
}

interface MovingProps {
  look: Look;
  motion: Motion;
  box: Size;
  zIndex: number;
  lifted?: boolean;
  view: ViewProps;
}

export function Moving({ look, motion, box, zIndex, lifted, view }: MovingProps): ReactElement {
  const stage = useStage();
  const { unit } = stage;
  const { trip, tripTime, sway, reaction, reactionTime } = motion;
  const height = heightOf(look);
  const scale = lifted ? 1.1 : 1;

  const moved = useAnimatedStyle(() => {
    const { x, y } = pointAlong(trip.get(), tripTime.get(), sway?.get());
    const { rise, turn, widen, heighten } = flourishAt(reaction.get(), reactionTime.get());
    return {
      transform: [
        { translateX: x * unit },
        { translateY: (y - rise * height) * unit },
        { rotate: `${turn}deg` },
        { scaleX: widen * scale },
        { scaleY: heighten * scale },
      ],
    };
  });

  const atOrigin = stage.toWindow(rectAround({ x: 0, y: 0 }, box.width, box.height));
  return (
    <Animated.View {...view} style={[placedAt(atOrigin), { zIndex }, moved]}>
      {figureOf(look)}
    </Animated.View>
  );
}

/** A picture that can travel and react, but not be touched. */
export function Sprite(props: SpriteProps): ReactElement {
  return (
    <Moving
      look={props}
      motion={useMotion(props)}
      box={{ width: props.size, height: heightOf(props) }}
      zIndex={stackingOf(props)}
      view={{ testID: props.testID }}
    />
  );
}

/** A picture that stays where it is. It is much cheaper than a `Sprite`. */
export function Scenery(props: Look & Placing): ReactElement {
  const box = useStage().toWindow(rectAround(props.at, props.size, heightOf(props)));
  return (
    <View testID={props.testID} style={[placedAt(box), { zIndex: stackingOf(props) }]}>
      {figureOf(props)}
    </View>
  );
}
