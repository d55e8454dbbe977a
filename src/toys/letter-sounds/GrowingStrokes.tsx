import { useEffect, useState, type ReactElement } from 'react';

import { colours } from '@/constants/theme';
import { createPathStore } from '@/toykit/motion/LivePath';
import { useTimers } from '@/utils/timers';

import { Layer, LiveLines } from './Lines';
import { pathOf } from './strokes/curve';
import type { Glyph } from './strokes/glyph';

export const PICTURE_ALONE_MS = 900;
const FRAMES = 36;
const FRAME_MS = 33;
export const GROWING_MS = FRAMES * FRAME_MS;
const LINGER_MS = 450;
/** How long a picture takes to turn into its character. */
export const TURNING_MS = PICTURE_ALONE_MS + GROWING_MS + LINGER_MS;

function grownPath({ strokes }: Glyph, share: number): string {
  const grown = Math.ceil(strokes.flat().length * share);
  const lines = strokes.map((stroke, index) =>
    stroke.slice(0, Math.max(0, grown - strokes.slice(0, index).flat().length)),
  );
  return pathOf(lines.filter((line) => line.length > 0));
}

/** A character's strokes growing out of its picture, in school order. */
export function GrowingStrokes({ glyph }: { glyph: Glyph }): ReactElement {
  const [path] = useState(createPathStore);
  const timers = useTimers();
  useEffect(() => {
    const grow = (frame: number): void => {
      path.setState(grownPath(glyph, frame / FRAMES), true);
      if (frame < FRAMES) timers.after(FRAME_MS, () => grow(frame + 1), 'growth');
    };
    timers.after(PICTURE_ALONE_MS, () => grow(1), 'growth');
  }, [glyph, path, timers]);

  return (
    <Layer>
      <LiveLines path={path} colour={colours.card} width={glyph.pen} />
      <LiveLines path={path} colour={colours.ink} width={glyph.pen * 0.6} />
    </Layer>
  );
}
