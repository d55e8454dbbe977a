import { shapesArt } from '@/assets/art/shapes';
import { colours } from '@/constants/theme';
import { cellIn } from '@/toykit/stage/grid';
import { band, card } from '@/toykit/stage/sheets';
import type { Stage } from '@/toykit/stage/stage';
import { fixture } from '@/toykit/world/kinds';
import type { Scene, Thing, Turn } from '@/toykit/world/Turn';
import { distance, gapTo, offset, type Point, type Rect } from '@/utils/geometry';

/** Each with its hole, from the middle of the box. */
const SHAPES = [
  ['heart', 52, 40],
  ['triangle', 100, -48],
  ['circle', -100, -48],
  ['star', -52, 40],
  ['square', 0, -48],
] as const;
const NEAR_ITS_HOLE = 64;
const TIPS_ITSELF_AFTER_MS = 3500;

const boxAt = (stage: Stage): Point =>
  stage.pick(offset(stage.at(0.5, 0.59), 0, -116), stage.at(0.27, 0.62));
const rugOf = (stage: Stage): Rect =>
  stage.pick(stage.area(0.04, 0.62, 0.96, 0.95), stage.area(0.54, 0.42, 0.97, 0.92));

function takeOut(turn: Turn, shape: string): void {
  if (turn.isShown(shape)) return;
  const from = turn.pointOf(shape);
  turn.reset(shape);
  turn.putDown(shape, turn.pointOf(shape), { from, gait: 'leap' });
  turn.sound('tumble');
}

function tipOut(turn: Turn): void {
  turn.react('box');
  SHAPES.forEach(([shape]) => takeOut(turn, shape));
}

function post(turn: Turn, shape: string): void {
  const ms = turn.sendTo(shape, turn.pointOf(`hole-${shape}`), { gait: 'leap', ms: 450 });
  turn.change(shape, { inFlight: true });
  turn.after(ms, shape, (later) => {
    later.change(shape, { hidden: true });
    later.sound('drop');
    later.effects.push({ tick: true });
    // A child who has posted them all is never left with nothing to hold.
    later.after(TIPS_ITSELF_AFTER_MS, 'tip', (then) => {
      if (!SHAPES.some(([one]) => then.isShown(one))) tipOut(then);
    });
  });
}

function dropped(turn: Turn, shape: string, point: Point): boolean {
  const fits = distance(point, turn.pointOf(`hole-${shape}`)) < NEAR_ITS_HOLE;
  const onTheBox = gapTo(turn.boxOf('box'), point) === 0;
  if (fits) post(turn, shape);
  else if (onTheBox) turn.sound('knock');
  return fits || onTheBox;
}

const shapesAndHoles = SHAPES.flatMap(([shape, x, y], index): [string, Thing][] => {
  const home = (stage: Stage): Point => cellIn(rugOf(stage), index, SHAPES.length, 3);
  const hole: Thing = {
    word: shape,
    size: 84,
    slots: [],
    home: (stage) => offset(boxAt(stage), x, y),
    touched: (turn) => (turn.isShown(shape) ? turn.react(shape) : takeOut(turn, shape)),
  };
  const block = fixture(shape, shapesArt[shape], 84, 'pick');
  return [
    [shape, { ...block, is: ['moves'], layer: 'front', home, tapped: post, dropped }],
    [`hole-${shape}`, hole],
  ];
});

export const scene: Scene = {
  forgets: true,
  places: {
    playroom: {
      colour: colours.sky,
      sheets: (stage) => [
        band(stage, rugOf(stage).y - 74, colours.card),
        band(stage, rugOf(stage).y - 62, colours.orange),
        card(rugOf(stage), colours.paper, 40),
      ],
      floors: (stage) => [rugOf(stage)],
    },
  },
  things: {
    flags: {
      ...fixture('flags', shapesArt.bunting, 340, 'swish'),
      layer: 'far',
      home: [0.5, 0.165, 0.74, 0.2],
    },
    box: { ...fixture('box', shapesArt.box, 320), layer: 'back', home: boxAt, touched: tipOut },
    ...Object.fromEntries(shapesAndHoles),
  },
};
