import { memo, useEffect, useMemo, useState, type Dispatch, type ReactElement } from 'react';

import { frogBalanceArt } from '@/assets/art/frog_balance';
import type { SoundName } from '@/assets/sounds';
import type { Art } from '@/components/common/Picture';
import { colours } from '@/constants/theme';
import { Piece } from '@/toykit/pieces/Piece';
import { things } from '@/toykit/pieces/things';
import { usePlay } from '@/toykit/stage/toy';
import { distance, offset, type Point } from '@/utils/geometry';
import { lightTick } from '@/utils/haptics';
import { useTimers } from '@/utils/timers';
import { useLatest } from '@/utils/useLatest';

import { Eyelids } from './Eyelids';
import { nearerSide, placeUnder, restingAt, type PondLayout } from './layout';
import { Markings } from './Markings';
import type { Move, Rider } from './pond';
import type { Seat } from './seats';
import { riding, type Ride } from './useRide';
import type { FrogWeight } from './weights';

const FLIGHT_MS = { leaping: 480, dropping: 200, sitting: 240, lifted: 0 };
/** Before a leap. The touch has its answer first, and the piles make room a moment later. */
const CROUCH_MS = 80;
/** A finger must carry it this far before its weight leaves the pad. */
const LIFT_OFF = 30;
/** Frogs on the pads look across at each other. */
const LOOKS = { left: 'right', right: 'left', water: 'ahead' } as const;
const LANDINGS: Partial<Record<Rider['kind'], SoundName>> = {
  feather: 'swish',
  ball: 'boing',
  balloon: 'swish',
  key: 'ding',
  bell: 'bell',
  stone: 'knock',
  mouse: 'mouse',
  bird: 'bird',
};

export type Mood = 'awake' | 'asleep' | 'singing';

function artOf({ kind, weight, place }: Rider, mood: Mood, dangles: boolean): Art {
  if (kind === 'feather' || kind === 'balloon') return frogBalanceArt[kind];
  if (kind !== 'frog') return things[kind];
  const seated = mood === 'awake' ? LOOKS[place] : mood;
  return frogBalanceArt[`frog_${weight as FrogWeight}_${dangles ? 'dangling' : seated}`];
}

/** Its seat comes as plain numbers, so that an unmoved rider is not rendered again. */
interface RiderPieceProps extends Seat {
  rider: Rider;
  mood: Mood;
  /** Whether a seated frog that is awake has its eyelids. */
  blinks: boolean;
  litSpot?: number;
  layout: PondLayout;
  /** Only for one that is on a pad. */
  ride?: Ride;
  onTouch: (id: string) => void;
  dispatch: Dispatch<Move>;
}

/** A frog or a thing. It is dragged or leaps, and it weighs from landing until it is lifted off. */
export const RiderPiece = memo(function RiderPiece(props: RiderPieceProps): ReactElement {
  const { rider, x, y, width, height, depth, mood, litSpot, layout, ride, dispatch } = props;
  const { id, kind, weight, known, place, doing, turn } = rider;
  const { voice, sparks, pack } = usePlay();
  const timers = useTimers();
  const [inHand, setInHand] = useState(false);
  const [turnAtOpening] = useState(turn);
  const seat = { x, y };
  const feet = useLatest(offset(seat, 0, height * 0.3));
  const inTheAir = doing === 'leaping' || doing === 'dropping';
  const isFrog = kind === 'frog';

  useEffect(() => {
    if (!inTheAir) return undefined;
    const land = (): void => {
      dispatch({ type: 'land', id });
      voice.sound(place === 'water' ? 'splash' : (LANDINGS[kind] ?? 'drop'));
      if (place !== 'water') lightTick();
      else sparks.burst(feet.current, { colour: colours.sky, count: 4, size: 11 });
    };
    timers.after(FLIGHT_MS[doing], land, 'flight');
    return () => timers.cancel('flight');
  }, [inTheAir, doing, place, turn, id, kind, dispatch, feet, timers, voice, sparks]);

  const touch = (): void => {
    // As a `sound` it would keep the name waiting, and a tapped thing is soon on its way.
    if (!isFrog) voice.sound('pick');
    props.onTouch(id);
  };
  const hold = (held: boolean): void => {
    setInHand(held);
    timers.cancel('crouch');
    if (held && inTheAir) dispatch({ type: 'lift', id });
    if (!held) dispatch({ type: 'letGo', id });
  };
  const carry = (centre: Point): void => {
    if (!ride || doing === 'lifted') return;
    const resting = restingAt(seat, place, ride.rest);
    if (distance(centre, resting) > LIFT_OFF) dispatch({ type: 'lift', id });
  };
  const tap = (): void =>
    dispatch({ type: 'leap', id, place: place === 'water' ? nearerSide(seat, layout) : 'water' });
  const drop = (centre: Point): void => {
    const move = { id, place: placeUnder(centre, layout) };
    if (inHand) return dispatch({ type: 'drop', ...move });
    // A second tap placed it, so it has the whole way to leap.
    timers.after(CROUCH_MS, () => dispatch({ type: 'leap', ...move }), 'crouch');
  };

  const dangles = doing === 'lifted' || doing === 'leaping' || (inHand && place === 'water');
  const hasLids = props.blinks && mood === 'awake' && !dangles;
  const isMarked = litSpot !== undefined || (!isFrog && known);
  const overlay = useMemo(() => {
    if (!hasLids && !isMarked) return undefined;
    return (
      <>
        {hasLids && <Eyelids weight={rider.weight as FrogWeight} width={width} />}
        {isMarked && <Markings {...{ rider, litSpot, width, height }} />}
      </>
    );
  }, [hasLids, isMarked, rider, litSpot, width, height]);
  const name = pack.text(kind);
  const amount = weight < 0 ? pack.text('pulls_up') : pack.text(`number_${weight}`);

  return (
    <Piece
      name={id}
      label={known ? `${name}, ${amount}` : name}
      word={isFrog ? undefined : kind}
      sound={isFrog ? `croak_${weight as FrogWeight}` : undefined}
      art={artOf(rider, mood, dangles)}
      {...riding(seat, place, ride)}
      size={width}
      layer={inTheAir ? 'air' : 'front'}
      depth={depth}
      gait={doing === 'leaping' ? 'leap' : 'glide'}
      travelMs={FLIGHT_MS[doing]}
      idle={isFrog ? 'breathe' : undefined}
      reaction={mood === 'singing' ? 'hop' : 'squash'}
      cue={doing === 'sitting' && (mood === 'singing' ? 'song' : turn !== turnAtOpening && turn)}
      picks
      onTouch={touch}
      onHeld={hold}
      onDrag={carry}
      onTap={tap}
      onDrop={drop}
    >
      {overlay}
    </Piece>
  );
});
