import { colours } from '@/constants/theme';
import { things } from '@/toykit/pieces/things';
import { band, oval } from '@/toykit/stage/sheets';
import { animal, CLOUD, fixture, FLOWER, inPlace, snack, SUN } from '@/toykit/world/kinds';
import type { Place } from '@/toykit/world/setting';
import type { Turn } from '@/toykit/world/Turn';
import { scatters, stroll } from '@/toykit/world/verbs';
import { offset } from '@/utils/geometry';

const AT_THE_TOP_MS = 450;

export const garden: Place = {
  colour: colours.sky,
  sheets: (stage) => [
    band(stage, stage.height * stage.pick(0.35, 0.42), colours.mint, { height: 12 }),
    band(stage, stage.height * stage.pick(0.42, 0.52), colours.grass, { height: 5 }),
    oval(stage.at(stage.pick(0.78, 0.86), 0.9), 150, 50, colours.bark),
  ],
  floors: (stage) => [stage.area(0, stage.pick(0.52, 0.64), 1, 0.96)],
};

function slideDown(turn: Turn, guest: string): void {
  turn.after(AT_THE_TOP_MS, guest, (later) => {
    if (later.seatOf(guest)?.holder !== 'slide') return;
    later.sound('giggle');
    later.walk(guest, offset(later.pointOf('slide'), -130, 50), { gait: 'fall', ms: 600 });
  });
}

export const IN_THE_GARDEN = inPlace('garden', {
  dog: { ...animal('dog', 78), home: [0.2, 0.86, 0.14, 0.84] },
  ball: {
    ...fixture('ball', things.ball, 52, 'boing'),
    is: ['moves'],
    gait: 'leap',
    layer: 'front',
    home: [0.46, 0.89, 0.32, 0.88],
    tapped: (turn, id) => stroll(turn, id, 110),
  },
  carrot: { ...snack('carrot'), home: [0.69, 0.87, 0.81, 0.86] },
  tomato: { ...snack('tomato', 44), home: [0.87, 0.875, 0.91, 0.87] },
  slide: {
    ...fixture('slide', things.slide, 150),
    home: [0.72, 0.66, 0.6, 0.7],
    slots: [{ takes: 'sits', at: [0.18, -0.46] }],
    welcomed: slideDown,
  },
  flower: { ...FLOWER, size: 60, home: [0.1, 0.56, 0.42, 0.52] },
  tree: {
    ...fixture('tree', things.tree, 150, 'bird'),
    layer: 'back',
    home: [0.77, 0.35, 0.87, 0.42],
    touched: scatters({ art: things.leaf, size: 20, count: 3 }),
  },
  'door-house': {
    ...fixture('house', things.house, 170, 'door'),
    layer: 'back',
    home: [0.26, 0.34, 0.18, 0.4],
    leadsTo: 'house',
  },
  cloud: { ...CLOUD, home: [0.5, 0.18, 0.44, 0.26] },
  sun: { ...SUN, size: 70, home: [0.86, 0.18, 0.7, 0.24] },
});
