import { bedtimeArt } from '@/assets/art/bedtime';
import { colours } from '@/constants/theme';
import { things } from '@/toykit/pieces/things';
import { band, card, flat, oval, type Sheet } from '@/toykit/stage/sheets';
import type { Stage } from '@/toykit/stage/stage';
import { fixture } from '@/toykit/world/kinds';
import type { Scene, Thing, Turn } from '@/toykit/world/Turn';
import { scatters, toggle } from '@/toykit/world/verbs';
import { offset, type Point } from '@/utils/geometry';

import { Night } from './Night';

const STRIPE_EVERY = 56;
const STAR_EVERY_MS = 300;

const skirting = (stage: Stage): Point => stage.at(0.5, stage.pick(0.6, 0.66));

/** Units from the middle of the skirting board, when tall and then when wide, and a fixed step from there. */
function at(tall: [number, number], wide: [number, number], step: [number, number] = [0, 0]) {
  return (stage: Stage): Point => {
    const [across, down] = stage.pick(tall, wide);
    const spread = Math.min(stage.width / stage.pick(360, 720), 1.25);
    const point = offset(
      skirting(stage),
      across * spread,
      (down * stage.height) / stage.pick(640, 480),
    );
    return offset(point, ...step);
  };
}

function nursery(stage: Stage): Sheet[] {
  const { x, y, width } = stage.bleed;
  const floor = skirting(stage).y;
  const stripes = Array.from({ length: Math.ceil(width / STRIPE_EVERY) }, (_, index) =>
    card(
      { x: x + 14 + index * STRIPE_EVERY, y: y - 8, width: 26, height: floor - y },
      '#E9E1F2',
      1,
    ),
  );
  const rug = stage.at(0.5, stage.pick(0.88, 0.86));
  const [length, depth] = [stage.width * 0.94, stage.height * 0.19];
  return [
    ...stripes.map(flat),
    band(stage, floor - 12, colours.card),
    band(stage, floor, colours.sand),
    oval(rug, length, depth, colours.water),
    oval(rug, length - 36, depth - 26, colours.sky),
  ];
}

const star = (sound: Thing['sound'], size: number, home: Thing['home']): Thing => ({
  ...fixture('star', things.star, size, sound),
  home,
  hidden: true,
  layer: 'air',
  idle: 'float',
  reaction: 'spin',
});

const STARS = {
  star0: star('note_0', 56, at([40, -196], [-84, -186])),
  star1: star('note_2', 62, at([136, -186], [84, -180])),
  star2: star('note_3', 48, at([46, -132], [300, -120])),
};

/** They come out one by one in the dark, and go so in the light. */
function callStars(turn: Turn): void {
  const hidden = turn.item('lamp').pose !== 'off';
  Object.keys(STARS).forEach((id, index) => {
    const trip = { gait: 'drift', ms: 1100, from: offset(turn.pointOf(id), 0, -90) } as const;
    turn.after((index + 1) * STAR_EVERY_MS, id, (later) => later.change(id, { hidden, trip }));
  });
}

function flickLamp(turn: Turn, lamp: string): void {
  const dark = toggle(turn, lamp, 'off');
  if (dark) turn.sound('lullaby');
  else turn.stopSound('lullaby');
  callStars(turn);
}

function cuddle(turn: Turn): void {
  if (turn.seatOf('doll') && turn.seatOf('teddy'))
    turn.burst(offset(turn.pointOf('bed'), 0, -50), { art: things.heart, size: 26, count: 3 });
}

const bedding = (name: 'doll' | 'teddy' | 'blanket'): Partial<Thing> => ({
  is: ['moves', `fits ${name}`],
  gait: 'leap',
});

export const scene: Scene = {
  places: {
    nursery: {
      colour: '#E1D7ED',
      sheets: nursery,
      floors: (stage) => [stage.area(0, 0.8, 1, 0.96)],
    },
  },
  things: {
    doll: {
      ...fixture('doll', things.doll, 126, 'giggle'),
      ...bedding('doll'),
      idle: 'breathe',
      poses: { asleep: { art: bedtimeArt.doll_asleep, sound: 'snore' } },
      home: at([-116, 172], [-280, 70]),
    },
    teddy: {
      ...fixture('teddy', things.teddy, 88, 'pick'),
      ...bedding('teddy'),
      home: at([116, 190], [-170, 96]),
    },
    blanket: {
      ...fixture('blanket', bedtimeArt.blanket_folded, 100, 'swish'),
      ...bedding('blanket'),
      poses: { spread: { art: bedtimeArt.blanket_spread, size: 196 } },
      forward: 1,
      home: at([0, 190], [176, 100]),
    },
    bed: {
      ...fixture('bed', bedtimeArt.bed, 230, 'boing'),
      home: at([-56, -14], [0, -16]),
      slots: [
        { takes: 'fits doll', at: [-0.13, -0.06], pose: 'asleep', word: 'good_night' },
        { takes: 'fits teddy', at: [0.22, -0.04] },
        { takes: 'fits blanket', at: [0, 0.22], pose: 'spread', sound: 'swish' },
      ],
      welcomed: cuddle,
    },
    lamp: {
      ...fixture('lamp', things.lamp, 100, 'click'),
      layer: 'front',
      home: at([118, -4], [190, -14], [0, -88]),
      touched: flickLamp,
    },
    book: {
      ...fixture('book', things.book, 76, 'paper'),
      home: at([124, 90], [298, 60]),
      touched: scatters({ art: things.sheep, size: 44, count: 3, spread: 90 }),
    },
    moon: {
      ...fixture('moon', things.moon, 50, 'owl'),
      layer: 'air',
      reaction: 'nod',
      home: at([-84, -208], [-240, -126], [-4, -32]),
    },
    window: {
      ...fixture('window', bedtimeArt.window, 164, 'swish'),
      layer: 'far',
      home: at([-84, -208], [-240, -126]),
    },
    drawers: { ...fixture('drawers', bedtimeArt.drawers, 96), home: at([118, -4], [190, -14]) },
    flags: {
      ...fixture('flags', bedtimeArt.bunting, 160, 'swish'),
      layer: 'far',
      reaction: 'wiggle',
      home: at([88, -256], [220, -216]),
    },
    ...STARS,
  },
  opened: callStars,
  Extras: Night,
};
