import { memo, useLayoutEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { colours } from '@/constants/theme';
import { createPathStore } from '@/toykit/motion/LivePath';

import { Layer, Lines, LiveLines } from './Lines';
import type { LetterShape } from './shapes';
import { pathOf } from './strokes/curve';
import type { Tracer } from './Tracer';
import { piecesOf } from './tracing';

const CRAYONS = [colours.coral, colours.leaf, colours.purple, colours.orange, colours.deepWater];
const PAPER_EDGE = 0.24;

function crayonFor(round: number): string {
  return CRAYONS[round % CRAYONS.length] ?? colours.coral;
}

/** What is coloured. Where strokes go in order, a spot of colour marks the place to begin. */
function colouredPath({ glyph, inOrder, state }: Tracer): string {
  const { colouring, isAwake } = state.getState();
  const start = inOrder && !isAwake ? piecesOf(glyph, colouring, false)[0]?.slice(0, 1) : undefined;
  return pathOf([...piecesOf(glyph, colouring, true), ...(start ? [start] : [])]);
}

/** The letter cut from white paper. A new round is coloured over the last, so no work is lost. */
export const Letter = memo(function Letter({
  tracer,
}: {
  tracer: Tracer<LetterShape>;
}): ReactElement {
  const { pen, line, dots } = tracer.glyph;
  const isAwake = useStore(tracer.state, (state) => state.isAwake);
  const round = useStore(tracer.state, (state) => state.round);
  const finished = isAwake ? round : round - 1;
  const [coloured] = useState(createPathStore);
  useLayoutEffect(() => {
    coloured.setState(colouredPath(tracer), true);
    return tracer.state.subscribe((now, before) => {
      const isSame = now.colouring === before.colouring && now.isAwake === before.isAwake;
      if (!isSame) coloured.setState(colouredPath(tracer), true);
    });
  }, [tracer, coloured]);
  const crayon = pen * (1 - PAPER_EDGE);

  return (
    <>
      <Layer>
        <Lines
          path={line}
          colour={colours.shadow}
          width={pen + 1.5}
          opacity={0.18}
          transform={[1, 0, 0, 1, 0.5, 2]}
        />
        <Lines testID="letter-line" path={line} colour={colours.card} width={pen} />
        {finished >= 0 && (
          <Lines
            path={line}
            colour={crayonFor(finished)}
            width={crayon}
            opacity={isAwake ? 1 : 0.3}
          />
        )}
        {!isAwake && <Lines path={dots} colour={crayonFor(round)} width={4.5} />}
      </Layer>
      <Layer>
        <LiveLines testID="colouring" path={coloured} colour={crayonFor(round)} width={crayon} />
      </Layer>
    </>
  );
});
