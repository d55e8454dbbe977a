import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, size, space, tints } from '@/constants/theme';

import { Copy } from './Copy';

/** The wooden board, nailed at both ends, that names a card. */
export function TitleBoard({ title }: { title: string }): ReactElement {
  return (
    <View style={styles.board}>
      <View style={styles.grain} />
      <View style={styles.nail} />
      <Copy kind="heading" centred colour={tints.plankText} style={styles.title}>
        {title}
      </Copy>
      <View style={styles.nail} />
    </View>
  );
}

const styles = StyleSheet.create({
  board: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderBottomWidth: size.outline,
    borderColor: tints.outline,
    backgroundColor: tints.plank,
  },
  grain: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 7,
    bottom: 6,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: tints.plankGrain,
  },
  nail: { width: 7, height: 7, borderRadius: 4, backgroundColor: colours.bark },
  title: { flex: 1 },
});
