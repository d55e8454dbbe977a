import { useMemo, useState, type ReactElement } from 'react';
import { createStore } from 'zustand';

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
import { inset, offset, type Point, type Rect } from '@/utils/geometry';
import { useDeferredStore } from '@/utils/useDeferredStore';

import { Bones } from './Bones';
import { brushed, buried, DIG, isJoined, leftToBrush, skeletonOf, type Dig } from './dig';
import { Sand } from './Sand';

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

export function FossilDig(): ReactElement {
  const stage = useStage();
  const { voice, sparks, pack } = usePlay();
  const memory = useMemory(DIG);
  const [dig] = useState(() => createStore(() => memory.value));
  const joined = useDeferredStore(dig, isJoined);
  const { pit, tools } = useMemo(() => areasOf(stage), [stage]);
  const tool = (index: number): Point => cellIn(tools, index, 4, stage.pick(4, 2));

  const change = (next: Dig): void => {
    memory.keep(next);
    dig.setState(next, true);
  };
  const hidden = (): Point[] => leftToBrush(memory.value, pit);
  const sweep = (from: Point, to = from): void => {
    const next = brushed(memory.value, pit, from, to);
    voice.rub('brush');
    if (next === memory.value) return;
    const before = hidden().length;
    change(next);
    if (hidden().length === before) return;
    sparks.burst(to, { art: things.star, size: 20 });
    const { sound, word } = skeletonOf(next.burials);
    if (isJoined(next)) voice.call(sound, word);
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
    if (isJoined(memory.value)) change(buried(memory.value.burials + 1));
  };

  return (
    <>
      <Backdrop colour={colours.mint} sheets={site} />
      <Ground name="sand" label={pack.text('sand')} box={pit} onPress={press} />
      <Sand dig={dig} pit={pit} />
      <Bones dig={dig} pit={pit} />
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
