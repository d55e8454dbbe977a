import type { ReactElement } from 'react';

import { effectsArt } from '@/assets/art/effects';
import { Piece } from '@/toykit/pieces/Piece';
import { Shade } from '@/toykit/pieces/Shade';
import { Scenery } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { useStage } from '@/toykit/stage/stage';
import { offset, type Point } from '@/utils/geometry';

import { positionOf } from './layout';

const STARS = [
  { name: 'star0', sound: 'note_0', size: 60 },
  { name: 'star1', sound: 'note_2', size: 68 },
  { name: 'star2', sound: 'note_3', size: 50 },
] as const;

/** The dark, and the stars that drift down into it. */
export function Night({ dark, lamp }: { dark: boolean; lamp: Point }): ReactElement {
  const stage = useStage();
  return (
    <>
      <Scenery
        art={effectsArt.glow}
        at={offset(lamp, 0, -20)}
        size={170}
        layer={-3}
        opacity={dark ? 0 : 1}
      />
      <Shade box={stage.bleed} dark={dark} layer={3} />
      {stage.pick([0.5], [0.25, 0.75]).map((across) => (
        <Scenery
          key={across}
          art={effectsArt.starfield}
          at={stage.at(across, 0.22)}
          size={360}
          depth={0}
          layer={4}
          opacity={dark ? 1 : 0}
          easeMs={1600}
        />
      ))}
      {dark &&
        STARS.map((star) => (
          <Piece
            key={star.name}
            {...star}
            word="star"
            art={things.star}
            from={offset(positionOf(stage, star.name), 0, -90)}
            at={positionOf(stage, star.name)}
            layer={4}
            gait="drift"
            idle="float"
            reaction="spin"
          />
        ))}
    </>
  );
}
