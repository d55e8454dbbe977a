import { useState, type ReactElement } from 'react';

import { colours } from '@/constants/theme';
import { Piece } from '@/toykit/pieces/Piece';
import { Scenery } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { useStage } from '@/toykit/stage/stage';

import { Building } from './Building';
import { BusLine } from './BusLine';
import { laneOf, levelsOf, street } from './layout';
import { Vehicle } from './Vehicle';

const BUILDINGS = ['house', 'shop', 'school'] as const;
const TRAFFIC = [
  { word: 'car', sound: 'horn', size: 96 },
  { word: 'fire_engine', sound: 'siren', size: 106 },
  { word: 'bicycle', sound: 'bike_bell', size: 80 },
] as const;

export function Town(): ReactElement {
  const stage = useStage();
  const [parked, setParked] = useState({ car: 0.05, fire_engine: 0.95, bicycle: 0.2 });
  const { doorstep, verge } = levelsOf(stage);
  const plot = Math.min(stage.width / 3, stage.width * stage.pick(1, 0.24));
  // A wide window has no room for the cycle path.
  const traffic = TRAFFIC.slice(0, stage.pick(3, 2));

  return (
    <>
      <Backdrop colour={colours.sky} sheets={street} />
      <Piece
        name="sun"
        word="sun"
        sound="sparkle"
        art={things.sun}
        at={{ x: stage.width - 46, y: 52 }}
        size={72}
        reaction="spin"
      />
      <Scenery
        art={things.cloud}
        at={{ x: stage.width * 0.28, y: doorstep - 166 }}
        size={76}
        idle="drift"
        layer={-3}
      />
      {stage.wide &&
        [0.08, 0.92].map((across) => (
          <Scenery
            key={across}
            art={things.tree}
            at={{ x: stage.width * across, y: doorstep - 58 }}
            size={112}
            layer={-2}
          />
        ))}
      {BUILDINGS.map((kind, index) => (
        <Building
          key={kind}
          kind={kind}
          doorstep={{ x: stage.width / 2 + (index - 1) * plot, y: doorstep }}
          size={Math.min(plot, 124)}
        />
      ))}
      {!stage.wide &&
        [0.08, 0.5, 0.62, 0.9].map((across) => (
          <Scenery
            key={across}
            art={things.flower}
            at={{ x: stage.width * across, y: verge + 18 }}
            size={30}
            layer={-2}
          />
        ))}
      <BusLine />
      {traffic.map(({ word, sound, size }, index) => (
        <Vehicle
          key={word}
          {...{ word, sound, size }}
          art={things[word]}
          lane={laneOf(stage, index + 1, size, size * 0.46)}
          along={parked[word]}
          onDrive={(along) => setParked((before) => ({ ...before, [word]: along }))}
        />
      ))}
    </>
  );
}
