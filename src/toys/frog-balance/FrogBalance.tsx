import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { frogBalanceArt } from '@/assets/art/frog_balance';
import { colours } from '@/constants/theme';
import { Spot } from '@/toykit/pieces/Spot';
import { Scenery } from '@/toykit/pieces/Sprite';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { useStage, type Stage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { offset, rectAround, type Point } from '@/utils/geometry';
import { useLatest } from '@/utils/useLatest';

import { Fly } from './Fly';
import { layOut, SWAY_SHARE, type PondLayout } from './layout';
import { Pad } from './Pad';
import { difference, heavierSide, shownTotal, SIDES, type Rider } from './pond';
import { RiderPiece, type Mood } from './RiderPiece';
import { Scales } from './Scales';
import { banksAndLeaves } from './scenery';
import { homeOf, seatsOf, type Seat } from './seats';
import { Cloud, Sun } from './Sky';
import { restingAngle, swayAt } from './tilt';
import { useBeam } from './useBeam';
import { useCommentary } from './useCommentary';
import { usePicked } from './usePicked';
import { usePond } from './usePond';
import { WaterLife } from './WaterLife';

interface ChoiceProps {
  rider: Rider;
  seat: Seat;
  layout: PondLayout;
}

/** A halo round the picked rider. One picked on a pad can also be sent to its empty leaf. */
function Choice({ rider, seat, layout }: ChoiceProps): ReactElement {
  const { pack } = usePlay();
  const size = Math.max(seat.width, seat.height) * 1.4;
  return (
    <>
      <Scenery testID="picked" art={frogBalanceArt.halo} at={seat} size={size} layer="ground" />
      {rider.place !== 'water' && (
        <Spot name="water" label={pack.text('water')} box={rectAround(homeOf(rider, layout), 68)} />
      )}
    </>
  );
}

export function FrogBalance(): ReactElement {
  const stage = useStage();
  const { cast, pond, dispatch } = usePond();
  const [sleepy, setSleepy] = useState(false);
  const layout = useMemo(() => layOut(stage, cast), [stage, cast]);
  const sheets = useCallback((cut: Stage) => banksAndLeaves(cut, layout, cast), [layout, cast]);
  const seats = useMemo(() => seatsOf(pond, layout), [pond, layout]);
  const lean = difference(pond);
  const heavier = heavierSide(pond);
  const beam = useBeam(lean, layout.arm);
  const swayRest = useMemo(() => swayAt(restingAngle(lean), layout.arm), [lean, layout]);
  const { singing, counted, meant, speaker } = useCommentary(pond);
  const { pickedId, onTouch } = usePicked();

  const seated = pond.map((rider, index) => {
    const seat = seats[index] ?? homeOf(rider, layout);
    const share = SWAY_SHARE[rider.place];
    return { rider, seat, resting: offset(seat, swayRest.x * share, swayRest.y * share) };
  });
  const picked = seated.find(({ rider }) => rider.id === pickedId);
  const mouths = useLatest((): Point[] =>
    seated
      .filter(({ rider }) => !sleepy && rider.kind === 'frog' && rider.doing === 'sitting')
      .map(({ resting }) => resting),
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
          lit={!!picked && picked.rider.place !== side}
          sway={beam.sway}
          {...{ side, layout, swayRest, speaker }}
        />
      ))}
      {seated.map(({ rider, seat }) => (
        <RiderPiece
          key={rider.id}
          {...seat}
          mood={moodOf(rider)}
          litSpot={counted?.id === rider.id ? counted.spot : undefined}
          sway={beam.sway}
          swayRest={rider.place === 'water' ? undefined : swayRest}
          {...{ rider, layout, onTouch, dispatch }}
        />
      ))}
      {picked && (
        <Choice rider={picked.rider} seat={{ ...picked.seat, ...picked.resting }} layout={layout} />
      )}
      <Fly mouths={mouths} />
    </>
  );
}
