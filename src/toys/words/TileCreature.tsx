import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { wordsArt } from '@/assets/art/words';
import { Picture } from '@/components/common/Picture';
import { colours } from '@/constants/theme';
import type { Tile } from '@/i18n/spellings/spelling';
import { useStage } from '@/toykit/stage/stage';

import { TILE_TALLNESS, type Row } from './layout';
import { Lettering } from './Lettering';

const PALE_INK = '#8F8B7B';

interface TileCreatureProps {
  tile: Tile;
  row: Row;
  /** How wide its paper is. It narrows as the word closes up. */
  width: number;
  /** In degrees. */
  tilt: number;
  happy: boolean;
}

/** A tile with eyes and feet. A silent one is pale, and sleeps. */
export const TileCreature = memo(function TileCreature({
  tile,
  row,
  width,
  tilt,
  happy,
}: TileCreatureProps): ReactElement {
  const full = row.tileWidth * useStage().unit;
  // The drawing has a margin for its shadow, which joined tiles overlap.
  const narrowing = Math.min(1, (width / row.tileWidth) * 1.1);

  return (
    <View
      style={[
        styles.centred,
        { width: full, height: full * TILE_TALLNESS, transform: [{ rotate: `${tilt}deg` }] },
      ]}
    >
      <View style={[StyleSheet.absoluteFill, { transform: [{ scaleX: narrowing }] }]}>
        <Picture art={wordsArt[`tile_${tile.sound ? tile.kind : 'silent'}`]} width={full} />
        {happy && !!tile.sound && (
          <Picture art={wordsArt.eyes_happy} width={full} placing={styles.eyes} />
        )}
      </View>
      <Lettering tile={tile} size={row.fontSize} colour={tile.sound ? colours.ink : PALE_INK} />
    </View>
  );
});

const styles = StyleSheet.create({
  eyes: { position: 'absolute', top: 0 },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
