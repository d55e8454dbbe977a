import { useState, type ReactElement } from 'react';

import { kitchenArt } from '@/assets/art/kitchen';
import { colours } from '@/constants/theme';
import { Ingredient } from '@/toykit/pieces/Ingredient';
import { Piece } from '@/toykit/pieces/Piece';
import { Spot } from '@/toykit/pieces/Spot';
import { Scenery } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { cellIn } from '@/toykit/stage/grid';
import { band, card, type Sheet } from '@/toykit/stage/sheets';
import { useStage, type Stage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { centreOf, gapTo, inset, offset, rectAround, type Rect } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

import {
  bake,
  INGREDIENTS,
  RECIPE_NAMES,
  RECIPES,
  type Dish,
  type Food,
  type RecipeName,
} from './cookbook';

const BAKING_MS = 2200;
const BITES = 3;

function areasOf(stage: Stage): Record<'page' | 'bowl' | 'oven' | 'shelf', Rect> {
  const counter = stage.height * stage.pick(0.655, 0.7);
  return {
    page: stage.pick(
      { ...stage.area(0.05, 0, 0.95, 0), y: counter / 2 - 120, height: 164 },
      { x: 20, y: counter - 226, width: stage.width * 0.42, height: 180 },
    ),
    bowl: rectAround({ x: stage.width * stage.pick(0.25, 0.575), y: counter - 44 }, 136, 110),
    oven: rectAround({ x: stage.width * stage.pick(0.73, 0.84), y: counter - 66 }, 150, 158),
    shelf: stage.area(0.03, stage.pick(0.7, 0.76), 0.97, 0.94),
  };
}

function kitchen(stage: Stage): Sheet[] {
  const { page, shelf, oven } = areasOf(stage);
  const counter = oven.y + oven.height - 22;
  return [
    card(inset(page, -6), colours.coral),
    card(page, colours.card, 12),
    card(
      { ...inset(page, 10), y: page.y + page.height / 2 + 4, height: page.height / 2 - 14 },
      colours.mint,
      10,
    ),
    band(stage, counter, colours.wood),
    band(stage, counter + 26, colours.sand),
    card(shelf, colours.paper),
  ];
}

export function Recipes(): ReactElement {
  const stage = useStage();
  const { voice, sparks, pack } = usePlay();
  const timers = useTimers();
  const [open, setOpen] = useState<RecipeName>('cake');
  const [bowl, setBowl] = useState<Food[]>([]);
  const [baking, setBaking] = useState(false);
  const [served, setServed] = useState<{ dish: Dish; bites: number } | null>(null);
  const areas = areasOf(stage);
  const oven = centreOf(areas.oven);
  const half = { ...inset(areas.page, 10, 0), height: areas.page.height / 2 };
  const ready = RECIPES[open].every((food) => bowl.includes(food));

  const add = (food: Food): void => {
    setBowl((before) => [...before.filter((other) => other !== food), food]);
    voice.sound(RECIPES[open].includes(food) ? 'plop' : 'giggle');
    sparks.burst(centreOf(areas.bowl), { size: 9 });
  };

  const intoTheOven = (): void => {
    if (baking || bowl.length === 0) return;
    const dish = bake(bowl, open);
    setBaking(true);
    setBowl([]);
    setServed(null);
    voice.sound('door');
    timers.after(
      BAKING_MS,
      () => {
        setBaking(false);
        setServed({ dish, bites: 0 });
        voice.call('ding', dish);
        sparks.burst(oven, { art: things.star, size: 24, spread: 100 });
      },
      'bake',
    );
  };

  return (
    <>
      <Backdrop colour={colours.sky} sheets={kitchen} />
      {stage.wide && (
        <Scenery art={kitchenArt.window} at={stage.at(0.62, 0.3)} size={130} layer={-2} />
      )}
      {RECIPE_NAMES.map((recipe, index) => (
        <Piece
          key={recipe}
          name={`recipe-${recipe}`}
          word={recipe}
          sound="paper"
          art={things[recipe]}
          at={offset(cellIn(half, index, RECIPE_NAMES.length), 0, 3)}
          size={76}
          scale={recipe === open ? 1 : 0.62}
          onTouch={() => setOpen(recipe)}
        />
      ))}
      {RECIPES[open].map((food, index) => (
        <Scenery
          key={food}
          art={things[food]}
          at={offset(cellIn(half, index, RECIPES[open].length), 0, half.height - 3)}
          size={56}
          opacity={bowl.includes(food) ? 1 : 0.45}
          scale={bowl.includes(food) ? 1 : 0.8}
        />
      ))}
      <Spot name="bowl" box={areas.bowl} />
      <Spot name="oven" box={areas.oven} />
      {bowl.slice(-4).map((food, index, shown) => (
        <Scenery
          key={food}
          art={things[food]}
          at={offset(centreOf(areas.bowl), (index - (shown.length - 1) / 2) * 26, -32)}
          size={42}
          layer={1}
        />
      ))}
      <Piece
        name="bowl"
        word="bowl"
        sound="stir"
        art={things.bowl}
        at={offset(centreOf(areas.bowl), 0, -6)}
        size={136}
        reaction="wiggle"
        cue={bowl.at(-1)}
        onTap={intoTheOven}
        onDrop={(point) => gapTo(areas.oven, point) < 30 && intoTheOven()}
      />
      <Piece
        name="oven"
        word="oven"
        sound="knock"
        art={baking ? kitchenArt.oven_hot : kitchenArt.oven}
        at={oven}
        size={150}
        reaction="squash"
        cue={baking || (ready && open)}
        onTouch={intoTheOven}
      />
      {served && (
        <Piece
          name={`dish-${served.dish}`}
          label={pack.text(served.dish)}
          art={things[served.dish]}
          from={oven}
          at={offset(oven, -30, 26)}
          size={124}
          scale={1 - served.bites * 0.22}
          gait="leap"
          layer={2}
          reaction="squash"
          onTouch={(finger) => {
            voice.call('munch', 'yummy');
            sparks.burst(finger, { colour: colours.wood, size: 8 });
            setServed(served.bites + 1 < BITES ? { ...served, bites: served.bites + 1 } : null);
          }}
        />
      )}
      {INGREDIENTS.map((food, index) => (
        <Ingredient
          key={food}
          food={food}
          at={cellIn(areas.shelf, index, INGREDIENTS.length, stage.pick(4, 8))}
          size={64}
          into={areas.bowl}
          onAdd={add}
        />
      ))}
    </>
  );
}
