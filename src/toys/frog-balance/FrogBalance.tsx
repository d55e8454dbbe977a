import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { colours } from '@/constants/theme';
import { Spot } from '@/toykit/pieces/Spot';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { useStage, type Stage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { rectAround, type Point } from '@/utils/geometry';
import { useLatest } from '@/utils/useLatest';

import { Fly } from './Fly';
import { layOut, restingAt } from './layout';
import { Pad } from './Pad';
import { difference, heavierSide, shownTotal, SIDES, type Rider } from './pond';
import { RiderPiece, type Mood } from './RiderPiece';
import { Scales } from './Scales';
import { banksAndLeaves } from './scenery';
import { homeOf, seatsOf } from './seats';
import { Cloud, Sun } from './Sky';
import { useAfter } from './useAfter';
import { useBeam } from './useBeam';
import { useCommentary } from './useCommentary';
import { usePicked } from './usePicked';
import { usePond } from './usePond';
import { useRide } from './useRide';
import { WaterLife } from './WaterLife';

/** Nobody blinks in the first moment, so the opening does not wait for eyelids. */
const BLINKS_AFTER_MS = 1500;

export function FrogBalance(): ReactElement {
  const stage = useStage();
  const { pack } = usePlay();
  const { cast, pond, dispatch } = usePond();
  const [sleepy, setSleepy] = useState(false);
  const blinking = useAfter(BLINKS_AFTER_MS);
  const layout = useMemo(() => layOut(stage, cast), [stage, cast]);
  const sheets = useCallback((cut: Stage) => banksAndLeaves(cut, layout, cast), [layout, cast]);
  const seats = useMemo(() => seatsOf(pond, layout), [pond, layout]);
  const lean = difference(pond);
  const heavier = heavierSide(pond);
  const beam = useBeam(lean, layout.arm);
  const ride = useRide(beam, lean, layout.arm);
  const { singing, counted, meant, speaker } = useCommentary(pond);
  const { pickedId, onTouch } = usePicked();

  const seated = pond.map((rider, index) => ({
    rider,
    seat: seats[index] ?? homeOf(rider, layout),
  }));
  const picked = pond.find(({ id }) => id === pickedId);
  const mouths = useLatest((): Point[] =>
    seated
      .filter(({ rider }) => !sleepy && rider.kind === 'frog' && rider.doing === 'sitting')
      .map(({ rider, seat }) => restingAt(seat, rider.place, ride.rest)),
  );
  const moodOf = ({ id, place }: Rider): Mood => {
    if (singing && place !== 'water') return 'singing';
    return sleepy && id !== pickedId ? 'asleep' : 'awake';
  };

  return (
    <>
      <Backdrop colour={colours.sky} sheets={sheets} />
      <Sun onSleepy={setSleepy} />
      <Cloud />
      <WaterLife layout={layout} />
      <Scales {...{ layout, beam, heavier, speaker }} />
      {SIDES.map((side) => (
        <Pad
          key={side}
          total={shownTotal(pond, side)}
          verdict={!heavier ? 'the_same' : side === heavier ? 'heavier_side' : 'lighter_side'}
          meant={meant?.side === side && meant}
          lit={!!picked && picked.place !== side}
          {...{ side, layout, ride, speaker }}
        />
      ))}
      {seated.map(({ rider, seat }) => (
        <RiderPiece
          key={rider.id}
          {...seat}
          mood={moodOf(rider)}
          blinks={blinking && rider.kind === 'frog'}
          litSpot={counted?.id === rider.id ? counted.spot : undefined}
          ride={rider.place === 'water' ? undefined : ride}
          {...{ rider, layout, onTouch, dispatch }}
        />
      ))}
      {picked && picked.place !== 'water' && (
        <Spot
          name="water"
          label={pack.text('water')}
          box={rectAround(homeOf(picked, layout), 68)}
        />
      )}
      <Fly mouths={mouths} />
    </>
  );
}
