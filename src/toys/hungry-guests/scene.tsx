import { kitchenArt } from '@/assets/art/kitchen';
import { colours } from '@/constants/theme';
import { Figure } from '@/toykit/pieces/Figure';
import { things } from '@/toykit/pieces/things';
import { cellIn } from '@/toykit/stage/grid';
import { band, card } from '@/toykit/stage/sheets';
import type { Stage } from '@/toykit/stage/stage';
import { feed, hungriest } from '@/toykit/world/eating';
import { creature, fixture, snack } from '@/toykit/world/kinds';
import { seat } from '@/toykit/world/seating';
import type { Scene, Thing, Turn } from '@/toykit/world/Turn';
import { offset, type Point, type Rect } from '@/utils/geometry';

const FOODS = ['egg', 'pancake', 'carrot', 'corn'] as const;
const GUESTS = [
  { name: 'bear', sound: 'bear', loves: 'pancake' },
  { name: 'rabbit', sound: 'boing', loves: 'carrot' },
  { name: 'pig', sound: 'pig', loves: 'corn' },
] as const;
const COOKING_MS = 1600;
const WISH_MS = 3000;

const tableOf = (stage: Stage): number => stage.height * stage.pick(0.41, 0.5);
const stoveAt = (stage: Stage): Point => stage.pick(stage.at(0.5, 0.7), stage.at(0.22, 0.84));
const trayOf = (stage: Stage): Rect =>
  stage.pick(stage.area(0.02, 0.82, 0.98, 0.96), stage.area(0.44, 0.72, 0.97, 0.92));

/** To whoever loves it, or else to the hungriest. */
function serve(turn: Turn, food: string): void {
  const fan = GUESTS.find(({ loves }) => loves === food)?.name;
  seat(turn, food, `plate-${fan ?? hungriest(turn, turn.pointOf(food))}`);
}

function cookOrServe(turn: Turn, food: string): void {
  if (turn.seatOf(food) || turn.item(food).pose) return serve(turn, food);
  turn.guestsOf('pan').forEach((earlier) => serve(turn, earlier));
  seat(turn, food, 'pan');
}

function fry(turn: Turn, food: string): void {
  turn.after(COOKING_MS, 'cooking', (later) => {
    if (later.seatOf(food)?.holder !== 'pan') return;
    later.change(food, { pose: 'cooked' });
    later.react(food);
    later.sound('ding');
    later.burst(later.pointOf(food), { art: things.cloud, size: 30, count: 3 });
  });
}

const company = GUESTS.flatMap(({ name, sound, loves }, index): [string, Thing][] => {
  const at =
    (down: number) =>
    (stage: Stage): Point => ({
      x: stage.width / 2 + (index - 1) * stage.pick(118, 170),
      y: tableOf(stage) + down,
    });
  const wish = `wish-${loves}`;
  const guest: Thing = {
    ...creature(name, things[name], 116, sound),
    is: ['eats'],
    slots: [],
    home: at(-48),
    touched: (turn) => {
      turn.change(wish, { hidden: false, passing: true });
      turn.after(WISH_MS, wish, (later) => later.reset(wish));
    },
    ate: (turn, _, food) => {
      turn.sound('munch', food === loves ? 'yummy' : 'thank_you');
      turn.burst(
        turn.pointOf(name),
        food === loves ? { art: things.heart, size: 30 } : { size: 7 },
      );
    },
  };
  const plate: Thing = {
    ...fixture('plate', kitchenArt.plate, 96, 'ding'),
    home: at(32),
    slots: [{ takes: 'food', at: [0, -0.14], size: 56 }],
    welcomed: (turn, food) => feed(turn, food, name),
  };
  const thought = {
    ...fixture(loves, kitchenArt.thought, 72, 'pop'),
    hidden: true,
    home: at(-138),
  };
  const Over: Thing['Over'] = () => <Figure art={things[loves]} size={42} />;
  return [
    [name, guest],
    [`plate-${name}`, plate],
    [wish, { ...thought, Over }],
  ];
});

const larder = FOODS.map((food, index): [string, Thing] => [
  food,
  {
    ...snack(food, 70),
    poses: { cooked: food === 'egg' ? { art: kitchenArt.fried_egg } : {} },
    home: (stage) => cellIn(trayOf(stage), index, FOODS.length),
    tapped: cookOrServe,
  },
]);

export const scene: Scene = {
  places: {
    kitchen: {
      colour: colours.mint,
      sheets: (stage) => [
        band(stage, tableOf(stage), colours.pink),
        band(stage, tableOf(stage) + 56, colours.card, { height: 4, length: 60 }),
        band(stage, tableOf(stage) + 70, colours.sand),
        card(trayOf(stage), colours.wood),
      ],
      floors: (stage) => [stage.area(0, 0.7, 1, 0.96)],
    },
  },
  things: {
    ...Object.fromEntries([...larder, ...company]),
    stove: { ...fixture('stove', kitchenArt.hob, 200, 'click'), layer: 'back', home: stoveAt },
    pan: {
      ...fixture('pan', things.pan, 140),
      home: (stage) => offset(stoveAt(stage), 6, -52),
      slots: [{ takes: 'food', at: [-0.083, 0.1], size: 60, sound: 'sizzle' }],
      welcomed: fry,
    },
  },
};
