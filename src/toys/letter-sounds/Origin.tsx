import { useEffect, useState, type ReactElement } from 'react';

import { Scenery, Sprite } from '@/toykit/pieces/Sprite';
import { things, type Thing } from '@/toykit/pieces/things';
import { Writing } from '@/toykit/pieces/Writing';
import { centreOf, offset, type Point } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

import { GROWING_MS, PICTURE_ALONE_MS } from './GrowingStrokes';
import type { Layout } from './layout';

const LARGE = 250;
const SMALL = 50;
const FOOT = 140;

interface OriginProps {
  picture: string;
  pinyin?: string;
  layout: Layout;
  /** The middle of the character. */
  middle: Point;
  isLarge: boolean;
  /** It wiggles whenever this changes. */
  cue: number;
}

/** The picture that a character came from. It melts into the strokes, then returns by the pinyin. */
export function Origin({
  picture,
  pinyin,
  layout,
  middle,
  isLarge,
  cue,
}: OriginProps): ReactElement {
  const { board, scale } = layout;
  const foot = offset(centreOf(board), 0, FOOT * scale);
  const timers = useTimers();
  const [shown, setShown] = useState(false);
  useEffect(() => timers.after(PICTURE_ALONE_MS, () => setShown(true)), [timers]);
  const isMelting = isLarge && shown;

  return (
    <>
      <Sprite
        testID={isLarge ? 'origin-large' : 'origin-small'}
        art={things[picture as Thing]}
        at={isLarge ? middle : offset(foot, -118 * scale, 0)}
        size={LARGE * scale}
        scale={isLarge ? 1 : SMALL / LARGE}
        reaction="wiggle"
        cue={cue}
        travelMs={600}
        opacity={isMelting ? 0.08 : 1}
        easeMs={isMelting ? GROWING_MS : 500}
        layer={3}
      />
      <Scenery at={foot} size={120} height={32} layer={3} testID="pinyin">
        <Writing size={22 * scale} script="latin">
          {pinyin}
        </Writing>
      </Scenery>
    </>
  );
}
