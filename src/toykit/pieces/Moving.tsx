import {
  memo,
  useLayoutEffect,
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnimatedStyle, SharedValue } from 'react-native-reanimated';

import { colours } from '@/constants/theme';
import { assistiveButton } from '@/touch/assistive';
import { AnimatedBox } from '@/toykit/motion/AnimatedBox';
import { OWN_LAYER } from '@/toykit/motion/ownLayer';
import type { SpriteMotion } from '@/toykit/motion/SpriteMotion';
import { useMotionStyle } from '@/toykit/motion/useMotionStyle';
import { useStage, type Stage } from '@/toykit/stage/stage';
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

function boxOf(props: MovingProps, { unit, toWindow }: Stage, moved?: AnimatedStyle): ReactElement {
  const { motion, zIndex, smallest = 0, lifted, testID, label = '', onActivate } = props;
  const box = rectAround(
    ORIGIN,
    Math.max(props.size, smallest),
    Math.max(heightOf(props), smallest),
  );
  const { x, y } = motion.start;
  const atStart = { zIndex, transform: [{ translateX: x * unit }, { translateY: y * unit }] };
  return (
    <AnimatedBox
      testID={testID}
      still={[placedAt(toWindow(box)), atStart, moved && OWN_LAYER]}
      style={moved}
      assistive={onActivate && assistiveButton(label, onActivate)}
    >
      {lifted && <View testID="in-hand" style={lifted === 'picked' && styles.halo} />}
      <Figure {...lookOf(props)} />
    </AnimatedBox>
  );
}

interface AnimatorProps extends Pick<MovingProps, 'motion' | 'sway'> {
  onStyle: (style: AnimatedStyle) => void;
}

const Animator = memo(function Animator({ motion, sway, onStyle }: AnimatorProps): null {
  const style = useMotionStyle(motion, useStage().unit, sway);
  useLayoutEffect(() => onStyle(style), [onStyle, style]);
  return null;
});

/** It has no animation until it is woken, which then takes two commits. */
const MovingLater = memo(function MovingLater(props: MovingProps): ReactElement {
  const { motion, sway } = props;
  const stage = useStage();
  const [awake, setAwake] = useState(false);
  const [moved, setMoved] = useState<AnimatedStyle>();
  useLayoutEffect(() => motion.whenAwake(() => setAwake(true)), [motion]);
  const box = useMemo(() => boxOf(props, stage, moved), [props, stage, moved]);
  return (
    <>
      {box}
      {(awake || sway) && <Animator motion={motion} sway={sway} onStyle={setMoved} />}
    </>
  );
});

const MovingAtOnce = memo(function MovingAtOnce(props: MovingProps): ReactElement {
  const stage = useStage();
  return boxOf(props, stage, useMotionStyle(props.motion, stage.unit, props.sway));
});

/** The view that follows a motion. Its props are plain values, so a toy's render skips it. */
export function viewFor(motion: SpriteMotion): ComponentType<MovingProps> {
  return motion.startsMoving ? MovingAtOnce : MovingLater;
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    inset: -5,
    borderRadius: 32,
    backgroundColor: `${colours.yellow}B0`,
  },
});
