import { memo, useCallback, type ReactElement } from 'react';

import type { SpriteMotion } from '@/toykit/motion/SpriteMotion';
import { Face } from '@/toykit/pieces/Face';
import { Piece } from '@/toykit/pieces/Piece';
import { Spot } from '@/toykit/pieces/Spot';
import { useStage } from '@/toykit/stage/stage';
import { nearestPointIn, offset, type Point } from '@/utils/geometry';
import { useDeferredStore } from '@/utils/useDeferredStore';

import { Survey } from './Survey';
import type { Thing } from './Turn';
import type { LiveScene } from './useWorld';
import type { World } from './world';

interface ThingPieceProps {
  id: string;
  live: LiveScene;
}

/** Keeps a holder's guests with it while a finger has it at `centre`. */
function carryGuests(seen: Survey, holder: string, centre: Point, live: LiveScene): void {
  const from = seen.pointOf(holder);
  for (const guest of seen.guestsOf(holder).filter((id) => !seen.item(id).held))
    live.motions
      .get(guest)
      ?.putAt(offset(seen.pointOf(guest), centre.x - from.x, centre.y - from.y));
}

/** It renders when its own item changes, or its holder's, and at no other time. */
export const ThingPiece = memo(function ThingPiece({ id, live }: ThingPieceProps): ReactElement {
  const { scene, world, happen, motions } = live;
  const stage = useStage();
  const survey = (): Survey<Thing> => new Survey(scene, stage, world.getState());
  const seen = survey();
  const [thing, item, holder = ''] = [seen.thing(id), seen.item(id), seen.seatOf(id)?.holder];
  useDeferredStore(
    world,
    useCallback(({ items }: World) => items[id], [id]),
  );
  useDeferredStore(
    world,
    useCallback(({ items }: World) => items[holder], [holder]),
  );
  const keepMotion = useCallback(
    (motion: SpriteMotion | null) => void motions.set(id, motion),
    [motions, id],
  );

  const { word, art, sound = 'knock', size, height, idle } = seen.poseOf(id);
  const { layer, depth } = seen.stackOf(id);
  const face = seen.fittedTo(id)?.shown === 'window' && art;
  const { Over, slots } = thing;
  const range = thing.range?.(stage);
  const keepTo = (point: Point): Point =>
    range && seen.keepsToLane(id) ? nearestPointIn(range, point) : point;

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
        carried={seen.item(holder).held}
        motionRef={keepMotion}
        onTouch={() => happen({ touched: id })}
        {...(seen.is(id, 'moves') && {
          onHeld: (is) => happen({ held: id, is }),
          onTap: () => happen({ tapped: id }),
          onDrop: (at) => happen({ dropped: id, at }),
          onDrag: (at) => {
            if (slots) carryGuests(survey(), id, keepTo(at), live);
            if (thing.dragged) happen({ dragged: id, at });
          },
          keepTo,
        })}
      >
        {face ? (
          <Face art={face} size={size} whole={!thing.upright} />
        ) : (
          Over && <Over item={item} />
        )}
      </Piece>
    </>
  );
});
