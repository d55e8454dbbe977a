import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, tints } from '@/constants/theme';

import { Copy } from './Copy';

export interface BadgeProps {
  text: string;
  testID?: string;
}

export function Badge({ text, testID }: BadgeProps): ReactElement {
  return (
    <View testID={testID} style={styles.badge}>
      <Copy kind="label">{text}</Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.small,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: tints.outline,
    backgroundColor: tints.pineWash,
  },
});
