import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { size } from '@/constants/theme';
import { useShieldedPress } from '@/touch/doubleTap';

import { chunky } from './outlines';

export interface TouchableProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'link' | 'radio' | 'switch';
  checked?: boolean;
  disabled?: boolean;
  /** Outlines it in this colour, on a thick lower edge that it sinks into when pressed. */
  edge?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface KeyPress {
  key: string;
  preventDefault: () => void;
}

/** In a browser the space bar works by itself only on buttons. */
function onSpaceBar(act: () => void): { onKeyDown: (event: KeyPress) => void } {
  return {
    onKeyDown: (event) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      act();
    },
  };
}

/** Everything a grown-up can press: labelled, thumb-sized and reachable by keyboard. */
export function Touchable({
  label,
  role = 'button',
  checked,
  edge,
  style,
  ...rest
}: TouchableProps): ReactElement {
  const press = useShieldedPress(rest.onPress);
  return (
    <Pressable
      accessibilityRole={role}
      aria-label={label}
      aria-checked={checked}
      {...(checked === undefined ? null : onSpaceBar(rest.onPress))}
      style={({ pressed }) => [
        styles.target,
        edge ? chunky(edge, pressed) : pressed && styles.dimmed,
        style,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
      onPress={press}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  dimmed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
