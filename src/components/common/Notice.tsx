import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, Text, View } from 'react-native';

import { faces } from '@/constants/faces';
import { colours, radius, size, space, tints } from '@/constants/theme';

import { Copy } from './Copy';

const TONES = {
  note: { wash: tints.amberWash, edge: tints.amberEdge, text: tints.amber },
  good: { wash: tints.pineWash, edge: colours.pine, text: tints.forest },
  problem: { wash: tints.brickWash, edge: tints.brick, text: tints.brick },
} as const;

export type Tone = keyof typeof TONES;

interface NoticeProps {
  /** A few bold words before the text. */
  lead?: string;
  text: string;
  tone?: Tone;
  testID?: string;
  /** A next step, such as a button. */
  children?: ReactNode;
}

/** A tinted message. Good and bad news is also spoken by a screen reader. */
export function Notice({ lead, text, tone = 'note', testID, children }: NoticeProps): ReactElement {
  const { wash, edge, text: colour } = TONES[tone];
  const isNews = tone !== 'note';
  useEffect(() => {
    if (isNews) AccessibilityInfo.announceForAccessibility(text);
  }, [isNews, text]);

  return (
    <View style={[styles.notice, { backgroundColor: wash, borderColor: edge }]}>
      <Copy testID={testID} role={isNews ? 'alert' : undefined} kind="note" colour={colour}>
        {lead && <Text style={faces.strong}>{lead} </Text>}
        {text}
      </Copy>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radius.row,
    borderWidth: size.outline,
    padding: space.medium,
    gap: space.small,
  },
});
