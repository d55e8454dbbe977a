import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { faces } from '@/constants/faces';
import { colours, tints } from '@/constants/theme';

interface CopyProps extends TextProps {
  kind?: keyof typeof kinds;
  colour?: string;
  centred?: boolean;
}

const HEADING_LEVELS: Partial<Record<keyof typeof kinds, number>> = {
  title: 1,
  heading: 2,
};

/** Text on the grown-ups' screens. It follows the system's text size up to 200%, and always wraps. */
export function Copy({ kind = 'body', colour, centred, style, ...rest }: CopyProps): ReactElement {
  const level = HEADING_LEVELS[kind];
  return (
    <Text
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="hangul-word"
      {...(level ? { accessibilityRole: 'header', 'aria-level': level } : null)}
      style={[
        styles.base,
        kinds[kind],
        colour ? { color: colour } : null,
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}

const kinds = StyleSheet.create({
  title: { ...faces.title, fontSize: 24, lineHeight: 29 },
  heading: { ...faces.title, fontSize: 19, lineHeight: 24 },
  figure: { ...faces.title, fontSize: 27, lineHeight: 33 },
  action: { ...faces.button, fontSize: 18, lineHeight: 23 },
  strong: { ...faces.strong, fontSize: 17, lineHeight: 23 },
  body: { ...faces.text, fontSize: 16, lineHeight: 22, color: colours.ink },
  note: { ...faces.text, fontSize: 15, lineHeight: 21, color: tints.detail },
  label: { ...faces.strong, fontSize: 14, lineHeight: 20 },
});

const styles = StyleSheet.create({
  base: { color: tints.outline, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
