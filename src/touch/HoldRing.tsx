import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colours } from '@/constants/theme';

const RADIUS = 46;
const ROUND = 2 * Math.PI * RADIUS;

/** Fills from the moment it mounts. It follows the clock, so Reduce Motion cannot cut it short. */
export function HoldRing({ ms }: { ms: number }): ReactElement {
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    const start = performance.now();
    let frame = requestAnimationFrame(function draw() {
      setProgress(Math.min(1, (performance.now() - start) / ms));
      frame = requestAnimationFrame(draw);
    });
    return () => cancelAnimationFrame(frame);
  }, [ms]);

  const circle = { cx: 50, cy: 50, r: RADIUS, fill: 'none', stroke: colours.pine, strokeWidth: 6 };
  return (
    <View testID="hold-ring" style={styles.ring}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Circle {...circle} opacity={0.18} />
        <Circle {...circle} strokeLinecap="round" strokeDasharray={[progress * ROUND, ROUND]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Wider than the button, so that it shows round a fingertip.
  ring: {
    position: 'absolute',
    left: '-9%',
    top: '-10%',
    width: '118%',
    height: '118%',
    transform: [{ rotate: '-90deg' }],
  },
});
