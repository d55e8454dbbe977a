import { useState, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { effectsArt } from '@/assets/art/effects';
import { fossilDigArt as art } from '@/assets/art/fossil_dig';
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
import { useMemory, usePlay } from '@/toykit/stage/toy';
import { centreOf, distance, inset, offset, type Point, type Rect } from '@/utils/geometry';

import { brushed, buried, DIG, graves, heapAt, heapRadius, SKELETONS, type Dig } from './dig';

function areasOf({ pick, width, height }: Stage): { pit: Rect; tools: Rect } {
  const pit = { x: 20, y: TOP_BAR + 18, width: width - 40, height: height - TOP_BAR - 150 };
  const wide = { ...pit, x: width / 2 - 335, width: 490, height: height - TOP_BAR - 48 };
  return pick(
    { pit, tools: { x: 6, y: height - 112, width: width - 12, height: 90 } },
    { pit: wide, tools: { x: width / 2 + 180, y: TOP_BAR + 60, width: 172, height: 260 } },
  );
}

function site(stage: Stage): Sheet[] {
  const { pit } = areasOf(stage);
  return [card(inset(pit, -16), colours.wood, 30), card(inset(pit, -2), colours.bark, 20)];
}

/** Every heap in one path, where a picture for each would be a hundred views. */
function Sand({ heaps, pit }: { heaps: number[]; pit: Rect }): ReactElement {
  const box = inset(pit, -16);
  const dots = (moved: (heap: number) => [number, number]): string =>
    heaps
      .map((heap) => offset(heapAt(pit, heap), ...moved(heap)))
      .map(({ x, y }) => `M${x | 0} ${y | 0}h.1`)
      .join('');
  const [mounds, wide] = [dots(() => [0, 0]), 2 * heapRadius(pit)];
  return (
    <Scenery testID="sand" at={centreOf(box)} size={box.width} height={box.height} layer="back">
      <Svg
        width="100%"
        height="100%"
        viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}
        strokeLinecap="round"
      >
        <Path d={mounds} stroke="#DCC291" strokeWidth={wide + 6} />
        <Path d={mounds} stroke={colours.sand} strokeWidth={wide} />
        <Path
          d={dots((heap) => [((heap * 37) % 29) - 14, ((heap * heap) % 31) - 15])}
          stroke={colours.wood}
          strokeWidth={3}
        />
      </Svg>
    </Scenery>
  );
}

export function FossilDig(): ReactElement {
  const stage = useStage();
  const { voice, sparks, pack } = usePlay();
  const memory = useMemory(DIG);
  const [dig, setDig] = useState(memory.value);
  const { pit, tools } = areasOf(stage);
  const tool = (index: number): Point => cellIn(tools, index, 4, stage.pick(4, 2));
  const { bones, ...dinosaur } = SKELETONS[dig.burials % SKELETONS.length] ?? SKELETONS[0];
  const places = graves(dig, pit);
  const joined = dig.heaps.length === 0;

  const change = (next: Dig): void => {
    memory.keep(next);
    setDig(next);
  };
  const hidden = (): Point[] => graves(memory.value, pit).flatMap(({ sand }) => sand[0] ?? []);
  const sweep = (from: Point, to = from): void => {
    const [before, next] = [hidden().length, brushed(memory.value, pit, from, to)];
    voice.rub('brush');
    if (next === memory.value) return;
    change(next);
    if (hidden().length === before) return;
    sparks.burst(to, { art: things.star, size: 20 });
    if (next.heaps.length === 0) voice.call(dinosaur.sound, dinosaur.word);
    else voice.call('sparkle', 'bone');
  };
  const press = (start: Point): Grip => {
    let last = start;
    sweep(start);
    sparks.burst(start, { colour: colours.paper, size: 8 });
    return { move: (point) => sweep(last, (last = point)) };
  };

  // The bucket buries only a finished skeleton, so a slip undoes no digging.
  const pour = (finger: Point): void => {
    sparks.burst(finger, { colour: colours.sand, size: 10 });
    if (joined) change(buried(dig.burials + 1));
  };

  return (
    <>
      <Backdrop colour={colours.mint} sheets={site} />
      <Ground name="sand" label={pack.text('sand')} box={pit} onPress={press} />
      <Sand heaps={dig.heaps} pit={pit} />
      {bones.map(([bone, x, y], index) => {
        const { at = pit, sand = [] } = places[index] ?? {};
        const found = sand.length === 0;
        return (
          <Piece
            key={`${dig.burials} ${index}`}
            name={`bone-${index}`}
            {...(joined ? dinosaur : { word: 'bone', sound: 'brush' })}
            art={art[bone]}
            at={joined ? offset(centreOf(pit), x, y) : at}
            size={art[bone].width}
            gait="leap"
            layer={found ? 'ground' : 'far'}
            disabled={!found}
          />
        );
      })}
      {places.map(
        ({ at, sand }, index) =>
          sand.some((heap) => distance(heap, at) < heapRadius(pit)) && (
            <Scenery key={index} testID={`tip-${index}`} art={art.bone_tip} at={at} size={56} />
          ),
      )}
      {joined && (
        <Scenery
          testID="beckoning"
          art={effectsArt.glow}
          at={tool(1)}
          size={150}
          layer="back"
          idle="twinkle"
        />
      )}
      <Piece
        name="bucket"
        word="bucket"
        sound="pour"
        art={art.bucket}
        at={tool(1)}
        size={78}
        idle={joined ? 'float' : undefined}
        onTouch={pour}
      />
      <Piece name="shell" word="shell" sound="click" art={things.shell} at={tool(2)} size={70} />
      <Piece
        name="track"
        word="footprint"
        sound="stomp"
        art={art.footprint}
        at={tool(3)}
        size={72}
      />
      <Piece
        name="brush"
        word="brush"
        sound="pick"
        art={things.brush}
        at={tool(0)}
        size={80}
        onTap={() =>
          hidden()
            .slice(0, 1)
            .forEach((heap) => sweep(heap, offset(heap, 36, 36)))
        }
        onDrag={(point) => sweep(point, offset(point, -24, 24))}
        onDrop={sweep}
      />
    </>
  );
}
