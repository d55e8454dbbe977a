import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, space } from '@/constants/theme';

import { Copy } from './Copy';
import { Glyph } from './Glyph';

/** A short ticked list. */
export function Points({ points }: { points: string[] }): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {points.map((point) => (
        <View key={point} role="listitem" style={styles.point}>
          <Glyph name="tick" colour={colours.pine} />
          <Copy style={styles.words}>{point}</Copy>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.small },
  point: { flexDirection: 'row', gap: space.small },
  words: { flex: 1 },
});
