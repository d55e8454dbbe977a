import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { colours, radius, space, tints } from '@/constants/theme';

import { Copy } from './Copy';

const TONES = {
  note: { wash: tints.amberWash, text: tints.amber },
  good: { wash: tints.pineWash, text: colours.pine },
  problem: { wash: tints.brickWash, text: tints.brick },
} as const;

export type Tone = keyof typeof TONES;

interface NoticeProps {
  text: string;
  tone?: Tone;
  testID?: string;
  /** A next step, such as a button. */
  children?: ReactNode;
}

/** A tinted message. Good and bad news is also spoken by a screen reader. */
export function Notice({ text, tone = 'note', testID, children }: NoticeProps): ReactElement {
  const isNews = tone !== 'note';
  useEffect(() => {
    if (isNews) AccessibilityInfo.announceForAccessibility(text);
  }, [isNews, text]);

  return (
    <View style={[styles.notice, { backgroundColor: TONES[tone].wash }]}>
      <Copy
        testID={testID}
        role={isNews ? 'alert' : undefined}
        kind="note"
        colour={TONES[tone].text}
      >
        {text}
      </Copy>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.row, padding: space.medium, gap: space.small },
});
