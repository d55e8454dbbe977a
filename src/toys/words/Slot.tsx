import { memo, type ReactElement } from 'react';

import { useMenuText } from '@/i18n/menus/useMenuText';
import type { Tile } from '@/i18n/spellings/spelling';
import { Spot } from '@/toykit/pieces/Spot';
import { orderOf } from '@/toykit/stage/layers';
import { usePlay } from '@/toykit/stage/toy';
import { useStageTarget } from '@/toykit/stage/useStageTarget';
import { afterFrame } from '@/utils/afterFrame';
import { centreOf, inset } from '@/utils/geometry';

import type { Row } from './layout';
import { sayTile } from './TilePiece';

interface SlotProps {
  index: number;
  /** The one that belongs in it. */
  tile: Tile;
  row: Row;
  empty: boolean;
}

/** An empty slot says the sound that it is waiting for, so that a word can be spelt by ear. */
export const Slot = memo(function Slot({ index, tile, row, empty }: SlotProps): ReactElement {
  const t = useMenuText();
  const { voice, sparks } = usePlay();
  const box = row.slot(index);
  const answer = (): void => {
    if (!tile.sound) voice.sound('tap');
    sayTile(voice, tile);
    sparks.ripple(centreOf(box));
  };
  useStageTarget({
    box: () => (empty ? box : null),
    layer: orderOf('back'),
    press: () => voice.withoutSilence(() => afterFrame(answer)),
  });
  return (
    <Spot
      name={`tile-${index}`}
      box={box}
      glow={empty ? inset(box, -3) : null}
      label={t('words.place', { place: index + 1 })}
    />
  );
});
