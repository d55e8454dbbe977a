import { townArt } from '@/assets/art/town';
import { colours } from '@/constants/theme';
import { things } from '@/toykit/pieces/things';
import { band, card } from '@/toykit/stage/sheets';
import type { Stage } from '@/toykit/stage/stage';
import { animal, fixture, inPlace, snack } from '@/toykit/world/kinds';
import { seat } from '@/toykit/world/seating';
import type { Place } from '@/toykit/world/setting';
import type { Thing, Turn } from '@/toykit/world/Turn';
import { stroll } from '@/toykit/world/verbs';
import type { Point } from '@/utils/geometry';

const WARES = ['apple', 'banana', 'bread', 'cheese', 'cookie', 'strawberry'] as const;

const wallFoot = (stage: Stage): number => stage.height * stage.pick(0.52, 0.62);
const shelf = (stage: Stage, row: number): number => wallFoot(stage) - 158 + row * 84;
const across = (stage: Stage, column: number): number =>
  stage.width * stage.pick(0.44 + column * 0.215, 0.34 + column * 0.12);

export const shop: Place = {
  colour: '#F8E3DD',
  sheets: (stage) => [
    ...[0, 1].map((row) => {
      const x = across(stage, 0) - 36;
      const plank = { x, y: shelf(stage, row), width: across(stage, 2) + 36 - x, height: 11 };
      return card(plank, colours.wood, 3);
    }),
    band(stage, wallFoot(stage) - 10, colours.card),
    band(stage, wallFoot(stage), colours.mint),
  ],
  floors: (stage) => [stage.area(0, stage.pick(0.62, 0.74), 1, 0.96)],
};

/** In the shop a tap puts food in the basket. Anywhere else, or from the basket, it is eaten. */
function buy(turn: Turn, id: string): boolean {
  if (turn.item(id).at || turn.placeOf('basket') !== 'shop') return false;
  seat(turn, id, 'basket');
  return true;
}

const wares = WARES.map((name, index): [string, Thing] => [
  name,
  {
    ...snack(name, 52),
    home: (stage): Point => ({
      x: across(stage, index % 3),
      y: shelf(stage, Math.floor(index / 3)) - 24,
    }),
    tapped: buy,
  },
]);

export const IN_THE_SHOP = inPlace('shop', {
  dog: { ...animal('dog', 88), home: { holder: 'counter', slot: 0 } },
  ...Object.fromEntries(wares),
  basket: {
    ...fixture('basket', townArt.basket, 124, 'pick'),
    is: ['moves'],
    home: [0.27, 0.84, 0.42, 0.82],
    slots: [-0.3, 0.3, 0].map((x) => ({
      takes: 'food',
      at: [x, -0.12],
      size: 42,
      shown: 'behind',
    })),
    tapped: (turn, id) => stroll(turn, id),
  },
  counter: {
    ...fixture('table', townArt.counter, 170, 'bell'),
    home: [0.72, 0.72, 0.82, 0.7],
    slots: [{ takes: 'sits', at: [0, -0.34], shown: 'behind', word: 'hello' }],
  },
  'door-street': {
    ...fixture('door', things.door, 140, 'door'),
    layer: 'back',
    home: (stage) => ({ x: stage.pick(62, 100), y: wallFoot(stage) - 64 }),
    leadsTo: 'street',
  },
});
