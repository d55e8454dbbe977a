import { memo, useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type AnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { colours } from '@/constants/theme';
import { assistiveButton } from '@/touch/assistive';
import { Animator } from '@/toykit/motion/Animator';
import { OWN_LAYER } from '@/toykit/motion/ownLayer';
import type { SpriteMotion } from '@/toykit/motion/SpriteMotion';
import { useStage } from '@/toykit/stage/stage';
import { rectAround, type Point } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

import { Figure } from './Figure';
import { heightOf, lookOf, type Look } from './look';

interface MovingProps extends Look {
  motion: SpriteMotion;
  zIndex: number;
  /** Makes it a target, at least this wide and high whatever the figure's size. */
  smallest?: number;
  /** A picked piece glows, as no finger shows which it is. */
  lifted?: 'held' | 'picked';
  /** Only a rider is redrawn as the thing it rides on sways. */
  sway?: SharedValue<Point>;
  testID?: string;
  label?: string;
  onActivate?: () => void;
}

const ORIGIN = { x: 0, y: 0 };

/** The view that follows a motion. Its props are plain values, so a toy's render skips it. */
export const Moving = memo(function Moving(props: MovingProps): ReactElement {
  const { motion, zIndex, smallest = 0, lifted, sway, testID, label = '', onActivate } = props;
  const { unit, toWindow } = useStage();
  const [awake, setAwake] = useState(false);
  const [moved, setMoved] = useState<AnimatedStyle>();
  useLayoutEffect(() => motion.whenAwake(() => setAwake(true)), [motion]);

  const height = heightOf(props);
  const box = rectAround(ORIGIN, Math.max(props.size, smallest), Math.max(height, smallest));
  const { x, y } = motion.start;
  const still = { zIndex, transform: [{ translateX: x * unit }, { translateY: y * unit }] };
  return (
    <Animated.View
      testID={testID}
      style={[placedAt(toWindow(box)), still, moved && OWN_LAYER, moved]}
      {...(onActivate && assistiveButton(label, onActivate))}
    >
      {lifted && <View testID="in-hand" style={lifted === 'picked' && styles.halo} />}
      <Figure {...lookOf(props)} />
      {(awake || sway) && (
        <Animator motion={motion} sway={sway} unit={unit} height={height} onStyle={setMoved} />
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    inset: -5,
    borderRadius: 32,
    backgroundColor: `${colours.yellow}B0`,
  },
});
