import { useState, type ReactElement } from 'react';

import { farmArt } from '@/assets/art/farm';
import { colours } from '@/constants/theme';
import { Piece } from '@/toykit/pieces/Piece';
import { Scenery } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { usePlaces } from '@/toykit/pieces/usePlaces';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { band, oval, type Sheet } from '@/toykit/stage/sheets';
import { useStage, type Stage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { offset, type Point, type Rect } from '@/utils/geometry';

import { Hatchling } from './Hatchling';

type Animal = keyof typeof ANIMALS;

const ANIMALS = {
  horse: { size: 122, tall: [0.22, 0.47], wide: [0.42, 0.52] },
  cow: { size: 126, tall: [0.74, 0.52], wide: [0.13, 0.62] },
  sheep: { size: 96, tall: [0.3, 0.645], wide: [0.64, 0.57] },
  pig: { size: 96, tall: [0.78, 0.7], wide: [0.33, 0.8] },
  dog: { size: 86, tall: [0.15, 0.81], wide: [0.88, 0.58] },
  hen: { size: 80, tall: [0.46, 0.8], wide: [0.56, 0.82] },
  duck: { size: 76, tall: [0.78, 0.87], wide: [0.84, 0.82] },
} satisfies Record<string, { size: number; tall: [number, number]; wide: [number, number] }>;

const MOST_EGGS = 3;
const STEP = 26;

function fields(stage: Stage): Sheet[] {
  return [
    band(stage, stage.height * 0.3, colours.mint, { height: 16, phase: 0.4 }),
    band(stage, stage.height * stage.pick(0.39, 0.44), colours.grass, { height: 7 }),
    oval(
      stage.at(...stage.pick<[number, number]>([0.8, 0.905], [0.85, 0.87])),
      170,
      66,
      colours.water,
    ),
  ];
}

export function Farm(): ReactElement {
  const stage = useStage();
  const { voice } = usePlay();
  const field: Rect = {
    ...stage.at(0.1, 0.42),
    width: stage.width * 0.8,
    height: stage.height * 0.47,
  };
  const home = (animal: Animal): Point =>
    stage.at(...stage.pick(ANIMALS[animal].tall, ANIMALS[animal].wide));
  const places = usePlaces(home);
  const [eggs, setEggs] = useState<number[]>([]);
  const [tractorAway, setTractorAway] = useState(false);

  const stroll = (animal: Animal): void => {
    const at = places.of(animal);
    places.move(animal, offset(at, at.x < home(animal).x ? STEP : -STEP, 0), field);
    if (animal !== 'hen') return;
    voice.sound('plop');
    setEggs((laid) => [...laid, (laid.at(-1) ?? -1) + 1].slice(-MOST_EGGS));
  };

  const horizon = stage.height * stage.pick(0.39, 0.44);
  return (
    <>
      <Backdrop colour={colours.sky} sheets={fields} />
      <Scenery
        art={things.cloud}
        at={stage.at(0.5, stage.pick(0.16, 0.2))}
        size={84}
        idle="drift"
        layer={-2}
      />
      <Scenery
        art={farmArt.barn}
        at={{ x: stage.pick(92, 150), y: horizon - 66 }}
        size={164}
        layer={-1}
      />
      <Scenery
        art={farmArt.fence}
        at={{ x: stage.pick(240, 300), y: horizon - 40 }}
        size={130}
        layer={-2}
      />
      <Piece
        name="sun"
        word="sun"
        sound="sparkle"
        art={things.sun}
        at={{ x: stage.width - 56, y: stage.pick(124, 64) }}
        size={88}
        reaction="spin"
      />
      <Piece
        name="tractor"
        word="tractor"
        sound="engine"
        art={things.tractor}
        at={{ x: stage.width - (tractorAway ? stage.pick(140, 290) : 64), y: horizon - 30 }}
        size={96}
        flipped={!tractorAway}
        gait="drift"
        reaction="squash"
        onTouch={() => setTractorAway(!tractorAway)}
      />
      {(Object.keys(ANIMALS) as Animal[]).map((animal) => (
        <Piece
          key={animal}
          name={animal}
          word={animal}
          sound={animal}
          art={things[animal]}
          at={places.of(animal)}
          size={ANIMALS[animal].size}
          flipped={places.of(animal).x < stage.width / 3}
          idle="breathe"
          onDrop={(point) => places.move(animal, point, field)}
          onTap={() => stroll(animal)}
        />
      ))}
      {eggs.map((egg) => (
        <Hatchling key={egg} slot={egg % MOST_EGGS} hen={places.of('hen')} field={field} />
      ))}
    </>
  );
}
