import { useState, type ReactElement } from 'react';

import { safariArt } from '@/assets/art/safari';
import { colours } from '@/constants/theme';
import { travelTime } from '@/toykit/motion/trip';
import { Piece } from '@/toykit/pieces/Piece';
import { Spot } from '@/toykit/pieces/Spot';
import { Scenery, Sprite } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { usePlaces } from '@/toykit/pieces/usePlaces';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { band, oval, type Sheet } from '@/toykit/stage/sheets';
import { useStage, type Stage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import {
  centreOf,
  distance,
  gapTo,
  offset,
  rectAround,
  type Point,
  type Rect,
} from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

// `bank` is where it stands to drink, from the middle of the water.
const ANIMALS = [
  {
    name: 'giraffe',
    sound: 'munch',
    size: 140,
    tall: [0.2, 0.33],
    wide: [0.12, 0.46],
    bank: [-62, -96],
  },
  {
    name: 'elephant',
    sound: 'elephant',
    size: 136,
    tall: [0.76, 0.39],
    wide: [0.84, 0.5],
    bank: [84, -70],
  },
  {
    name: 'zebra',
    sound: 'zebra',
    size: 104,
    tall: [0.3, 0.5],
    wide: [0.36, 0.47],
    bank: [-122, -18],
  },
  {
    name: 'monkey',
    sound: 'monkey',
    size: 78,
    tall: [0.84, 0.56],
    wide: [0.62, 0.47],
    bank: [130, 10],
  },
  {
    name: 'lion',
    sound: 'lion',
    size: 106,
    tall: [0.18, 0.86],
    wide: [0.13, 0.8],
    bank: [-84, 52],
  },
  {
    name: 'hippo',
    sound: 'hippo',
    size: 110,
    tall: [0.8, 0.87],
    wide: [0.87, 0.82],
    bank: [56, 44],
  },
] as const;
const SPRAY_MS = 2200;
const DROPS = [0, 1, 2, 3, 4];

type Animal = (typeof ANIMALS)[number];

function waterOf(stage: Stage): Rect {
  return rectAround(stage.at(0.5, stage.pick(0.7, 0.76)), 220, 92);
}

function savanna(stage: Stage): Sheet[] {
  const water = centreOf(waterOf(stage));
  return [
    band(stage, stage.height * 0.27, colours.orange, { height: 14, phase: 0.6 }),
    band(stage, stage.height * stage.pick(0.33, 0.38), colours.sand, { height: 6 }),
    oval(water, 264, 120, colours.mint),
    oval(water, 220, 92, colours.water),
    oval(offset(water, 6, 4), 140, 50, colours.deepWater),
  ];
}

export function Safari(): ReactElement {
  const stage = useStage();
  const { voice, sparks } = usePlay();
  const timers = useTimers();
  const [drinks, setDrinks] = useState<Record<string, number>>({});
  const [spraying, setSpraying] = useState(false);
  const land = stage.area(0.12, 0.3, 0.88, 0.88);
  const water = centreOf(waterOf(stage));
  const homeOf = ({ tall, wide }: Animal): Point =>
    stage.wide ? stage.at(wide[0], wide[1]) : stage.at(tall[0], tall[1]);
  const bankOf = ({ bank }: Animal): Point => offset(water, bank[0], bank[1]);
  const places = usePlaces<Animal['name']>((name) =>
    homeOf(ANIMALS.find((one) => one.name === name) ?? ANIMALS[0]),
  );
  const trunk = offset(places.of('elephant'), -56, 0);

  const drink = ({ name }: Animal): void => {
    setDrinks((before) => ({ ...before, [name]: (before[name] ?? 0) + 1 }));
    sparks.ripple(water);
    voice.sound(name === 'elephant' ? 'spray' : 'slurp');
    if (name !== 'elephant') return;
    setSpraying(true);
    timers.after(SPRAY_MS, () => setSpraying(false), 'spray');
  };

  const goDrinking = (animal: Animal, from: Point): void => {
    places.move(animal.name, bankOf(animal), stage.bleed);
    timers.after(travelTime(from, bankOf(animal), 'walk'), () => drink(animal), animal.name);
  };

  return (
    <>
      <Backdrop colour={colours.sky} sheets={savanna} />
      <Scenery
        art={safariArt.acacia}
        at={{
          x: stage.width * stage.pick(0.52, 0.3),
          y: stage.height * stage.pick(0.33, 0.38) - 64,
        }}
        size={160}
        layer={-2}
      />
      {[stage.at(0.06, 0.66), stage.at(0.5, 0.93), stage.at(0.95, 0.69)].map((at, index) => (
        <Scenery key={index} art={safariArt.tuft} at={at} size={44} layer={-2} />
      ))}
      <Piece
        name="sun"
        word="sun"
        sound="sparkle"
        art={things.sun}
        at={{ x: stage.width - 54, y: stage.pick(112, 62) }}
        size={84}
        reaction="spin"
      />
      <Spot name="water" box={waterOf(stage)} />
      <Piece
        name="water"
        word="water"
        sound="splash"
        at={water}
        size={160}
        height={64}
        layer={-1}
        onTouch={() => sparks.burst(water, { art: things.water, size: 18 })}
      />
      {ANIMALS.map((animal) => {
        const at = places.of(animal.name);
        return (
          <Piece
            key={animal.name}
            name={animal.name}
            word={animal.name}
            sound={animal.sound}
            art={things[animal.name]}
            at={at}
            size={animal.size}
            flipped={at.x < water.x}
            gait="walk"
            idle="breathe"
            reaction="nod"
            cue={drinks[animal.name]}
            onHeld={() => timers.cancel(animal.name)}
            onTap={() =>
              distance(at, bankOf(animal)) < 10
                ? places.move(animal.name, homeOf(animal), stage.bleed)
                : goDrinking(animal, at)
            }
            onDrop={(point) =>
              gapTo(waterOf(stage), point) < 20
                ? goDrinking(animal, point)
                : places.move(animal.name, point, land)
            }
          />
        );
      })}
      {spraying && (
        <>
          <Scenery
            testID="spray"
            art={things.rainbow}
            at={offset(trunk, -60, -110)}
            size={110}
            layer={2}
          />
          {DROPS.map((drop) => (
            <Sprite
              key={drop}
              art={things.water}
              from={trunk}
              at={offset(water, 10 - drop * 26, (drop % 2) * 18)}
              size={22}
              gait="leap"
              travelMs={SPRAY_MS * (0.55 + drop * 0.11)}
              layer={3}
            />
          ))}
        </>
      )}
    </>
  );
}
