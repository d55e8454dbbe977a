import type { ReactElement } from 'react';

import { rocketArt } from '@/assets/art/rocket';
import { Piece } from '@/toykit/pieces/Piece';
import { Spot, spotAt } from '@/toykit/pieces/Spot';
import { Scenery } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { offset, rectAround } from '@/utils/geometry';

import { padAt, SHIP_WIDTH, standingAt } from './layout';
import { Ship } from './Ship';
import { Sky } from './Sky';
import { useVoyage } from './useVoyage';
import { CREW, isGrounded, type Member } from './voyage';
import { Worlds } from './Worlds';

const LOOKS = {
  astronaut: { sound: 'pick', size: 108 },
  dog: { sound: 'dog', size: 76 },
  alien: { sound: 'alien', size: 92 },
} as const;

export function Rocket(): ReactElement {
  const stage = useStage();
  const { voice } = usePlay();
  const [voyage, take] = useVoyage();
  const on = isGrounded(voyage) ? voyage.world : undefined;
  const cabin = offset(padAt(stage), 0, -112);
  const hatch = rectAround(cabin, SHIP_WIDTH, 220);
  const crater = offset(standingAt(stage, 'alien'), 0, 50);

  const board = (member: Member): void => {
    voice.sound('door');
    take({ type: 'board', member });
  };

  return (
    <>
      <Worlds on={on} />
      <Sky voyage={voyage} take={take} />
      <Spot name="rocket" box={hatch} />
      {on === 'moon' && <Scenery art={rocketArt.crater} at={crater} size={116} layer={-1} />}
      {on === 'moon' && voyage.crew.alien === 'hiding' && (
        <Piece
          name="feelers"
          word="peekaboo"
          sound="pop"
          art={rocketArt.feelers}
          at={offset(crater, 0, -26)}
          size={60}
          idle="sway"
          onTouch={() => take({ type: 'meet' })}
        />
      )}
      {CREW.map((member) => {
        const place = voyage.crew[member];
        if (!on || (place !== on && place !== 'aboard')) return null;
        const aboard = place === 'aboard';
        return (
          <Piece
            key={member}
            name={member}
            word={member}
            {...LOOKS[member]}
            art={things[member]}
            from={member === 'alien' && on === 'moon' ? crater : cabin}
            at={aboard ? cabin : standingAt(stage, member)}
            gait="leap"
            idle={on === 'moon' ? 'float' : 'breathe'}
            opacity={aboard ? 0 : 1}
            easeMs={700}
            disabled={aboard}
            onTap={() => board(member)}
            onDrop={(point) => spotAt({ hatch }, point) && board(member)}
          />
        );
      })}
      <Ship voyage={voyage} take={take} />
    </>
  );
}
