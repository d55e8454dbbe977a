import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { css } from 'react-native-reanimated';

import { Picture } from '@/components/common/Picture';
import { colours } from '@/constants/theme';
import { AnimatedBox } from '@/toykit/motion/AnimatedBox';
import { SPARK_MS, type Spark } from '@/toykit/stage/sparks';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { rectAround } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';
import { useDeferredStore } from '@/utils/useDeferredStore';

function Bits({
  art,
  colour = colours.card,
  count = 5,
  size = 14,
  spread = 60,
}: Spark): ReactElement[] {
  const { unit } = useStage();
  return Array.from({ length: count }, (_, index) => {
    const angle = Math.PI * (1 + (index + 0.5) / count);
    const reach = spread * (index % 2 ? 0.72 : 1);
    const left = (spread + reach * Math.cos(angle) - size / 2) * unit;
    const top = (spread + reach * Math.sin(angle) - size / 2) * unit;
    const side = size * unit;
    const dot = !art && { backgroundColor: colour, borderRadius: side };
    return (
      <View key={index} style={[placedAt({ x: left, y: top, width: side, height: side }), dot]}>
        {art && <Picture art={art} width={side} height={side} />}
      </View>
    );
  });
}

// One growing view carries all of a burst's bits outward, so a spark is a single animation.
const Flourish = memo(function Flourish({ spark }: { spark: Spark }): ReactElement {
  const stage = useStage();
  const box = stage.toWindow(rectAround(spark.at, 2 * (spark.spread ?? 60)));
  const isRipple = spark.kind === 'ripple';
  const ring = { borderColor: spark.colour, borderWidth: 5 * stage.unit, borderRadius: box.width };
  return (
    <AnimatedBox testID="spark" still={[placedAt(box), isRipple && ring]} style={animations.spread}>
      {!isRipple && <Bits {...spark} />}
    </AnimatedBox>
  );
});

export function SparkLayer(): ReactElement {
  const shown = useDeferredStore(usePlay().sparks.shown);
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      {shown.map((spark) => (
        <Flourish key={spark.id} spark={spark} />
      ))}
    </View>
  );
}

const animations = css.create({
  spread: {
    animationName: css.keyframes({
      from: { opacity: 1, transform: [{ scale: 0.25 }] },
      '55%': { opacity: 0.85, transform: [{ scale: 0.9 }] },
      to: { opacity: 0, transform: [{ scale: 1 }] },
    }),
    animationDuration: SPARK_MS,
    animationTimingFunction: 'ease-out',
    animationFillMode: 'both',
  },
});
