import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tile } from '@/i18n/spellings/spelling';
import { Writing } from '@/toykit/pieces/Writing';
import { useStage } from '@/toykit/stage/stage';

interface LetteringProps {
  tile: Tile;
  size: number;
  colour?: string;
}

/** A tile's text, with its pinyin small beneath. */
export function Lettering({ tile, size, colour }: LetteringProps): ReactElement {
  const { unit } = useStage();
  return (
    // Wider than any text, so that none wraps.
    <View style={{ width: 3 * size * unit }}>
      <Writing size={size} colour={colour}>
        {tile.text}
      </Writing>
      {tile.pinyin && (
        <View style={{ marginTop: -size * unit * 0.18 }}>
          <Writing size={size * 0.3} colour={colour} script="latin">
            {tile.pinyin}
          </Writing>
        </View>
      )}
    </View>
  );
}
