import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';

import type { SpriteMotion } from '@/toykit/motion/SpriteMotion';
import { Face } from '@/toykit/pieces/Face';
import { Piece } from '@/toykit/pieces/Piece';
import type { Layer } from '@/toykit/stage/layers';
import { useStage } from '@/toykit/stage/stage';
import { nearestPointIn, type Point } from '@/utils/geometry';

import type { Pose } from './setting';
import type { Survey } from './Survey';
import type { Thing } from './Turn';
import type { Happen } from './useWorld';
import type { Item } from './world';

/** What the pieces of one world share. It never changes. */
export interface Cast {
  happen: Happen;
  motions: Map<string, SpriteMotion | null>;
  /** Keeps a holder's guests with it while a finger moves it. */
  carry: (holder: string, centre: Point) => void;
}

/** Plain values, so that a change to one thing renders that thing alone. */
interface ThingPieceProps extends Omit<Pose, 'layer'>, Point {
  id: string;
  thing: Thing;
  item: Item;
  layer?: Layer;
  depth: number;
  flipped: boolean;
  inWindow: boolean;
  carried: boolean;
  cast: Cast;
}

export function pieceOf(seen: Survey<Thing>, id: string): Omit<ThingPieceProps, 'cast'> {
  const { word, art, sound, size, height, idle } = seen.poseOf(id);
  const holder = seen.seatOf(id)?.holder;
  return {
    ...{ id, word, art, sound, size, height, idle },
    ...seen.pointOf(id),
    ...seen.stackOf(id),
    thing: seen.thing(id),
    item: seen.item(id),
    flipped: seen.isFlipped(id),
    inWindow: seen.fittedTo(id)?.shown === 'window',
    carried: !!holder && !!seen.item(holder).held,
  };
}

export const ThingPiece = memo(function ThingPiece(props: ThingPieceProps): ReactElement {
  const { id, thing, item, x, y, inWindow, cast, art, sound = 'knock', ...look } = props;
  const { happen, motions, carry } = cast;
  const stage = useStage();
  const range = thing.range?.(stage);
  const keepTo = (point: Point): Point =>
    range?.height === 0 ? nearestPointIn(range, point) : point;
  const motion = useRef<SpriteMotion>(null);
  useLayoutEffect(() => void motions.set(id, motion.current), [motions, id]);
  const { Over } = thing;

  return (
    <Piece
      {...look}
      name={id}
      art={inWindow ? undefined : art}
      sound={sound}
      at={{ x, y }}
      from={item.trip?.from}
      gait={item.trip?.gait}
      travelMs={item.trip?.ms}
      reaction={thing.reaction}
      cue={item.reactions}
      disabled={item.inFlight}
      motionRef={motion}
      onTouch={() => happen({ touched: id })}
      {...(thing.is?.includes('moves') && {
        onHeld: (is) => happen({ held: id, is }),
        onTap: () => happen({ tapped: id }),
        onDrop: (at) => happen({ dropped: id, at }),
        onDrag: (at) => {
          if (thing.slots) carry(id, keepTo(at));
          if (thing.dragged) happen({ dragged: id, at });
        },
        keepTo,
      })}
    >
      {inWindow && art ? (
        <Face art={art} size={look.size} whole={!thing.upright} />
      ) : (
        Over && <Over item={item} />
      )}
    </Piece>
  );
});
