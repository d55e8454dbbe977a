import SystemSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colours, size, tints } from '@/constants/theme';

export interface SliderProps {
  label: string;
  /** From 0 to 100. */
  value: number;
  step: number;
  onChange: (value: number) => void;
  testID: string;
}

export function Slider({ label, onChange, ...slider }: SliderProps): ReactElement {
  return (
    <SystemSlider
      {...slider}
      accessibilityLabel={label}
      maximumValue={100}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={colours.pine}
      maximumTrackTintColor={colours.wood}
      thumbTintColor={tints.outline}
      style={styles.target}
    />
  );
}

const styles = StyleSheet.create({
  // The library styles a wrapper. As a row, it stretches the slider inside to a thumb's height.
  target: { height: size.target, flexDirection: 'row' },
});
