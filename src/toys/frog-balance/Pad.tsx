import { memo, useMemo, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { frogBalanceArt } from '@/assets/art/frog_balance';
import { Piece } from '@/toykit/pieces/Piece';
import { Spot } from '@/toykit/pieces/Spot';
import { Sprite } from '@/toykit/pieces/Sprite';
import { Writing } from '@/toykit/pieces/Writing';
import { usePlay } from '@/toykit/stage/toy';
import { offset, rectAround, type Point } from '@/utils/geometry';

import { beamEnd, padCentre, SWAY_SHARE, type PondLayout } from './layout';
import type { Side } from './pond';

interface PadProps {
  side: Side;
  /** Null while it carries a visitor of unknown weight. */
  total: number | null;
  /** It swells whenever this is a new object. */
  called: object | false;
  layout: PondLayout;
  sway: SharedValue<Point>;
  onCount: (side: Side) => void;
}

/** A lily pad at one end of the beam, with its total hanging below. */
export const Pad = memo(function Pad(props: PadProps): ReactElement {
  const { side, total, called, layout, sway, onCount } = props;
  const { pack } = usePlay();
  const { padWidth } = layout;
  const padHeight = (padWidth * 78) / 180;
  const riding = { sway, swayShare: SWAY_SHARE[side] };
  const number = useMemo(
    () => (
      <Writing testID={`total-${side}`} size={30} script="latin">
        {total ?? '?'}
      </Writing>
    ),
    [side, total],
  );

  return (
    <>
      <Spot name={side} box={rectAround(padCentre(layout, side), padWidth - 16, 100)} />
      <Sprite
        art={frogBalanceArt.pad}
        at={offset(padCentre(layout, side), 0, padHeight * 0.2)}
        size={padWidth - 12}
        layer={-1}
        reaction="swell"
        cue={called}
        {...riding}
      />
      <Piece
        name={`total-${side}`}
        label={total === null ? '?' : pack.text(`number_${total}`)}
        sound="click"
        art={frogBalanceArt.tag}
        at={offset(beamEnd(layout, side), 0, 42)}
        size={64}
        reaction="swell"
        cue={called || (total ?? -1)}
        onTouch={() => onCount(side)}
        {...riding}
      >
        {number}
      </Piece>
    </>
  );
});
