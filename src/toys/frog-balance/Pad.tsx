import { memo, useMemo, useState, type ReactElement } from 'react';

import { frogBalanceArt } from '@/assets/art/frog_balance';
import { Piece } from '@/toykit/pieces/Piece';
import { Spot } from '@/toykit/pieces/Spot';
import { Writing } from '@/toykit/pieces/Writing';
import { usePlay } from '@/toykit/stage/toy';
import { offset, rectAround } from '@/utils/geometry';

import { beamEnd, padCentre, restingAt, type PondLayout } from './layout';
import type { Side } from './pond';
import type { Speaker } from './useCommentary';
import { riding, type Ride } from './useRide';

/** A second tap this far above or below a pad means that pad. */
const SPOT_HEIGHT = 190;

interface PadProps {
  side: Side;
  /** Null while it carries a thing of unknown weight. */
  total: number | null;
  verdict: 'the_same' | 'heavier_side' | 'lighter_side';
  /** It swells whenever this is a new object. */
  meant: object | false;
  /** A rider has been picked, and could come here. */
  lit: boolean;
  layout: PondLayout;
  ride: Ride;
  speaker: Speaker;
}

/** A lily pad at one end of the beam, with its total hanging below. */
export const Pad = memo(function Pad(props: PadProps): ReactElement {
  const { side, total, verdict, meant, lit, layout, ride, speaker } = props;
  const { pack } = usePlay();
  const { padWidth } = layout;
  const centre = padCentre(layout, side);
  const shown = `${total ?? '?'}`;
  const [atOpening] = useState(shown);
  const number = useMemo(
    () => (
      <Writing testID={`total-${side}`} size={30} script="latin">
        {shown}
      </Writing>
    ),
    [side, shown],
  );

  return (
    <>
      <Spot
        name={side}
        label={`${shown}, ${pack.text(verdict)}`}
        box={rectAround(restingAt(centre, side, ride.rest), padWidth + 16, SPOT_HEIGHT)}
        glow={null}
      />
      <Piece
        name={`pad-${side}`}
        label={pack.text(verdict)}
        sound="plop"
        art={lit ? frogBalanceArt.pad_lit : frogBalanceArt.pad}
        {...riding(offset(centre, 0, padWidth * 0.083), side, ride)}
        size={padWidth}
        layer="ground"
        depth={3}
        reaction="swell"
        cue={meant}
        onTouch={() => speaker.compare(side)}
      />
      <Piece
        name={`total-${side}`}
        label={shown}
        sound="click"
        art={frogBalanceArt.tag}
        {...riding(offset(beamEnd(layout, side), 0, 42), side, ride)}
        size={64}
        height={96}
        layer="ground"
        depth={2}
        reaction="swell"
        cue={shown !== atOpening && shown}
        onTouch={() => speaker.count(side)}
      >
        {number}
      </Piece>
    </>
  );
});
