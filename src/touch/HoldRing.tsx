import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours } from '@/constants/theme';

interface HoldRingProps {
  ms: number;
  /** Of the button that it goes round. */
  size: number;
  /** A paler ring, which shows what a hold would do. */
  hint: boolean;
}

/**
 * Fills from the moment it mounts. It follows the clock, so Reduce Motion cannot cut it short, and
 * it is plain views, so the shelf needs no drawing library.
 */
export function HoldRing({ ms, size, hint }: HoldRingProps): ReactElement {
  const [degrees, setDegrees] = useState(0);

  useEffect(() => {
    const start = performance.now();
    let frame = requestAnimationFrame(function draw() {
      setDegrees(360 * Math.min(1, (performance.now() - start) / ms));
      frame = requestAnimationFrame(draw);
    });
    return () => cancelAnimationFrame(frame);
  }, [ms]);

  // Wider than the button, so that it shows round a fingertip. Whole points leave no seam.
  const radius = Math.round(size * 0.59);
  const place = { width: 2 * radius, height: 2 * radius, margin: -radius };
  const circle = [styles.circle, { borderWidth: size * 0.075 }];
  // Half a circle turns into a window on one side.
  const arc = (side: 'left' | 'right', turn: number): ReactElement => (
    <View style={[styles.half, { [side]: 0 }]}>
      <View style={[styles.twice, { [side]: 0, transform: [{ rotate: `${turn}deg` }] }]}>
        <View style={styles.half}>
          <View style={[circle, styles.twice]} />
        </View>
      </View>
    </View>
  );
  return (
    <View
      testID={hint ? 'hold-hint' : 'hold-ring'}
      style={[styles.ring, place, hint && styles.pale]}
    >
      <View style={[circle, styles.track]} />
      {arc('right', Math.min(degrees, 180))}
      {degrees > 180 && arc('left', degrees)}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', left: '50%', top: '49%' },
  pale: { opacity: 0.6 },
  circle: { borderRadius: 999, borderColor: colours.pine },
  track: { flex: 1, opacity: 0.18 },
  half: { position: 'absolute', width: '50%', height: '100%', overflow: 'hidden' },
  twice: { position: 'absolute', width: '200%', height: '100%' },
});
