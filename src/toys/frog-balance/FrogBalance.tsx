import { useCallback, useMemo, useReducer, useState, type ReactElement } from 'react';

import { colours } from '@/constants/theme';
import { IdlePaused } from '@/toykit/motion/Idle';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { band, oval, type Sheet } from '@/toykit/stage/sheets';
import { useStage, type Stage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { offset, type Point } from '@/utils/geometry';

import { Fly } from './Fly';
import type { Mood } from './FrogLook';
import { layOut, seatOf, sizeOf, SWAY_SHARE, type PondLayout } from './layout';
import { difference, play, pondFor, type Pond, type Swimmer } from './pond';
import { Scales } from './Scales';
import { Sky } from './Sky';
import { SwimmerPiece } from './SwimmerPiece';
import { restingAngle, swayAt } from './tilt';
import { useBeam } from './useBeam';
import { useCommentary } from './useCommentary';
import { useGaze } from './useGaze';
import { WaterLife } from './WaterLife';

function banksAndLeaves(stage: Stage, layout: PondLayout, cast: Pond): Sheet[] {
  const { pivot, waterline } = layout;
  const leaves = cast.map((swimmer) => {
    const size = sizeOf(swimmer, layout);
    const under = offset(seatOf(cast, swimmer, layout), 0, size * 0.4);
    return oval(under, size * 1.08, size * 0.32, colours.grass);
  });
  return [
    band(stage, pivot.y - 34, colours.mint, { height: 20, length: 460, phase: 0.45 }),
    band(stage, pivot.y + 16, colours.grass, { height: 9, phase: 0.55 }),
    band(stage, waterline - 22, colours.water, { height: 5, phase: 0.1 }),
    band(stage, (waterline + stage.height) / 2 + 4, colours.deepWater, { height: 7, phase: 0.5 }),
    ...leaves,
  ];
}

function mouthsOf(pond: Pond, layout: PondLayout): Point[] {
  const sway = swayAt(restingAngle(difference(pond)), layout.arm);
  return pond
    .filter(({ species, doing }) => species === 'frog' && doing === 'sitting')
    .map((frog) => offset(seatOf(pond, frog, layout), 0, sway.y * SWAY_SHARE[frog.place]));
}

export function FrogBalance(): ReactElement {
  const stage = useStage();
  const { ageMonths } = usePlay();
  const [cast] = useState(() => pondFor(ageMonths));
  const [pond, dispatch] = useReducer(play, cast);
  const [night, setNight] = useState(false);
  const layout = useMemo(() => layOut(stage, cast), [stage, cast]);
  const sheets = useCallback((cut: Stage) => banksAndLeaves(cut, layout, cast), [layout, cast]);
  const { beam, rocking } = useBeam(difference(pond), layout.arm);
  const gaze = useGaze();
  const commentary = useCommentary(pond);

  const moodOf = ({ place }: Swimmer): Mood => {
    if (commentary.singing && place !== 'water') return 'singing';
    return night ? 'asleep' : 'awake';
  };

  return (
    <IdlePaused value={rocking}>
      <Backdrop colour={colours.sky} sheets={sheets} />
      <Sky night={night} onNight={setNight} gaze={gaze} />
      <WaterLife layout={layout} gaze={gaze} />
      <Scales {...{ pond, layout, beam, gaze, commentary }} />
      {pond.map((swimmer, index) => (
        <SwimmerPiece
          key={swimmer.id}
          {...seatOf(pond, swimmer, layout)}
          mood={moodOf(swimmer)}
          litSpot={commentary.counted?.id === swimmer.id ? commentary.counted.spot : undefined}
          sway={beam.sway}
          {...{ swimmer, index, layout, gaze, dispatch }}
        />
      ))}
      <Fly
        perch={{ x: stage.width / 2 + 12, y: stage.pick(layout.pivot.y * 0.42, 130) }}
        mouths={night ? [] : mouthsOf(pond, layout)}
        gaze={gaze}
      />
    </IdlePaused>
  );
}
