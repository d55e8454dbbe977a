import { Fragment, useEffect, useState, type ReactElement } from 'react';

import { shapesArt } from '@/assets/art/shapes';
import { colours } from '@/constants/theme';
import { Piece } from '@/toykit/pieces/Piece';
import { Spot } from '@/toykit/pieces/Spot';
import { Scenery } from '@/toykit/pieces/Sprite';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { cellIn } from '@/toykit/stage/grid';
import { band, card, type Sheet } from '@/toykit/stage/sheets';
import { useStage, type Stage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { distance, gapTo, offset, rectAround, type Point, type Rect } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';
import { useLatest } from '@/utils/useLatest';

// From the centre of the box's drawing.
const HOLES = {
  circle: [-100, -48],
  square: [0, -48],
  triangle: [100, -48],
  star: [-52, 40],
  heart: [52, 40],
} as const;
const SHAPES = ['heart', 'triangle', 'circle', 'star', 'square'] as const;
const NEAR_ITS_HOLE = 64;
const POSTING_MS = 450;
const TIPS_ITSELF_AFTER_MS = 3500;

type Shape = (typeof SHAPES)[number];
type Whereabouts = Partial<Record<Shape, 'posting' | 'inside'>>;

function rugOf(stage: Stage): Rect {
  return stage.pick(stage.area(0.04, 0.61, 0.96, 0.94), stage.area(0.54, 0.42, 0.97, 0.92));
}

function playroom(stage: Stage): Sheet[] {
  const floor = stage.height * stage.pick(0.5, 0.36);
  return [
    band(stage, floor - 12, colours.card),
    band(stage, floor, colours.orange),
    card(rugOf(stage), colours.paper, 40),
  ];
}

/** It hangs from wall to wall, in as many swags as fit. */
function Bunting({ y }: { y: number }): ReactElement[] {
  const { bleed } = useStage();
  const swags = Math.round(bleed.width / shapesArt.bunting.width);
  const size = bleed.width / swags;
  return Array.from({ length: swags }, (_, swag) => (
    <Scenery
      key={swag}
      art={shapesArt.bunting}
      at={{ x: bleed.x + (swag + 0.5) * size, y }}
      size={size}
      layer={-2}
    />
  ));
}

export function Shapes(): ReactElement {
  const stage = useStage();
  const { voice, sparks } = usePlay();
  const timers = useTimers();
  const [posted, setPosted] = useState<Whereabouts>({});
  const [tips, setTips] = useState(0);
  const box = stage.pick({ x: stage.width / 2, y: stage.height * 0.57 - 116 }, stage.at(0.27, 0.6));
  const holeOf = (shape: Shape): Point => offset(box, HOLES[shape][0], HOLES[shape][1]);
  const inside = SHAPES.filter((shape) => posted[shape] === 'inside');

  const post = (shape: Shape): void => {
    setPosted((before) => ({ ...before, [shape]: 'posting' }));
    timers.after(
      POSTING_MS,
      () => {
        setPosted((before) => ({ ...before, [shape]: 'inside' }));
        voice.sound('drop');
        sparks.ripple(holeOf(shape));
      },
      shape,
    );
  };

  const tipOut = useLatest(() => {
    if (inside.length === 0) return;
    timers.clear();
    setPosted({});
    setTips(tips + 1);
    voice.sound('tumble');
  });

  // A child who has posted them all is never left with nothing to hold.
  const full = inside.length === SHAPES.length;
  useEffect(() => {
    if (full) timers.after(TIPS_ITSELF_AFTER_MS, () => tipOut.current(), 'tip');
  }, [full, timers, tipOut]);

  return (
    <>
      <Backdrop colour={colours.sky} sheets={playroom} />
      <Bunting y={stage.pick(box.y / 2 - 22, 112)} />
      <Piece
        name="box"
        word="box"
        sound="knock"
        art={shapesArt.box}
        at={box}
        size={320}
        layer={-1}
        reaction="nod"
        cue={tips}
        onTouch={() => tipOut.current()}
      />
      {SHAPES.map((shape, index) => (
        <Fragment key={shape}>
          <Spot name={shape} box={rectAround(holeOf(shape), 80)} />
          <Piece
            name={shape}
            word={shape}
            sound="pick"
            art={shapesArt[shape]}
            at={
              posted[shape]
                ? holeOf(shape)
                : cellIn(rugOf(stage), (index + tips * 2) % SHAPES.length, SHAPES.length, 3)
            }
            size={90}
            scale={{ out: 1, posting: 0.8, inside: 0 }[posted[shape] ?? 'out']}
            gait="leap"
            travelMs={POSTING_MS}
            disabled={!!posted[shape]}
            onTap={() => post(shape)}
            onDrop={(point) => {
              if (distance(point, holeOf(shape)) < NEAR_ITS_HOLE) post(shape);
              else if (gapTo(rectAround(box, 320, 240), point) === 0) voice.sound('knock');
            }}
          />
        </Fragment>
      ))}
    </>
  );
}
