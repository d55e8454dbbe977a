import { useEffect, useRef, useState, type ReactElement } from 'react';

import { colours } from '@/constants/theme';
import { Figure } from '@/toykit/pieces/Figure';
import { Ground } from '@/toykit/pieces/Ground';
import { Piece } from '@/toykit/pieces/Piece';
import { Scenery } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { band, type Sheet } from '@/toykit/stage/sheets';
import { useStage, type Stage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { clamp, offset, type Point } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

const RIDERS = ['duck', 'frog', 'cat', 'chick', 'pig'] as const;
const FIRST_PLACES: Fractions[] = [
  [0.26, 0.26],
  [0.72, 0.2],
  [0.52, 0.44],
  [0.2, 0.58],
  [0.8, 0.62],
];
const GRASS = 0.84;
const MOST_BUBBLES = 10;
const MOST_LANDED = 3;
const REFILL_MS = 900;
const RISING_MS = 2600;

type Fractions = [across: number, down: number];
type Rider = (typeof RIDERS)[number];

interface Bubble {
  id: number;
  from: Fractions;
  to: Fractions;
}

const riderOf = (id: number): Rider | undefined =>
  id % 3 === 2 ? RIDERS[Math.floor(id / 3) % RIDERS.length] : undefined;
const sizeOf = (id: number): number => (riderOf(id) ? 124 : 78 + ((id * 23) % 40));

function meadow(stage: Stage): Sheet[] {
  return [
    band(stage, stage.height * 0.5, colours.sky, { height: 22, length: 300 }),
    band(stage, stage.height * 0.76, colours.mint, { height: 14, phase: 0.4 }),
    band(stage, stage.height * GRASS, colours.grass, { height: 8 }),
  ];
}

export function Bubbles(): ReactElement {
  const stage = useStage();
  const { voice, sparks, pack } = usePlay();
  const timers = useTimers();
  const [bubbles, setBubbles] = useState(() =>
    FIRST_PLACES.map((place, id): Bubble => ({ id, from: place, to: place })),
  );
  const [landed, setLanded] = useState<(Bubble & { rider: Rider })[]>([]);
  const made = useRef(FIRST_PLACES.length);

  const blow = ([across, down]: Fractions): void => {
    const to: Fractions = [
      clamp(across + (Math.random() - 0.5) * 0.3, 0.16, 0.84),
      clamp(down - 0.15 - Math.random() * 0.45, 0.2 + Math.random() * 0.15, 0.7),
    ];
    const bubble = { id: made.current++, from: [across, down] as Fractions, to };
    setBubbles((before) => [...before, bubble].slice(-MOST_BUBBLES));
  };

  const pop = (bubble: Bubble, finger: Point): void => {
    const rider = riderOf(bubble.id);
    setBubbles((before) => before.filter(({ id }) => id !== bubble.id));
    sparks.burst(finger, { count: 7, size: 12, spread: 76 });
    if (!rider) return void voice.say('bubble');
    const from = stage.fractionsOf(finger);
    const to: Fractions = [0.2 + 0.3 * (Math.floor(bubble.id / 3) % MOST_LANDED), 0.85];
    voice.call(rider, rider);
    setLanded((before) => [
      ...before.filter((other) => other.to[0] !== to[0]),
      { id: bubble.id, from, to, rider },
    ]);
  };

  // There is always something to pop.
  const few = bubbles.length < FIRST_PLACES.length;
  useEffect(() => {
    if (few) timers.after(REFILL_MS, () => blow([0.2 + Math.random() * 0.6, 0.9]), 'refill');
  }, [few, bubbles, timers]);

  return (
    <>
      <Backdrop colour={colours.water} sheets={meadow} />
      <Scenery art={things.cloud} at={stage.at(0.78, 0.36)} size={110} idle="drift" layer={-2} />
      <Scenery art={things.tree} at={offset(stage.at(0.12, GRASS), 0, -36)} size={120} layer={-2} />
      <Scenery
        art={things.flower}
        at={offset(stage.at(0.92, GRASS), 0, -10)}
        size={60}
        idle="sway"
        layer={-2}
      />
      <Ground
        name="air"
        label={pack.text('bubble')}
        box={stage.bleed}
        onPress={(finger) => {
          voice.sound('bubble');
          blow(stage.fractionsOf(finger));
        }}
      />
      {landed.map(({ id, from, to, rider }) => (
        <Piece
          key={id}
          name={`${rider}-${id}`}
          word={rider}
          sound={rider}
          art={things[rider]}
          from={stage.at(...from)}
          at={stage.at(...to)}
          size={88}
          gait="fall"
          idle="breathe"
        />
      ))}
      {bubbles.map((bubble) => {
        const rider = riderOf(bubble.id);
        return (
          <Piece
            key={bubble.id}
            name={`bubble-${bubble.id}`}
            label={pack.text(rider ?? 'bubble')}
            sound="pop"
            art={things.bubble}
            from={stage.at(...bubble.from)}
            at={stage.at(...bubble.to)}
            size={sizeOf(bubble.id)}
            gait="drift"
            travelMs={RISING_MS}
            idle="float"
            layer={1}
            reaction="squash"
            cue={bubble.from !== bubble.to}
            onTouch={(finger) => pop(bubble, finger)}
          >
            {rider && <Figure art={things[rider]} size={72} />}
          </Piece>
        );
      })}
    </>
  );
}
