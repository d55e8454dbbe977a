import { memo, useCallback, type ReactElement } from 'react';

import type { SpriteMotion } from '@/toykit/motion/SpriteMotion';
import { Face } from '@/toykit/pieces/Face';
import { Piece } from '@/toykit/pieces/Piece';
import { Spot } from '@/toykit/pieces/Spot';
import { nearestPointIn, offset, type Point } from '@/utils/geometry';

import { Survey } from './Survey';
import type { Thing } from './Turn';
import type { LiveScene } from './useWorld';
import type { Item } from './world';

interface ThingPieceProps {
  id: string;
  live: LiveScene;
  seen: Survey<Thing>;
}

/** Keeps a holder's guests with it while a finger has it at `centre`. */
function carryGuests(seen: Survey, holder: string, centre: Point, live: LiveScene): void {
  const from = seen.pointOf(holder);
  for (const guest of seen.guestsOf(holder).filter((id) => !seen.item(id).held))
    live.motions
      .get(guest)
      ?.putAt(offset(seen.pointOf(guest), centre.x - from.x, centre.y - from.y));
}

function holderItemOf(seen: Survey, id: string): Item {
  return seen.item(seen.seatOf(id)?.holder ?? '');
}

function ThingView({ id, live, seen }: ThingPieceProps): ReactElement {
  const { scene, world, happen, motions } = live;
  const { stage } = seen;
  const item = seen.item(id);
  const thing = seen.thing(id);
  const keepMotion = useCallback(
    (motion: SpriteMotion | null) => void motions.set(id, motion),
    [motions, id],
  );

  const { word, art, sound = 'knock', size, height, idle } = seen.poseOf(id);
  const { layer, depth } = seen.stackOf(id);
  const face = seen.fittedTo(id)?.shown === 'window' && art;
  const { Over, slots } = thing;
  const moves = seen.is(id, 'moves');
  const keepTo = (point: Point): Point =>
    thing.range && seen.keepsToLane(id) ? nearestPointIn(thing.range(stage), point) : point;
  const drag = (at: Point): void => {
    if (slots) carryGuests(new Survey(scene, stage, world.getState()), id, keepTo(at), live);
    if (thing.dragged) happen({ dragged: id, at });
  };

  return (
    <>
      {slots && <Spot name={id} box={seen.boxOf(id)} />}
      <Piece
        name={id}
        word={word}
        sound={sound}
        art={face ? undefined : art}
        size={size}
        height={height}
        idle={idle}
        flipped={seen.isFlipped(id)}
        layer={layer}
        depth={depth}
        at={seen.pointOf(id)}
        from={item.trip?.from}
        gait={item.trip?.gait}
        travelMs={item.trip?.ms}
        reaction={thing.reaction}
        cue={item.reactions}
        disabled={item.inFlight}
        carried={holderItemOf(seen, id).held}
        motionRef={keepMotion}
        onTouch={() => happen({ touched: id })}
        onHeld={(is) => happen({ held: id, is })}
        onTap={moves ? () => happen({ tapped: id }) : undefined}
        onDrop={moves ? (at) => happen({ dropped: id, at }) : undefined}
        onDrag={drag}
        keepTo={keepTo}
      >
        {face ? (
          <Face art={face} size={size} whole={!thing.upright} />
        ) : (
          Over && <Over item={item} />
        )}
      </Piece>
    </>
  );
}

/** It renders when its own item changes, or its holder's, or the stage, and at no other time. */
export const ThingPiece = memo(
  ThingView,
  ({ seen: before }, { seen, id }) =>
    seen.stage === before.stage &&
    seen.item(id) === before.item(id) &&
    holderItemOf(seen, id) === holderItemOf(before, id),
);
