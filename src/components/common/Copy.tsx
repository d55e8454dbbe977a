import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colours } from '@/constants/theme';

interface CopyProps extends TextProps {
  kind?: keyof typeof kinds;
  colour?: string;
  centred?: boolean;
}

const HEADING_LEVELS: Partial<Record<keyof typeof kinds, number>> = {
  hero: 1,
  title: 1,
  heading: 2,
};

/** Text on the grown-ups' screens. It follows the system's text size up to 200%, and always wraps. */
export function Copy({ kind = 'body', colour, centred, style, ...rest }: CopyProps): ReactElement {
  const level = HEADING_LEVELS[kind];
  return (
    <Text
      maxFontSizeMultiplier={2}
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
  hero: { fontSize: 25, lineHeight: 31, fontWeight: '800' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '800' },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '800' },
  figure: { fontSize: 26, lineHeight: 32, fontWeight: '800' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23 },
  note: { fontSize: 14, lineHeight: 20, color: colours.muted },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
});

const styles = StyleSheet.create({
  base: { color: colours.ink, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
