import { memo, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import { colours } from '@/constants/theme';
import { rectAround, type Point } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';
import { useTimers } from '@/utils/timers';

// In the drawing's units: a frog is 100 wide.
const EYES = [33, 67];
const EYE_LEVEL = 20;
const PUPIL_ROAM = 3.8;

interface EyesProps {
  /** Points to one of the drawing's units. */
  scale: number;
  skin: string;
  closed: boolean;
  /** Where the frog is, in stage units. */
  x: number;
  y: number;
  gaze: SharedValue<Point | null>;
}

const BLINK_MS = 140;

function useBlinking(): boolean {
  const [blinking, setBlinking] = useState(false);
  const timers = useTimers();
  const calm = useReducedMotion();
  useEffect(() => {
    if (calm) return undefined;
    timers.after(blinking ? BLINK_MS : 3000 + Math.random() * 6000, () => setBlinking(!blinking));
    return () => timers.clear();
  }, [blinking, calm, timers]);
  return blinking;
}

function disc(scale: number, centre: Point, size: number, colour: string): ViewStyle[] {
  return [
    ...placedAt(rectAround({ x: centre.x * scale, y: centre.y * scale }, size * scale)),
    { borderRadius: size * scale, backgroundColor: colour },
  ];
}

const Discs = memo(function Discs({ scale }: { scale: number }): ReactElement[] {
  return EYES.map((x) => (
    <View key={x} style={disc(scale, { x, y: EYE_LEVEL }, 10.4, colours.ink)}>
      <View style={disc(scale, { x: 7, y: 3.2 }, 3.2, colours.card)} />
    </View>
  ));
});

const Lids = memo(function Lids(props: Pick<EyesProps, 'scale' | 'skin' | 'closed'>): ReactNode {
  const { scale, skin, closed } = props;
  const lash = { width: 13 * scale, height: 8 * scale, borderBottomWidth: 2.4 * scale };
  if (!useBlinking() && !closed) return null;
  return (
    <View testID={closed ? 'closed-eyes' : undefined} style={StyleSheet.absoluteFill}>
      {EYES.map((x) => (
        <View key={x} style={disc(scale, { x, y: EYE_LEVEL + 0.6 }, 23, skin)}>
          <View style={[styles.lash, lash]} />
        </View>
      ))}
    </View>
  );
});

/** Pupils that follow the finger, and lids that blink or stay shut. */
export function Eyes({ scale, skin, closed, x, y, gaze }: EyesProps): ReactElement {
  const roam = PUPIL_ROAM * scale;

  const looking = useAnimatedStyle(() => {
    const target = gaze.get() ?? { x, y };
    const away = Math.max(Math.hypot(target.x - x, target.y - y), 40);
    return {
      transform: [
        { translateX: (roam * (target.x - x)) / away },
        { translateY: (roam * (target.y - y)) / away },
      ],
    };
  });

  const face = { width: 100 * scale, height: 36 * scale };
  return (
    <>
      <Animated.View testID="pupils" style={[styles.face, face, looking]}>
        <Discs scale={scale} />
      </Animated.View>
      <Lids {...{ scale, skin, closed }} />
    </>
  );
}

const styles = StyleSheet.create({
  face: { position: 'absolute', left: 0, top: 0 },
  lash: { borderColor: colours.ink, borderBottomLeftRadius: 99, borderBottomRightRadius: 99 },
});
