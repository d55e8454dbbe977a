import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, size, tints } from '@/constants/theme';

import { Glyph } from './Glyph';
import type { TouchableProps } from './Touchable';

/** What a row's role ends it with: a switch, a tick or an arrow. */
export function RowEnding({
  role,
  checked,
}: Pick<TouchableProps, 'role' | 'checked'>): ReactElement {
  switch (role) {
    case 'switch':
      return (
        <View style={[styles.round, styles.track, checked && styles.slid]}>
          <View style={[styles.round, styles.knob]} />
        </View>
      );
    case 'radio':
      return (
        <View style={[styles.round, checked && styles.ticked]}>
          {checked && <Glyph name="tick" size={18} colour={colours.card} />}
        </View>
      );
    default:
      return (
        <View style={styles.round}>
          <Glyph name={role === 'link' ? 'outside' : 'forward'} size={17} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  round: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    borderWidth: size.outline,
    borderColor: tints.outline,
    backgroundColor: colours.paper,
  },
  track: { width: 52, padding: 2, alignItems: 'flex-start', backgroundColor: colours.sand },
  slid: { alignItems: 'flex-end', backgroundColor: colours.leaf },
  knob: { width: 24, height: 24, backgroundColor: colours.card },
  ticked: { backgroundColor: colours.pine },
});
