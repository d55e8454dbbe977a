import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { wordsArt } from '@/assets/art/words';
import { Picture } from '@/components/common/Picture';
import type { Tile } from '@/i18n/spellings/spelling';
import { useStage } from '@/toykit/stage/stage';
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
  const faded = useAnimatedStyle(() => ({ opacity: pencil.get() }));
  const inSlot = (index: number): ViewStyle[] => placedAt(toWindow(row.slot(index)));
  return (
    <>
      {tiles.map((_, index) => (
        <View key={index} style={inSlot(index)}>
          <Picture art={wordsArt.slot} width={row.tileWidth * unit} />
        </View>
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
