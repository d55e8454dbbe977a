import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { faces } from '@/constants/faces';
import { tints } from '@/constants/theme';

interface HeadingProps extends TextProps {
  size: number;
}

/** Child screens do not scroll, so their few words grow only so far with the system's text size. */
export const LARGEST_TEXT = 1.4;

export function Heading({ size, style, ...text }: HeadingProps): ReactElement {
  return (
    <Text
      role="heading"
      {...{ 'aria-level': 1 }}
      maxFontSizeMultiplier={LARGEST_TEXT}
      style={[styles.heading, { fontSize: size }, style]}
      {...text}
    />
  );
}

const styles = StyleSheet.create({
  heading: { maxWidth: '100%', ...faces.title, color: tints.outline, textAlign: 'center' },
});
