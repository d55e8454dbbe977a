import type { ReactElement } from 'react';
import { View } from 'react-native';

import { kitchenArt } from '@/assets/art/kitchen';
import { Picture } from '@/components/common/Picture';
import { colours } from '@/constants/theme';
import { Figure } from '@/toykit/pieces/Figure';
import { Piece } from '@/toykit/pieces/Piece';
import { things } from '@/toykit/pieces/things';
import { cellIn } from '@/toykit/stage/grid';
import { band, card } from '@/toykit/stage/sheets';
import type { Stage } from '@/toykit/stage/stage';
import { feed } from '@/toykit/world/eating';
import { creature, fixture, snack } from '@/toykit/world/kinds';
import { ingredient } from '@/toykit/world/pouring';
import type { Survey } from '@/toykit/world/Survey';
import type { Scene, Thing, Turn } from '@/toykit/world/Turn';
import { poseFor } from '@/toykit/world/verbs';
import type { Item } from '@/toykit/world/world';
import { gapTo, inset, type Point, type Rect } from '@/utils/geometry';

import { bake, INGREDIENTS, RECIPE_NAMES, RECIPES, type RecipeName } from './cookbook';

const BAKING_MS = 2200;
const DISHES = [...RECIPE_NAMES, 'pancake'] as const;

const counterOf = (stage: Stage): number => stage.height * stage.pick(0.66, 0.68);
const shelfOf = (stage: Stage): Rect => stage.area(0.03, stage.pick(0.74, 0.79), 0.97, 0.96);
const onCounter =
  (across: number, wideAcross: number, up: number) =>
  (stage: Stage): Point => ({
    x: stage.width * stage.pick(across, wideAcross),
    y: counterOf(stage) - up,
  });

function rowOf(stage: Stage, row: number): Rect {
  const top = stage.pick(counterOf(stage) / 2 - 114, counterOf(stage) - 200);
  return { x: 24, y: top + 76 * row, width: stage.pick(stage.width - 48, 276), height: 76 };
}

const openRecipe = (seen: Survey): RecipeName =>
  RECIPE_NAMES.find((name) => seen.item(`recipe-${name}`).pose) ?? 'cake';

function choose(turn: Turn, page: string): void {
  for (const id of RECIPE_NAMES.map((name) => `recipe-${name}`))
    turn.change(id, { pose: id === page ? 'open' : undefined });
}

/** Whatever the teddy has yet to eat is eaten now, so that the plate is free. */
function intoTheOven(turn: Turn): void {
  const { contents = [] } = turn.item('bowl');
  if (contents.length === 0 || turn.item('oven').pose) return;
  const dish = bake(contents, openRecipe(turn));
  DISHES.filter((id) => turn.isShown(`dish-${id}`) && !turn.item(`dish-${id}`).inFlight).forEach(
    (id) => feed(turn, `dish-${id}`, 'teddy'),
  );
  turn.change('bowl', { contents: [] });
  poseFor(turn, 'oven', 'hot', BAKING_MS);
  turn.sound('door');
  // The plate remembers what it is waiting for, in case the child leaves now.
  turn.change('plate', { contents: [dish] });
  turn.after(BAKING_MS, 'baking', serve);
}

function serve(turn: Turn): void {
  const dish = DISHES.find((name) => turn.item('plate').contents?.includes(name));
  if (!dish) return;
  const from = turn.pointOf('oven');
  turn.change('plate', { contents: [] });
  turn.send(`dish-${dish}`, { holder: 'plate', slot: 0 }, { from, gait: 'leap' });
  turn.sound('ding', dish);
  turn.burst(from, { art: things.star, size: 24, spread: 100 });
}

/** The open recipe. What is not in the bowl yet is faint. */
function Needs({ seen }: { seen: Survey }): ReactElement[] {
  return RECIPES[openRecipe(seen)].map((food, index, { length }) => {
    const opacity = seen.item('bowl').contents?.includes(food) ? 1 : 0.45;
    const at = cellIn(rowOf(seen.stage, 1), index, length);
    return (
      <Piece key={food} name={`needs-${food}`} word={food} sound="paper" at={at} size={56}>
        <Picture art={things[food]} width={56 * seen.stage.unit} placing={{ opacity }} />
      </Piece>
    );
  });
}

function Helpings({ item }: { item: Item }): ReactElement {
  return (
    <View style={{ flexDirection: 'row', position: 'absolute', top: '14%' }}>
      {INGREDIENTS.filter((food) => item.contents?.includes(food)).map((food, _, { length }) => (
        <Figure key={food} art={things[food]} size={Math.min(38, 108 / length)} />
      ))}
    </View>
  );
}

const pantry = INGREDIENTS.map((food, index): [string, Thing] => [
  food,
  ingredient(snack(food, 60), (stage) => cellIn(shelfOf(stage), index, 8, stage.pick(4, 8))),
]);
const pages = RECIPE_NAMES.map((name, index): [string, Thing] => {
  const home = (stage: Stage): Point => cellIn(rowOf(stage, 0), index, RECIPE_NAMES.length);
  const picture = fixture(name, things[name], 48, 'paper');
  return [`recipe-${name}`, { ...picture, poses: { open: { size: 76 } }, home, touched: choose }];
});
const dishes = DISHES.map((dish): [string, Thing] => [
  `dish-${dish}`,
  { ...snack(dish, 76), home: { holder: 'plate', slot: 0 }, hidden: true },
]);

export const scene: Scene = {
  places: {
    kitchen: {
      colour: colours.sky,
      sheets: (stage) => [
        card(inset({ ...rowOf(stage, 0), height: 152 }, -12), colours.coral),
        card(inset({ ...rowOf(stage, 0), height: 152 }, -6), colours.card, 12),
        card(inset(rowOf(stage, 1), 2), colours.mint, 10),
        band(stage, counterOf(stage) - 10, colours.wood),
        band(stage, counterOf(stage) + 40, colours.sand),
        card(shelfOf(stage), colours.paper),
      ],
      floors: (stage) => [{ ...stage.bleed, y: counterOf(stage) + 36, height: 1 }],
    },
  },
  opened: (turn) => {
    choose(turn, `recipe-${openRecipe(turn)}`);
    serve(turn);
  },
  Extras: Needs,
  things: {
    ...Object.fromEntries([...pantry, ...pages, ...dishes]),
    bowl: {
      ...fixture('bowl', things.bowl, 116, 'stir'),
      is: ['moves'],
      slots: [],
      home: onCounter(0.17, 0.51, 24),
      Over: Helpings,
      tapped: (turn) => turn.item('bowl').contents?.length && turn.react('oven'),
      dropped: (turn, _, point) => {
        if (gapTo(turn.boxOf('oven'), point) === 0) intoTheOven(turn);
        return true;
      },
    },
    oven: {
      ...fixture('oven', kitchenArt.oven, 128),
      poses: { hot: { art: kitchenArt.oven_hot, idle: 'breathe' } },
      slots: [],
      home: onCounter(0.51, 0.7, 50),
      touched: intoTheOven,
    },
    teddy: {
      ...creature('teddy', things.teddy, 100, 'giggle'),
      is: ['eats'],
      home: onCounter(0.84, 0.9, 58),
    },
    plate: {
      ...fixture('plate', kitchenArt.plate, 96, 'ding'),
      slots: [{ takes: 'food', at: [0, -0.22] }],
      home: onCounter(0.84, 0.9, -22),
    },
  },
};
