import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/common/Picture';
import { AnimatedBox } from '@/toykit/motion/AnimatedBox';
import { Idle } from '@/toykit/motion/Idle';
import { useStage } from '@/toykit/stage/stage';

import { heightOf, type Look } from './look';

/** How a sprite looks, wherever it is. Its parent centres it. */
export const Figure = memo(function Figure(look: Look): ReactElement {
  const { art, children, size, idle, flipped, turn, scale, opacity, easeMs = 300 } = look;
  const { unit } = useStage();
  const box = { width: size * unit, height: heightOf(look) * unit };

  const still = (
    <>
      {art && <Picture art={art} width={box.width} height={box.height} flipped={flipped} />}
      {children !== undefined && (
        <View style={[styles.over, box, flipped && styles.flipped]}>{children}</View>
      )}
    </>
  );
  const alive = idle ? (
    <Idle kind={idle} style={box}>
      {still}
    </Idle>
  ) : (
    still
  );
  if ((turn ?? scale ?? opacity) === undefined) return alive;

  return (
    <AnimatedBox
      still={box}
      style={{
        opacity: opacity ?? 1,
        transform: [{ rotate: `${turn ?? 0}deg` }, { scale: scale ?? 1 }],
        transitionProperty: ['opacity', 'transform'],
        transitionDuration: easeMs,
        transitionTimingFunction: 'ease-out',
      }}
    >
      {alive}
    </AnimatedBox>
  );
});

const styles = StyleSheet.create({
  flipped: { transform: [{ scaleX: -1 }] },
  over: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
