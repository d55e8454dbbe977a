import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { wordsArt } from '@/assets/art/words';
import { Picture } from '@/components/common/Picture';
import { useMenuText } from '@/i18n/menus/useMenuText';
import type { Tile } from '@/i18n/spellings/spelling';
import { Spot } from '@/toykit/pieces/Spot';
import { orderOf } from '@/toykit/stage/layers';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { useStageTarget } from '@/toykit/stage/useStageTarget';
import { centreOf, inset, type Rect } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

import type { Table } from './building';
import type { Row } from './layout';
import { Lettering } from './Lettering';
import { sayTile } from './TilePiece';

const PENCIL = '#A68D66';
const FADE_MS = 700;

interface SlotProps {
  index: number;
  tile: Tile;
  box: Rect;
  /** Whether a touch on it can be heard. */
  speaks: boolean;
  empty: boolean;
}

/** An empty slot says the sound that it is waiting for, so that a word can be spelt by ear. */
function Slot({ index, tile, box, speaks, empty }: SlotProps): ReactElement {
  const t = useMenuText();
  const { voice, sparks } = usePlay();
  useStageTarget({
    box: () => (speaks ? box : null),
    layer: orderOf('back'),
    press: () => {
      if (!tile.sound) voice.sound('tap');
      voice.withoutSilence(() => sayTile(voice, tile));
      sparks.ripple(centreOf(box));
    },
  });
  return (
    <Spot
      name={`tile-${index}`}
      box={box}
      glow={empty ? inset(box, -3) : null}
      label={t('words.place', { place: index + 1 })}
    />
  );
}

interface OutlineProps {
  tiles: readonly Tile[];
  slots: Table['slots'];
  row: Row;
  lettered: boolean;
  /** The slots are hidden once the word has closed up. */
  gone: boolean;
  speaks: boolean;
}

/** The word's slots, each with its letter pencilled in. */
export const Outline = memo(function Outline({
  tiles,
  slots,
  row,
  lettered,
  gone,
  speaks,
}: OutlineProps): ReactElement {
  const { toWindow } = useStage();
  const boxOf = (index: number): Rect => toWindow(row.slot(index));
  return (
    <>
      <View aria-hidden style={[styles.sheet, { opacity: gone ? 0 : 1 }]}>
        {tiles.map((_, index) => (
          <View key={index} style={placedAt(boxOf(index))}>
            <Picture art={wordsArt.slot} width={boxOf(index).width} />
          </View>
        ))}
        <Animated.View
          testID="pencilled"
          style={{
            ...styles.sheet,
            opacity: lettered ? 1 : 0,
            transitionProperty: 'opacity',
            transitionDuration: FADE_MS,
          }}
        >
          {tiles.map((tile, index) => (
            <View key={index} style={placedAt(boxOf(index))}>
              <Lettering tile={tile} size={row.fontSize} colour={PENCIL} />
            </View>
          ))}
        </Animated.View>
      </View>
      {tiles.map((tile, index) => (
        <Slot
          key={index}
          {...{ index, tile, speaks }}
          box={row.slot(index)}
          empty={slots[index] === null}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  sheet: { ...StyleSheet.absoluteFillObject, zIndex: orderOf('back') },
});
