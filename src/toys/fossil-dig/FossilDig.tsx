import { useEffect, useState, type ReactElement } from 'react';

import { fossilDigArt } from '@/assets/art/fossil_dig';
import { colours } from '@/constants/theme';
import type { Grip } from '@/touch/fingers';
import { Ground } from '@/toykit/pieces/Ground';
import { Piece } from '@/toykit/pieces/Piece';
import { Scenery } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { cellIn } from '@/toykit/stage/grid';
import { card, type Sheet } from '@/toykit/stage/sheets';
import { TOP_BAR, useStage, type Stage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { centreOf, inset, offset, type Point, type Rect } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

import { ALL_HEAPS, BONES, brushed, buriedAt, heapAt, heapSize, isUncovered } from './dig';

const JOINS_AFTER_MS = 1100;
const WIDE_SWEEP = 76;

function areasOf({ wide, width, height }: Stage): { pit: Rect; tools: Rect } {
  const pitWidth = Math.min(width - 230, 560);
  return wide
    ? {
        pit: {
          x: (width - 170 - pitWidth) / 2,
          y: TOP_BAR + 14,
          width: pitWidth,
          height: height - TOP_BAR - 44,
        },
        tools: { x: width - 180, y: TOP_BAR + 50, width: 172, height: 260 },
      }
    : {
        pit: { x: 20, y: TOP_BAR + 18, width: width - 40, height: height - TOP_BAR - 150 },
        tools: { x: 6, y: height - 112, width: width - 12, height: 90 },
      };
}

function site(stage: Stage): Sheet[] {
  const { pit } = areasOf(stage);
  return [card(inset(pit, -16), colours.wood, 30), card(inset(pit, -2), colours.bark, 20)];
}

export function FossilDig(): ReactElement {
  const stage = useStage();
  const { voice, sparks, pack } = usePlay();
  const timers = useTimers();
  const [heaps, setHeaps] = useState(ALL_HEAPS);
  const [burials, setBurials] = useState(0);
  const [joined, setJoined] = useState(false);
  const { pit, tools } = areasOf(stage);
  const tool = (index: number): Point => cellIn(tools, index, 4, stage.pick(4, 2));
  const dug = ALL_HEAPS.filter((heap) => !heaps.includes(heap));
  const bones = BONES.map((bone, index) => {
    const at = buriedAt(pit, index, burials);
    const uncovered = isUncovered(heaps, pit, at);
    // Its tip shows where to dig, until any heap over it has been brushed away.
    return { ...bone, at, found: uncovered, untouched: !uncovered && isUncovered(dug, pit, at) };
  });
  const found = bones.filter((bone) => bone.found).length;

  useEffect(() => {
    if (found === 0) return;
    voice.call('sparkle', 'bone');
    if (found < BONES.length) return;
    timers.after(
      JOINS_AFTER_MS,
      () => {
        setHeaps([]);
        setJoined(true);
        voice.call('dino_roar', 'dinosaur');
      },
      'join',
    );
  }, [found, timers, voice]);

  const sweep = (from: Point, to: Point, reach?: number): void => {
    voice.rub('brush');
    setHeaps((before) => brushed(before, pit, from, to, reach));
  };

  const dig = (start: Point): Grip => {
    let last = start;
    sweep(start, start);
    sparks.burst(start, { colour: colours.paper, size: 8 });
    return {
      move: (point) => {
        sweep(last, point);
        last = point;
      },
    };
  };

  const bury = (): void => {
    timers.clear();
    setHeaps(ALL_HEAPS);
    setJoined(false);
    setBurials(burials + 1);
  };

  const hidden = bones.find((bone) => !bone.found)?.at;
  return (
    <>
      <Backdrop colour={colours.mint} sheets={site} />
      <Ground name="sand" label={pack.text('sand')} box={pit} onPress={dig} />
      {bones.map(({ name, art, size, at, ...bone }) => (
        <Piece
          key={name}
          name={name}
          word={joined ? 'dinosaur' : 'bone'}
          sound={joined ? 'dino_roar' : 'knock'}
          art={fossilDigArt[art]}
          at={joined ? offset(centreOf(pit), bone.joined[0], bone.joined[1]) : at}
          size={size}
          gait={joined ? 'leap' : 'instant'}
          layer={bone.found ? 1 : -2}
          reaction="wiggle"
          cue={bone.found}
          disabled={!bone.found}
        />
      ))}
      {heaps.map((heap) => (
        <Scenery
          key={heap}
          testID="heap"
          art={heap % 5 < 2 ? fossilDigArt.sand_1 : fossilDigArt.sand_0}
          at={heapAt(pit, heap)}
          size={heapSize(pit)}
          layer={-1}
        />
      ))}
      {bones.map(
        ({ name, at, untouched }, index) =>
          untouched && (
            <Scenery
              key={name}
              testID={`tip-${name}`}
              art={fossilDigArt.bone_tip}
              at={at}
              size={56}
              flipped={index % 2 === 1}
            />
          ),
      )}
      <Piece
        name="footprint"
        word="footprint"
        sound="stomp"
        art={fossilDigArt.footprint}
        at={tool(3)}
        size={72}
        layer={1}
      />
      <Piece
        name="shell"
        word="shell"
        sound="click"
        art={things.shell}
        at={tool(2)}
        size={70}
        layer={1}
        reaction="spin"
      />
      <Piece
        name="bucket"
        word="sand"
        sound="pour"
        art={fossilDigArt.bucket}
        at={tool(1)}
        size={78}
        layer={1}
        reaction="nod"
        onTouch={bury}
      />
      <Piece
        name="brush"
        word="brush"
        sound="pick"
        art={things.brush}
        at={tool(0)}
        size={80}
        layer={2}
        reaction="wiggle"
        onTap={() => hidden && sweep(hidden, hidden, WIDE_SWEEP)}
        onDrag={(point) => sweep(point, offset(point, -24, 24))}
        onDrop={(point) => sweep(point, point)}
      />
    </>
  );
}
