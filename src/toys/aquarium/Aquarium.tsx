import { Fragment, useState, type ReactElement } from 'react';

import { aquariumArt } from '@/assets/art/aquarium';
import { colours } from '@/constants/theme';
import { Ground } from '@/toykit/pieces/Ground';
import { Piece } from '@/toykit/pieces/Piece';
import { Scenery, Sprite } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { usePlaces } from '@/toykit/pieces/usePlaces';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { band, type Sheet } from '@/toykit/stage/sheets';
import { useStage, type Stage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { distance, least, nearestPointIn, offset, type Point } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

const SWIMMERS = {
  clownfish: { word: 'fish', art: things.fish, size: 88, start: [0.26, 0.26] },
  blue: { word: 'fish', art: aquariumArt.blue_fish, size: 92, start: [0.74, 0.33] },
  yellow: { word: 'fish', art: aquariumArt.yellow_fish, size: 80, start: [0.5, 0.47] },
  turtle: { word: 'turtle', art: things.turtle, size: 108, start: [0.2, 0.6] },
  seahorse: { word: 'seahorse', art: things.seahorse, size: 88, start: [0.84, 0.58] },
} as const;
const SWIM_MS = 1300;
const CLAM_OPEN_MS = 4000;

type Swimmer = keyof typeof SWIMMERS;
const NAMES = Object.keys(SWIMMERS) as Swimmer[];

function tank(stage: Stage): Sheet[] {
  return [
    band(stage, 70, colours.water, { height: 5, length: 90 }),
    band(stage, stage.height * 0.48, colours.deepWater, { height: 16 }),
    band(stage, stage.height * 0.8, colours.wood, { height: 10, phase: 0.5 }),
    band(stage, stage.height * 0.83, colours.sand, { height: 8 }),
  ];
}

export function Aquarium(): ReactElement {
  const stage = useStage();
  const { voice, sparks, pack } = usePlay();
  const timers = useTimers();
  const places = usePlaces<Swimmer>((name) =>
    stage.at(SWIMMERS[name].start[0], SWIMMERS[name].start[1]),
  );
  const [errands, setErrands] = useState<
    Partial<Record<Swimmer, { right: boolean; food?: Point }>>
  >({});
  const [clamOpen, setClamOpen] = useState(false);
  const [crabAway, setCrabAway] = useState(false);
  const water = stage.area(0.13, 0.2, 0.87, 0.7);
  const floor = stage.height * 0.85;

  const swim = (name: Swimmer, to: Point, food?: Point): void => {
    setErrands((before) => ({ ...before, [name]: { right: to.x > places.of(name).x, food } }));
    places.move(name, to, water);
  };

  const sprinkle = (finger: Point): void => {
    const sinksTo = nearestPointIn(water, offset(finger, 0, 30));
    const free = NAMES.filter((name) => !errands[name]?.food);
    const eater = least(free.length > 0 ? free : NAMES, (name) =>
      distance(places.of(name), sinksTo),
    );
    voice.sound('sprinkle');
    if (!eater) return;
    swim(eater, sinksTo, finger);
    timers.after(
      SWIM_MS,
      () => {
        setErrands((before) => ({ ...before, [eater]: { right: before[eater]?.right ?? false } }));
        voice.call('munch', 'yummy');
        sparks.burst(sinksTo, { art: things.bubble, size: 18, count: 4 });
      },
      eater,
    );
  };

  return (
    <>
      <Backdrop colour={colours.sky} sheets={tank} />
      <Ground name="water" label={pack.text('water')} box={stage.bleed} onPress={sprinkle} />
      {[0.05, 0.36, 0.95].map((across, index) => (
        <Scenery
          key={across}
          art={aquariumArt.weed}
          at={{ x: stage.width * across, y: floor - 90 + (index % 2) * 24 }}
          size={index % 2 ? 50 : 70}
          idle="sway"
          layer={-2}
        />
      ))}
      {NAMES.map((name) => {
        const { word, art, size } = SWIMMERS[name];
        const { right, food } = errands[name] ?? {};
        const at = places.of(name);
        return (
          <Fragment key={name}>
            {food && (
              <Sprite
                key={`${food.x} ${food.y}`}
                testID="flakes"
                art={aquariumArt.flakes}
                from={food}
                at={at}
                size={44}
                gait="drift"
                travelMs={SWIM_MS}
              />
            )}
            <Piece
              name={name}
              word={word}
              sound="bubble"
              art={art}
              at={at}
              size={size}
              flipped={right}
              gait="drift"
              travelMs={SWIM_MS}
              idle="float"
              reaction="wiggle"
              layer={1}
              onTap={() => swim(name, offset(at, at.x < stage.width / 2 ? 90 : -90, 0))}
              onDrop={(point) => swim(name, point)}
            />
          </Fragment>
        );
      })}
      <Piece
        name="octopus"
        word="octopus"
        sound="boing"
        art={things.octopus}
        at={{ x: stage.width * 0.16, y: floor - 8 }}
        size={96}
        idle="breathe"
        reaction="squash"
      />
      <Piece
        name="crab"
        word="crab"
        sound="click"
        art={things.crab}
        at={{ x: stage.width * (crabAway ? 0.74 : 0.87), y: floor + 22 }}
        size={72}
        gait="walk"
        reaction="wiggle"
        onTouch={() => setCrabAway(!crabAway)}
      />
      <Piece
        name={clamOpen ? 'pearl' : 'clam'}
        label={pack.text(clamOpen ? 'pearl' : 'clam')}
        sound="sparkle"
        art={clamOpen ? aquariumArt.clam_open : aquariumArt.clam_shut}
        at={{ x: stage.width / 2, y: floor }}
        size={96}
        reaction="swell"
        onTouch={(finger) => {
          setClamOpen(true);
          voice.say(...(clamOpen ? [] : ['clam']), 'pearl');
          sparks.burst(finger, { art: things.bubble, size: 18 });
          timers.after(CLAM_OPEN_MS, () => setClamOpen(false), 'clam');
        }}
      />
    </>
  );
}
