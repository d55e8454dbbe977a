import type { ReactElement } from 'react';
import { Animated, StyleSheet, View, type ViewStyle } from 'react-native';

import { shellArt } from '@/assets/art/shell';
import { Grain } from '@/components/common/Grain';
import { type Art, Picture } from '@/components/common/Picture';
import { useBreath } from '@/components/screens/rest/useBreath';
import { colours } from '@/constants/theme';
import { useViewport } from '@/hooks/useViewport';
import { type Point, rectAround } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

/** Where the floor begins, as a share of the window's height. */
export const FLOOR = 0.72;

// Across and down as shares of the window, then width in units.
const STARS = [
  [0.1, 0.07, 22],
  [0.55, 0.09, 28],
  [0.7, 0.22, 20],
  [0.9, 0.28, 30],
  [0.07, 0.4, 26],
  [0.5, 0.33, 18],
  [0.3, 0.42, 16],
  [0.93, 0.47, 18],
] as const;

interface CutoutProps {
  art: Art;
  at: Point;
  width: number;
  motion: Animated.WithAnimatedObject<ViewStyle>;
}

function Cutout({ art, at, width, motion }: CutoutProps): ReactElement {
  return (
    <Animated.View
      style={[placedAt(rectAround(at, width, (width * art.height) / art.width)), motion]}
    >
      <Picture art={art} width={width} />
    </Animated.View>
  );
}

/** A bear asleep under the moon. Nothing in it answers a touch. */
export function NightScene(): ReactElement {
  const { width, height, unit, wide } = useViewport();
  const breath = useBreath();
  const at = (across: number, down: number): Point => ({ x: across * width, y: down * height });
  const between = (from: number, to: number): Animated.AnimatedInterpolation<number> =>
    breath.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
  const drifting = (units: number): CutoutProps['motion'] => ({
    opacity: 0.35,
    transform: [{ translateX: between(0, units * unit) }],
  });
  const bed = { x: width / 2, y: FLOOR * height - 58 * unit };

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.sky]}>
      <View style={[styles.floor, { top: FLOOR * height }]} />
      <Grain />
      {STARS.map(([across, down, size], index) => (
        <Cutout
          key={index}
          art={shellArt.rest_star}
          at={at(across, down)}
          width={size * unit}
          motion={{ opacity: index % 2 ? between(1, 0.45) : between(0.45, 1) }}
        />
      ))}
      <Cutout
        art={shellArt.rest_cloud}
        at={at(0.74, 0.37)}
        width={110 * unit}
        motion={drifting(-10)}
      />
      <Cutout
        art={shellArt.rest_moon}
        at={at(wide ? 0.2 : 0.3, 0.21)}
        width={130 * unit}
        motion={{ transform: [{ translateY: between(0, -5 * unit) }] }}
      />
      <Cutout
        art={shellArt.rest_cloud}
        at={at(0.16, 0.3)}
        width={90 * unit}
        motion={drifting(12)}
      />
      <Cutout
        art={shellArt.rest_sleeper}
        at={bed}
        width={310 * unit}
        motion={{ transformOrigin: 'bottom', transform: [{ scaleY: between(1, 1.03) }] }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { backgroundColor: colours.night },
  floor: { ...StyleSheet.absoluteFillObject, backgroundColor: colours.ink, opacity: 0.45 },
});
