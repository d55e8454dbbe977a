import SystemSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colours, size, tints } from '@/constants/theme';

import { onKeys } from './keys';

const STEP = 5;

interface SliderProps {
  label: string;
  /** From 0 to 100. */
  value: number;
  onChange: (value: number) => void;
  testID: string;
}

/** The platform's slider. In a browser the library has no keys and speaks no value, so these are added. */
export function Slider({ label, value, onChange, testID }: SliderProps): ReactElement {
  const raise = (): void => onChange(Math.min(100, value + STEP));
  const lower = (): void => onChange(Math.max(0, value - STEP));
  return (
    <SystemSlider
      testID={testID}
      value={value}
      maximumValue={100}
      step={STEP}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={colours.pine}
      maximumTrackTintColor={colours.wood}
      thumbTintColor={tints.outline}
      style={styles.target}
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      {...onKeys({
        ArrowRight: raise,
        ArrowUp: raise,
        ArrowLeft: lower,
        ArrowDown: lower,
        Home: () => onChange(0),
        End: () => onChange(100),
      })}
    />
  );
}

const styles = StyleSheet.create({
  // The library styles a wrapper. As a row, it stretches the slider inside to a thumb's height.
  target: { height: size.target, flexDirection: 'row' },
});
