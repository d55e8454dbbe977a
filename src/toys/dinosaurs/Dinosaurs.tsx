import { useEffect, useState, type ReactElement } from 'react';

import { dinosaursArt } from '@/assets/art/dinosaurs';
import { colours } from '@/constants/theme';
import { Piece } from '@/toykit/pieces/Piece';
import { Spot } from '@/toykit/pieces/Spot';
import { Scenery, Sprite } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { usePlaces } from '@/toykit/pieces/usePlaces';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { band, oval, type Sheet } from '@/toykit/stage/sheets';
import { useStage, type Stage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { distance, least, offset, rectAround, type Point } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

const HERD = {
  dinosaur: {
    art: things.dinosaur,
    sound: 'dino_rumble',
    size: 140,
    tall: [0.74, 0.47],
    wide: [0.42, 0.52],
  },
  t_rex: {
    art: dinosaursArt.t_rex,
    sound: 'dino_roar',
    size: 132,
    tall: [0.24, 0.56],
    wide: [0.82, 0.56],
  },
  triceratops: {
    art: dinosaursArt.triceratops,
    sound: 'dino_rumble',
    size: 140,
    tall: [0.75, 0.69],
    wide: [0.18, 0.78],
  },
  stegosaurus: {
    art: dinosaursArt.stegosaurus,
    sound: 'dino_rumble',
    size: 140,
    tall: [0.26, 0.83],
    wide: [0.64, 0.82],
  },
} as const;
const STOMP = 40;
const STEP_MS = 380;
const LEAF_FALL_MS = 650;
const NEW_EGG_MS = 7000;

type Dinosaur = keyof typeof HERD;
const NAMES = Object.keys(HERD) as Dinosaur[];

function valley(stage: Stage): Sheet[] {
  return [
    band(stage, stage.height * 0.3, colours.grass, { height: 18, length: 300 }),
    band(stage, stage.height * stage.pick(0.38, 0.44), colours.mint, { height: 6, phase: 0.3 }),
    oval(stage.at(0.6, 0.9), stage.width * 0.9, stage.height * 0.26, colours.sand),
  ];
}

/** Three taps hatch it. A while later there is a new egg. */
function Egg({ at }: { at: Point }): ReactElement {
  const { voice, sparks, pack } = usePlay();
  const timers = useTimers();
  const [cracks, setCracks] = useState<0 | 1 | 2 | 3>(0);
  return (
    <Piece
      name={cracks === 3 ? 'hatchling' : 'egg'}
      label={pack.text(cracks === 3 ? 'baby' : 'egg')}
      art={dinosaursArt[`egg_${cracks}`]}
      at={at}
      size={92}
      layer={1}
      reaction="wiggle"
      onTouch={() => {
        const next = ([1, 2, 3, 3] as const)[cracks];
        setCracks(next);
        if (cracks < 3) sparks.burst(at, { size: 9 });
        if (next < 3) return voice.call('crack', 'egg');
        voice.call('dino_squeak', 'hello');
        timers.after(NEW_EGG_MS, () => setCracks(0), 'egg');
      }}
    />
  );
}

export function Dinosaurs(): ReactElement {
  const stage = useStage();
  const { voice, sparks } = usePlay();
  const timers = useTimers();
  const places = usePlaces<Dinosaur>((name) => {
    const [across, down] = stage.pick<readonly [number, number]>(HERD[name].tall, HERD[name].wide);
    return stage.at(across, down);
  });
  const [stomps, setStomps] = useState(0);
  const [meal, setMeal] = useState<{ eater: Dinosaur; from: Point; eaten?: boolean } | null>(null);
  const ground = stage.area(0.16, 0.42, 0.84, 0.86);
  const horizon = stage.height * stage.pick(0.38, 0.44);
  const leaf = { x: stage.pick(112, 150), y: horizon - 8 };
  const volcano = { x: stage.width - stage.pick(84, 250), y: horizon - 70 };
  const facesRight = (name: Dinosaur): boolean => places.of(name).x < stage.width / 3;

  const stomp = (name: Dinosaur, to: Point): void => {
    places.move(name, to, ground);
    timers.after(
      STEP_MS,
      () => {
        voice.sound('stomp');
        sparks.burst(offset(to, 0, 50), { colour: colours.wood, size: 12 });
        setStomps((count) => count + 1);
      },
      name,
    );
  };

  useEffect(() => {
    if (!meal || meal.eaten) return;
    timers.after(
      LEAF_FALL_MS,
      () => {
        setMeal({ ...meal, eaten: true });
        voice.call('munch', 'yummy');
      },
      'meal',
    );
  }, [meal, timers, voice]);

  const nextEater =
    NAMES[(NAMES.indexOf(meal?.eater ?? 'stegosaurus') + 1) % NAMES.length] ?? 'dinosaur';
  return (
    <>
      <Backdrop colour={colours.sky} sheets={valley} />
      <Sprite
        art={dinosaursArt.palm}
        at={{ x: stage.pick(56, 84), y: horizon - 76 }}
        size={120}
        layer={-2}
        reaction="wiggle"
        cue={stomps}
      />
      {stage.wide && (
        <Scenery
          art={dinosaursArt.palm}
          at={{ x: stage.width - 50, y: horizon - 64 }}
          size={104}
          layer={-2}
          flipped
        />
      )}
      <Piece
        name="volcano"
        word="volcano"
        sound="tumble"
        art={things.volcano}
        at={volcano}
        size={140}
        layer={-1}
        reaction="squash"
        onTouch={() =>
          sparks.burst(offset(volcano, 0, -40), { art: things.cloud, size: 34, count: 3 })
        }
      />
      {NAMES.map((name) => {
        const { art, sound, size } = HERD[name];
        const at = places.of(name);
        return (
          <Piece
            key={name}
            name={name}
            word={name}
            sound={sound}
            art={art}
            at={at}
            size={size}
            flipped={facesRight(name)}
            gait="leap"
            travelMs={STEP_MS}
            idle="breathe"
            reaction="nod"
            cue={meal?.eaten && meal.eater === name && meal}
            onTap={() => stomp(name, offset(at, at.x < stage.width / 2 ? STOMP : -STOMP, 0))}
            onDrop={(point) => stomp(name, point)}
          />
        );
      })}
      {NAMES.map((name) => (
        <Spot key={name} name={name} box={rectAround(places.of(name), 100)} />
      ))}
      <Piece
        name="leaf"
        word="leaf"
        sound="pick"
        art={things.leaf}
        at={leaf}
        size={62}
        layer={2}
        reaction="wiggle"
        onTap={() => setMeal({ eater: nextEater, from: leaf })}
        onDrop={(from) =>
          setMeal({
            eater: least(NAMES, (name) => distance(places.of(name), from)) ?? nextEater,
            from,
          })
        }
      />
      {meal && !meal.eaten && (
        <Sprite
          key={meal.eater}
          art={things.leaf}
          from={meal.from}
          at={offset(places.of(meal.eater), facesRight(meal.eater) ? 52 : -52, 0)}
          size={48}
          gait="leap"
          travelMs={LEAF_FALL_MS}
          layer={3}
        />
      )}
      <Egg at={stage.pick(stage.at(0.76, 0.87), stage.at(0.4, 0.84))} />
    </>
  );
}
