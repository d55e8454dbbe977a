import { Fragment, type ReactElement } from 'react';

import { wordsArt } from '@/assets/art/words';
import type { Tile } from '@/i18n/spellings/spelling';
import { Spot } from '@/toykit/pieces/Spot';
import { Scenery } from '@/toykit/pieces/Sprite';
import { centreOf } from '@/utils/geometry';

import type { Row } from './layout';
import { Lettering } from './Lettering';

const PENCIL = '#A68D66';
const FADE_MS = 900;

interface OutlineProps {
  tiles: readonly Tile[];
  row: Row;
  lettered: boolean;
  /** The slots go once the word is whole. */
  gone: boolean;
}

/** The word's empty slots, each with its letter pencilled in. */
export function Outline({ tiles, row, lettered, gone }: OutlineProps): ReactElement[] {
  return tiles.map((tile, index) => {
    const box = row.slot(index);
    const place = { at: centreOf(box), size: box.width, height: box.height };
    return (
      <Fragment key={index}>
        <Scenery {...place} art={wordsArt.slot} opacity={gone ? 0 : 1} />
        <Scenery
          {...place}
          testID={`outline-${index}`}
          opacity={lettered && !gone ? 1 : 0}
          easeMs={gone ? 0 : FADE_MS}
        >
          <Lettering tile={tile} size={row.fontSize} colour={PENCIL} />
        </Scenery>
        <Spot name={`tile-${index}`} box={box} />
      </Fragment>
    );
  });
}
