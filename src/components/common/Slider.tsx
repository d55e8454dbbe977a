import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { colours, size, tints } from '@/constants/theme';
import { claimTouches } from '@/touch/claimTouches';

import { onKeys } from './keys';

const THUMB = 28;
const STEP = 5;

interface SliderProps {
  label: string;
  /** From 0 to 100. */
  value: number;
  onChange: (value: number) => void;
  testID: string;
}

/** Set by a tap, a drag, the arrow keys or a screen reader's swipe. */
export function Slider({ label, value, onChange, testID }: SliderProps): ReactElement {
  const box = useRef({ left: 0, width: 0 });

  const settle = (wanted: number): number =>
    Math.min(100, Math.max(0, Math.round(wanted / STEP) * STEP));
  const valueAt = ({ nativeEvent }: GestureResponderEvent): number =>
    settle(
      (100 * (nativeEvent.pageX - box.current.left - THUMB / 2)) / (box.current.width - THUMB),
    );
  const raise = (): void => onChange(settle(value + STEP));
  const lower = (): void => onChange(settle(value - STEP));

  return (
    <View
      ref={claimTouches}
      testID={testID}
      accessible
      focusable
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'increment' ? raise() : lower()
      }
      {...onKeys({
        ArrowRight: raise,
        ArrowUp: raise,
        ArrowLeft: lower,
        ArrowDown: lower,
        Home: () => onChange(0),
        End: () => onChange(100),
      })}
      onLayout={({ nativeEvent }) => (box.current.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        box.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
        onChange(valueAt(event));
        // Keeps Android's scroll view from taking the drag.
        return true;
      }}
      onResponderMove={(event) => {
        if (valueAt(event) !== value) onChange(valueAt(event));
      }}
      style={styles.target}
    >
      <View style={styles.track}>
        <View style={[styles.filled, { width: `${value}%` }]} />
        <View style={styles.thumb} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { height: size.target, justifyContent: 'center', paddingHorizontal: THUMB / 2 },
  track: {
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    height: 10,
    borderRadius: 5,
    backgroundColor: tints.line,
  },
  filled: { height: 10, borderRadius: 5, backgroundColor: colours.pine },
  thumb: {
    width: THUMB,
    height: THUMB,
    marginHorizontal: -THUMB / 2,
    borderRadius: THUMB / 2,
    borderWidth: 3,
    borderColor: colours.pine,
    backgroundColor: colours.card,
  },
});
