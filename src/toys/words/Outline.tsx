import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { colours } from '@/constants/theme';
import type { Tile } from '@/i18n/spellings/spelling';
import { readsWouldWait } from '@/toykit/motion/threads';
import { useStage } from '@/toykit/stage/stage';
import { inset } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

import type { Row } from './layout';
import { Lettering } from './Lettering';

const PENCIL = '#A68D66';

interface OutlineProps {
  tiles: readonly Tile[];
  row: Row;
  pencil: SharedValue<number>;
}

/** The word's slots, each with its letter pencilled in. */
export const Outline = memo(function Outline({ tiles, row, pencil }: OutlineProps): ReactElement {
  const { toWindow, unit } = useStage();
  const faded = useAnimatedStyle(() => ({ opacity: readsWouldWait() ? 1 : pencil.get() }));
  const inSlot = (index: number): ViewStyle[] => placedAt(toWindow(inset(row.slot(index), 4)));
  return (
    <>
      {tiles.map((_, index) => (
        <View key={index} style={[inSlot(index), styles.slot, { borderRadius: 14 * unit }]} />
      ))}
      <Animated.View testID="pencilled" style={[StyleSheet.absoluteFill, faded]}>
        {tiles.map((tile, index) => (
          <View key={index} style={inSlot(index)}>
            <Lettering tile={tile} size={row.fontSize} colour={PENCIL} />
          </View>
        ))}
      </Animated.View>
    </>
  );
});

const styles = StyleSheet.create({
  slot: {
    backgroundColor: colours.paper,
    borderColor: colours.wood,
    borderWidth: 2,
    borderStyle: 'dashed',
  },
});
