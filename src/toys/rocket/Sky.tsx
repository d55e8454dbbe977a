import type { Dispatch, ReactElement } from 'react';

import { rocketArt } from '@/assets/art/rocket';
import { Piece } from '@/toykit/pieces/Piece';
import { things } from '@/toykit/pieces/things';
import { useStage } from '@/toykit/stage/stage';

import { orbitOf, SCENE_CHANGE_MS } from './layout';
import { isGrounded, type Step, type Voyage } from './voyage';

/** Where each hangs in space, and where over the moon. */
const SIGHTS = [
  {
    name: 'planet',
    word: 'planet',
    sound: 'boing',
    size: 104,
    space: [0.2, 0.3],
    moon: [0.2, 0.32],
  },
  {
    name: 'star-0',
    word: 'star',
    sound: 'note_2',
    size: 52,
    space: [0.84, 0.56],
    moon: [0.74, 0.42],
  },
  {
    name: 'star-1',
    word: 'star',
    sound: 'note_4',
    size: 60,
    space: [0.68, 0.82],
    moon: [0.4, 0.21],
  },
] as const;

/** What hangs in the sky. In space, touching a world flies the rocket there. */
export function Sky({ voyage, take }: { voyage: Voyage; take: Dispatch<Step> }): ReactElement {
  const stage = useStage();
  const grounded = isGrounded(voyage);
  const starry = !grounded || voyage.world === 'moon';

  return (
    <>
      {starry &&
        SIGHTS.map(({ space, moon, ...sight }) => (
          <Piece
            key={sight.name}
            {...sight}
            art={things[sight.word]}
            at={grounded ? stage.at(moon[0], moon[1]) : stage.at(space[0], space[1])}
            travelMs={SCENE_CHANGE_MS}
            idle="float"
            reaction="spin"
          />
        ))}
      {(['earth', 'moon'] as const).map((world) => {
        const underfoot = grounded && voyage.world === world;
        return (
          <Piece
            key={world}
            name={world}
            word={world}
            sound="sparkle"
            art={world === 'moon' ? rocketArt.moon : things.earth}
            at={orbitOf(stage, grounded && !underfoot ? 'moon' : world)}
            size={grounded ? 84 : 128}
            travelMs={SCENE_CHANGE_MS}
            opacity={underfoot ? 0 : 1}
            disabled={underfoot}
            reaction="swell"
            onTouch={() => take({ type: 'approach', world })}
          />
        );
      })}
    </>
  );
}
