import { memo, useLayoutEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { lettersArt } from '@/assets/art/letters';
import { Picture } from '@/components/common/Picture';
import { OWN_LAYER } from '@/toykit/motion/ownLayer';
import { readsWouldWait } from '@/toykit/motion/threads';
import { clamp, rectAround } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

import type { Pose } from './route';
import type { Tracer } from './Tracer';

const MOMENT_MS = 24;

interface GuideDotProps {
  tracer: Tracer;
  /** Points to a board unit. */
  zoom: number;
}

/** Shows the strokes in order, and rides under a finger. It moves without rendering. */
export const GuideDot = memo(function GuideDot({ tracer, zoom }: GuideDotProps): ReactElement {
  const route = useSharedValue<readonly Pose[]>([]);
  const moment = useSharedValue(0);

  useLayoutEffect(() => {
    const setOff = (poses: readonly Pose[]): void => {
      const last = poses.length - 1;
      route.set(poses);
      moment.set(0);
      if (last < 1) return;
      // The way it goes is the lesson, so Reduce Motion leaves it be.
      const steady = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };
      moment.set(withTiming(last, { duration: last * MOMENT_MS, ...steady }));
    };
    setOff(tracer.state.getState().route);
    return tracer.state.subscribe((now, before) => now.route !== before.route && setOff(now.route));
  }, [tracer, route, moment]);

  const moved = useAnimatedStyle(() => {
    if (readsWouldWait()) return { opacity: 0 };
    const [poses, now] = [route.get(), moment.get()];
    const from = poses[Math.floor(now)] ?? poses[0];
    const to = poses[Math.ceil(now)] ?? from;
    if (!from || !to) return { opacity: 0 };
    return {
      opacity: 1 - 0.55 * from.lift,
      transform: [
        { translateX: (from.x + (to.x - from.x) * (now % 1)) * zoom },
        { translateY: (from.y + (to.y - from.y) * (now % 1)) * zoom },
        { rotate: `${from.heading}rad` },
        { scale: 1 + 0.3 * from.lift },
      ],
    };
  });

  const size = clamp(tracer.glyph.pen * 1.15, 38, 50) * zoom;
  return (
    <Animated.View
      testID="guide-dot"
      style={[placedAt(rectAround({ x: 0, y: 0 }, size)), OWN_LAYER, moved]}
    >
      <Picture art={lettersArt.dot} width={size} />
    </Animated.View>
  );
});
