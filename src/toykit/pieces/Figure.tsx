import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Picture, type Art } from '@/components/common/Picture';
import { Idle, type IdleKind } from '@/toykit/motion/Idle';
import { useStage } from '@/toykit/stage/stage';
import type { Point } from '@/utils/geometry';
import { hasPaperAt } from '@/utils/silhouette';

export interface Look {
  art?: Art;
  /** Drawn over the art, centred. */
  children?: ReactNode;
  /** The width, in stage units. */
  size: number;
  /** Defaults to the art's proportions, or a square. */
  height?: number;
  idle?: IdleKind;
  flipped?: boolean;
  /** In degrees. Give `turn`, `scale` or `opacity` from the first render, and changes are eased. */
  turn?: number;
  scale?: number;
  opacity?: number;
  easeMs?: number;
}

export function heightOf({ art, size, height }: Look): number {
  return height ?? (art ? (size * art.height) / art.width : size);
}

/** Whether a figure at `centre` shows at `point`. One that is more than its art fills its box. */
export function isDrawnAt(look: Look, centre: Point, point: Point): boolean {
  const { art, children, size, flipped, turn } = look;
  const across = (point.x - centre.x) / size;
  const down = (point.y - centre.y) / heightOf(look);
  if (!art || children || turn) return Math.abs(across) <= 0.5 && Math.abs(down) <= 0.5;
  return hasPaperAt(art.silhouette, 0.5 + (flipped ? -across : across), 0.5 + down);
}

export function lookOf(props: Look): Look {
  const { art, children, size, height, idle, flipped, turn, scale, opacity, easeMs } = props;
  return { art, children, size, height, idle, flipped, turn, scale, opacity, easeMs };
}

/** How a sprite looks, wherever it is. */
export const Figure = memo(function Figure(look: Look): ReactElement {
  const { art, children, size, idle, flipped, turn, scale, opacity, easeMs = 300 } = look;
  const { unit } = useStage();
  const box = { width: size * unit, height: heightOf(look) * unit };

  const still = (
    <View style={[box, flipped && styles.flipped]}>
      {art && <Picture art={art} {...box} />}
      {children !== undefined && <View style={styles.over}>{children}</View>}
    </View>
  );
  const alive = idle ? <Idle kind={idle}>{still}</Idle> : still;
  if ((turn ?? scale ?? opacity) === undefined) return alive;

  return (
    <Animated.View
      style={{
        opacity: opacity ?? 1,
        transform: [{ rotate: `${turn ?? 0}deg` }, { scale: scale ?? 1 }],
        transitionProperty: ['opacity', 'transform'],
        transitionDuration: easeMs,
        transitionTimingFunction: 'ease-out',
      }}
    >
      {alive}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  flipped: { transform: [{ scaleX: -1 }] },
  over: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
});
