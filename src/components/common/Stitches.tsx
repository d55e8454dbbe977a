import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { tints } from '@/constants/theme';

/** A dashed line between a card's rows. It is drawn, since iOS cannot dash one side of a border. */
export function Stitches(): ReactElement {
  return (
    <View aria-hidden style={styles.line}>
      <Svg width="100%" height={2}>
        <Line x2="100%" y1={1} y2={1} stroke={tints.line} strokeWidth={2} strokeDasharray="6 4" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ line: { height: 2, marginHorizontal: 14 } });
