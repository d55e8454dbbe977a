import { useEffect, useState, type ReactElement } from 'react';

import { colours } from '@/constants/theme';
import { useTimers } from '@/utils/timers';

import { Layer, Lines } from './Lines';
import type { Glyph } from './strokes/glyph';

export const PICTURE_ALONE_MS = 900;
const FRAMES = 36;
const FRAME_MS = 33;
export const GROWING_MS = FRAMES * FRAME_MS;
const LINGER_MS = 450;
/** How long a picture takes to turn into its character. */
export const TURNING_MS = PICTURE_ALONE_MS + GROWING_MS + LINGER_MS;

/** A character's strokes growing out of its picture, in school order. */
export function GrowingStrokes({ glyph }: { glyph: Glyph }): ReactElement {
  const [frame, setFrame] = useState(0);
  const timers = useTimers();
  useEffect(() => {
    for (let next = 1; next <= FRAMES; next++) {
      timers.after(PICTURE_ALONE_MS + next * FRAME_MS, () => setFrame(next), next);
    }
  }, [timers]);

  const grown = Math.ceil((glyph.strokes.flat().length * frame) / FRAMES);
  const lines = glyph.strokes
    .map((stroke, index) =>
      stroke.slice(0, Math.max(0, grown - glyph.strokes.slice(0, index).flat().length)),
    )
    .filter((line) => line.length > 0);
  return (
    <Layer>
      <Lines lines={lines} colour={colours.card} width={glyph.pen} />
      <Lines lines={lines} colour={colours.ink} width={glyph.pen * 0.6} />
    </Layer>
  );
}
