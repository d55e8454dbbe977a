import { useState, type ReactElement } from 'react';

import { familyHomeArt } from '@/assets/art/family_home';
import { colours } from '@/constants/theme';
import { Piece } from '@/toykit/pieces/Piece';
import { Scenery, Sprite } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { offset } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

import type { Person } from './household';
import { fittingAt } from './layout';

const RUNS_FOR_MS = 1800;
const BUBBLES = [
  { x: -56, y: -64, size: 30 },
  { x: -42, y: -98, size: 22 },
  { x: 22, y: -102, size: 28 },
];

/** The tap runs, and whoever is in the bath gets bubbles. */
export function Bathroom({ bather }: { bather?: Person }): ReactElement {
  const stage = useStage();
  const { sparks } = usePlay();
  const timers = useTimers();
  const [running, setRunning] = useState(false);
  const bath = fittingAt(stage, 'bath');

  const splash = (): void =>
    sparks.burst(
      offset(bath, 0, -30),
      bather
        ? { art: things.bubble, size: 30, spread: 90, count: 7 }
        : { colour: colours.deepWater },
    );
  const run = (): void => {
    setRunning(true);
    splash();
    timers.after(RUNS_FOR_MS, () => setRunning(false), 'tap');
  };

  return (
    <>
      <Scenery art={familyHomeArt.mirror} at={fittingAt(stage, 'mirror')} size={50} layer={-1} />
      <Piece
        name="tap"
        word="tap"
        sound="running_water"
        art={familyHomeArt.tap}
        at={offset(bath, 46, -56)}
        size={60}
        reaction="squash"
        onTouch={run}
      />
      <Scenery
        art={familyHomeArt.stream}
        at={offset(bath, 31, -26)}
        size={18}
        opacity={running ? 1 : 0}
      />
      <Scenery
        art={familyHomeArt.foam}
        at={offset(bath, 0, -38)}
        size={130}
        depth={bath.y + 30}
        scale={bather ? 1 : 0.4}
        opacity={bather ? 1 : 0}
        easeMs={900}
      />
      <Piece
        name="bath"
        word="bath"
        sound="splash"
        art={familyHomeArt.tub}
        at={bath}
        size={140}
        reaction="squash"
        cue={bather}
        onTouch={splash}
      />
      {bather &&
        BUBBLES.map(({ x, y, size }) => (
          <Sprite
            key={`${bather}${x}`}
            testID={`bubble-${bather}`}
            art={things.bubble}
            from={bath}
            at={offset(bath, x, y)}
            size={size}
            gait="drift"
            idle="float"
          />
        ))}
    </>
  );
}
