import { safariArt } from '@/assets/art/safari';
import { colours } from '@/constants/theme';
import { things } from '@/toykit/pieces/things';
import { band, oval } from '@/toykit/stage/sheets';
import { animal, creature, fixture, food, SUN } from '@/toykit/world/kinds';
import type { Position } from '@/toykit/world/setting';
import { pointAt } from '@/toykit/world/Survey';
import type { Scene, Turn } from '@/toykit/world/Turn';
import { scatters } from '@/toykit/world/verbs';
import { offset } from '@/utils/geometry';

const WATER: Position = [0.5, 0.72, 0.5, 0.8];
const RAINBOW_MS = 4000;
const GRASS = food('grass', safariArt.tuft, 46);

function drink(turn: Turn, guest: string): void {
  turn.react(guest);
  if (guest !== 'elephant') return;
  turn.sound('spray');
  turn.burst(turn.pointOf(guest), { art: things.water, size: 24, count: 7, spread: 130 });
  turn.change('rainbow', { hidden: false, passing: true, reactions: 1 });
  turn.after(RAINBOW_MS, 'rainbow', (later) => later.reset('rainbow'));
}

export const scene: Scene = {
  places: {
    savanna: {
      colour: colours.sky,
      sheets: (stage) => [
        band(stage, stage.height * stage.pick(0.29, 0.33), colours.orange, { height: 14 }),
        band(stage, stage.height * stage.pick(0.35, 0.42), colours.sand, { height: 6 }),
        oval(pointAt(WATER, stage), 236, 112, colours.mint),
        oval(pointAt(WATER, stage), 200, 88, colours.water),
        oval(offset(pointAt(WATER, stage), 6, 4), 130, 46, colours.deepWater),
      ],
      floors: (stage) => [stage.area(0, stage.pick(0.4, 0.5), 1, 0.96)],
    },
  },
  things: {
    giraffe: {
      ...creature('giraffe', things.giraffe, 132, 'munch'),
      home: [0.19, 0.33, 0.11, 0.48],
    },
    elephant: { ...animal('elephant', 128), home: [0.79, 0.4, 0.86, 0.52] },
    zebra: { ...animal('zebra', 100), home: [0.34, 0.5, 0.32, 0.55] },
    monkey: { ...animal('monkey', 74), home: [0.66, 0.56, 0.66, 0.53] },
    lion: { ...animal('lion', 100), home: [0.17, 0.88, 0.13, 0.83] },
    hippo: { ...animal('hippo', 104), home: [0.82, 0.88, 0.87, 0.83] },
    water: {
      word: 'water',
      sound: 'splash',
      size: 190,
      height: 80,
      layer: 'back',
      home: WATER,
      slots: [-0.58, 0.58].map((across) => ({ takes: 'sits', at: [across, -0.2], sound: 'slurp' })),
      touched: scatters({ art: things.water, size: 18 }),
      welcomed: drink,
    },
    'grass-0': { ...GRASS, home: [0.09, 0.56, 0.48, 0.55] },
    'grass-1': { ...GRASS, home: [0.5, 0.9, 0.28, 0.91] },
    tree: {
      ...fixture('tree', safariArt.acacia, 150, 'swish'),
      layer: 'far',
      home: (stage) => offset(stage.at(0.5, stage.pick(0.35, 0.42)), 0, -60),
      touched: scatters({ art: things.leaf, size: 20, count: 3 }),
    },
    sun: { ...SUN, home: [0.86, 0.17, 0.92, 0.14] },
    rainbow: {
      ...fixture('rainbow', things.rainbow, 104, 'sparkle'),
      layer: 'sky',
      home: [0.2, 0.18, 0.72, 0.22],
      hidden: true,
    },
  },
};
