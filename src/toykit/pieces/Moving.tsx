import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { assistiveButton } from '@/touch/assistive';
import { OWN_LAYER } from '@/toykit/motion/ownLayer';
import { flourishAt } from '@/toykit/motion/reaction';
import { pointAlong } from '@/toykit/motion/trip';
import type { SpriteMotion } from '@/toykit/motion/useMotion';
import { useStage } from '@/toykit/stage/stage';
import { rectAround } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

import { Figure } from './Figure';
import { heightOf, type Look } from './look';

interface MovingProps extends Look {
  motion: SpriteMotion;
  zIndex: number;
  /** Makes it a target, at least this wide and high whatever the figure's size. */
  smallest?: number;
  lifted?: boolean;
  /** Only a rider is redrawn as the thing it rides on sways. */
  rides: boolean;
  testID?: string;
  label?: string;
  onActivate?: () => void;
}

function rounded(points: number): number {
  'worklet';
  return Math.round(points * 100) / 100;
}

/** The view that follows a motion. Its props are plain values, so a toy's render skips it. */
export const Moving = memo(function Moving(props: MovingProps): ReactElement {
  const {
    motion,
    zIndex,
    smallest = 0,
    lifted,
    rides,
    testID,
    label = '',
    onActivate,
    ...look
  } = props;
  const stage = useStage();
  const { unit } = stage;
  const { trip, tripTime, reaction, reactionTime } = motion;
  const sway = rides ? motion.sway : undefined;
  const height = heightOf(look);
  const scale = lifted ? 1.1 : 1;

  const moved = useAnimatedStyle(() => {
    const { x, y } = pointAlong(trip.get(), tripTime.get(), sway?.get());
    const time = reactionTime.get();
    // Most frames only carry it along, and a short transform is half the work.
    if (time === 1 && scale === 1)
      return { transform: [{ translateX: rounded(x * unit) }, { translateY: rounded(y * unit) }] };
    const { rise, turn, widen, heighten } = flourishAt(reaction.get(), time);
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

  const box = rectAround({ x: 0, y: 0 }, Math.max(look.size, smallest), Math.max(height, smallest));
  return (
    <Animated.View
      testID={testID}
      style={[placedAt(stage.toWindow(box)), { zIndex }, OWN_LAYER, moved]}
      {...(onActivate && assistiveButton(label, onActivate))}
    >
      <Figure {...look} />
      {lifted && <View testID="in-hand" />}
    </Animated.View>
  );
});
