import { useRef, useState, type ReactElement } from 'react';
import Animated from 'react-native-reanimated';

import { shellArt } from '@/assets/art/shell';
import { colours } from '@/constants/theme';
import { Figure } from '@/toykit/pieces/Figure';
import { Piece } from '@/toykit/pieces/Piece';
import { Sprite } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { cellIn } from '@/toykit/stage/grid';
import { band, card, type Sheet } from '@/toykit/stage/sheets';
import { TOP_BAR, useStage, type Stage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { rectAround, type Point } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

const FLAPS = [
  { picture: 'house', paper: 'card_yellow' },
  { picture: 'tree', paper: 'card_pink' },
  { picture: 'box', paper: 'card_water' },
  { picture: 'flower', paper: 'card_white' },
  { picture: 'cloud', paper: 'card_purple' },
  { picture: 'door', paper: 'card_mint' },
] as const;
const ANIMALS = ['cat', 'dog', 'cow', 'pig', 'duck', 'sheep'] as const;
const FLAP = 156;
const OPEN_MS = 4200;
const SHUTTING_MS = 400;

type Animal = (typeof ANIMALS)[number];

function nookAt(stage: Stage, nook: number): Point {
  const width = Math.min(stage.width - 12, stage.pick(400, 640));
  const wall = {
    x: (stage.width - width) / 2,
    y: TOP_BAR,
    width,
    height: stage.height - TOP_BAR - 28,
  };
  return cellIn(wall, nook, FLAPS.length, stage.pick(2, 3));
}

function wallOfNooks(stage: Stage): Sheet[] {
  return [
    band(stage, stage.height * 0.36, colours.mint, { height: 18, phase: 0.3 }),
    band(stage, stage.height * 0.68, colours.grass, { height: 12 }),
    ...FLAPS.flatMap((_, nook) => [
      card(rectAround(nookAt(stage, nook), FLAP + 6), colours.wood, 30),
      card(rectAround(nookAt(stage, nook), FLAP - 16), colours.paper, 22),
    ]),
  ];
}

export function Peekaboo(): ReactElement {
  const stage = useStage();
  const { voice, pack } = usePlay();
  const timers = useTimers();
  const [hiding, setHiding] = useState<readonly Animal[]>(ANIMALS);
  const [open, setOpen] = useState<Record<number, number>>({});
  const lastShut = useRef<number | null>(null);

  // Two animals that have both been found swap places once they are hidden again.
  const swapWithLast = (nook: number): void => {
    const other = lastShut.current;
    lastShut.current = other === null || other === nook ? nook : null;
    if (other === null || other === nook) return;
    voice.sound('giggle');
    setHiding((before) =>
      before.map(
        (animal, index) =>
          before[index === nook ? other : index === other ? nook : index] ?? animal,
      ),
    );
  };

  const lift = (nook: number, animal: Animal): void => {
    if (open[nook]) voice.call(animal, animal);
    else
      voice.say(
        'peekaboo',
        { caption: pack.text(animal), ms: 800, onStart: () => voice.sound(animal) },
        animal,
      );
    if (lastShut.current === nook) lastShut.current = null;
    setOpen((before) => ({ ...before, [nook]: (before[nook] ?? 0) + 1 }));
    timers.after(
      OPEN_MS,
      () => {
        setOpen((before) => ({ ...before, [nook]: 0 }));
        timers.after(SHUTTING_MS, () => swapWithLast(nook), nook);
      },
      nook,
    );
  };

  return (
    <>
      <Backdrop colour={colours.sky} sheets={wallOfNooks} />
      {ANIMALS.map((animal) => {
        const nook = hiding.indexOf(animal);
        const at = nookAt(stage, nook);
        return (
          <Sprite
            key={animal}
            testID={`animal-${animal}`}
            art={things[animal]}
            at={{ ...at, y: at.y + 10 }}
            size={112}
            gait="leap"
            travelMs={1100}
            reaction="squash"
            cue={open[nook]}
          />
        );
      })}
      {FLAPS.map(({ picture, paper }, nook) => (
        <Piece
          key={picture}
          name={`flap-${nook}`}
          label={pack.text(picture)}
          sound="swish"
          at={nookAt(stage, nook)}
          size={FLAP}
          layer={1}
          reaction="none"
          onTouch={() => lift(nook, hiding[nook] ?? 'cat')}
        >
          <Animated.View
            style={{
              transformOrigin: 'top',
              transform: [{ scaleY: open[nook] ? 0.13 : 1 }],
              transitionProperty: 'transform',
              transitionDuration: 260,
              transitionTimingFunction: 'ease-out',
            }}
          >
            <Figure art={shellArt[paper]} size={FLAP}>
              <Figure art={things[picture]} size={108} />
            </Figure>
          </Animated.View>
        </Piece>
      ))}
    </>
  );
}
