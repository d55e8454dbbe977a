import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colours } from '@/constants/theme';

interface HeadingProps extends TextProps {
  size: number;
}

/** Child screens do not scroll, so their few words grow only so far with the system's text size. */
export function Heading({ size, style, ...text }: HeadingProps): ReactElement {
  return (
    <Text
      role="heading"
      maxFontSizeMultiplier={1.4}
      style={[styles.heading, { fontSize: size }, style]}
      {...text}
    />
  );
}

const styles = StyleSheet.create({
  heading: { maxWidth: '100%', color: colours.ink, fontWeight: '800', textAlign: 'center' },
});
