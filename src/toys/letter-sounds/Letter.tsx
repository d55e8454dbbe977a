import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { colours } from '@/constants/theme';

import { Layer, Lines } from './Lines';
import { dotsOf } from './route';
import type { Tracer } from './Tracer';
import { piecesOf } from './tracing';

const CRAYONS = [colours.coral, colours.leaf, colours.purple, colours.orange, colours.deepWater];
const PAPER_EDGE = 0.24;

function crayonFor(round: number): string {
  return CRAYONS[round % CRAYONS.length] ?? colours.coral;
}

/** The only thing that is drawn again as a finger moves. */
function FreshColour({ tracer, round }: { tracer: Tracer; round: number }): ReactElement {
  const { glyph } = tracer;
  const colouring = useStore(tracer.state, (state) => state.colouring);
  const lines = piecesOf(glyph, colouring, true);
  return (
    <Layer>
      <Lines
        testID="colouring"
        lines={lines}
        colour={crayonFor(round)}
        width={glyph.pen * (1 - PAPER_EDGE)}
      />
    </Layer>
  );
}

/** The letter cut from white paper. A new round is coloured over the last, so no work is lost. */
export const Letter = memo(function Letter({ tracer }: { tracer: Tracer }): ReactElement {
  const { glyph } = tracer;
  const { strokes, pen } = glyph;
  const isAwake = useStore(tracer.state, (state) => state.isAwake);
  const round = useStore(tracer.state, (state) => state.round);
  const finished = isAwake ? round : round - 1;

  return (
    <>
      <Layer>
        <Lines
          lines={strokes}
          colour={colours.shadow}
          width={pen + 3}
          opacity={0.07}
          transform="translate(.6 2.4)"
        />
        <Lines
          lines={strokes}
          colour={colours.shadow}
          width={pen}
          opacity={0.16}
          transform="translate(.5 1.8)"
        />
        <Lines testID="letter-line" lines={strokes} colour={colours.card} width={pen} />
        {finished >= 0 && (
          <Lines
            lines={strokes}
            colour={crayonFor(finished)}
            width={pen * (1 - PAPER_EDGE)}
            opacity={isAwake ? 1 : 0.3}
          />
        )}
        {!isAwake && (
          <Lines lines={dotsOf(glyph).map((dot) => [dot])} colour={crayonFor(round)} width={4.5} />
        )}
      </Layer>
      <FreshColour tracer={tracer} round={round} />
    </>
  );
});
