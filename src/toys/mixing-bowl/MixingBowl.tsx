import { useRef, useState, type ReactElement } from 'react';

import { kitchenArt } from '@/assets/art/kitchen';
import { colours } from '@/constants/theme';
import { Ingredient } from '@/toykit/pieces/Ingredient';
import { Piece } from '@/toykit/pieces/Piece';
import { Spot } from '@/toykit/pieces/Spot';
import { things } from '@/toykit/pieces/things';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { cellIn } from '@/toykit/stage/grid';
import { band, card, oval, type Sheet } from '@/toykit/stage/sheets';
import { useStage, type Stage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import {
  centreOf,
  distance,
  gapTo,
  least,
  offset,
  rectAround,
  type Point,
  type Rect,
} from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

import { Batter, Drink } from './Liquid';
import { FOODS, mix, type Food, type Mixture } from './mixing';

const BOWL = 240;
const MOST_HELPINGS = 14;
/** How far the spoon must go round before the colours run together. */
const STIRRING = 160;
const POURING_MS = 800;
const GLASSES = [0, 1, 2];

function areasOf(stage: Stage): Record<'shelf' | 'bowl' | 'glasses', Rect> {
  return {
    shelf: {
      ...stage.area(stage.pick(0.02, 0.2), stage.pick(0.17, 0.19), stage.pick(0.98, 0.8), 0),
      height: 72,
    },
    bowl: rectAround(stage.pick(stage.at(0.47, 0.54), stage.at(0.3, 0.68)), BOWL, 170),
    glasses: stage.pick(stage.area(0.06, 0.74, 0.94, 0.92), stage.area(0.58, 0.6, 0.96, 0.84)),
  };
}

function kitchen(stage: Stage): Sheet[] {
  const { shelf, bowl, glasses } = areasOf(stage);
  return [
    card({ ...shelf, y: shelf.y + shelf.height - 8, height: 16 }, colours.wood, 6),
    band(stage, bowl.y + 70, colours.wood),
    band(stage, bowl.y + 80, colours.sand),
    oval(offset(centreOf(bowl), 0, 68), 230, 56, colours.card),
    card({ ...glasses, y: centreOf(glasses).y + 18, height: 42 }, colours.blue, 14),
  ];
}

export function MixingBowl(): ReactElement {
  const stage = useStage();
  const { voice, sparks } = usePlay();
  const timers = useTimers();
  const [{ stirred, unstirred }, setBowl] = useState({
    stirred: [] as Food[],
    unstirred: [] as Food[],
  });
  const [drinks, setDrinks] = useState<Record<number, Mixture & { full: boolean }>>({});
  const [pouringInto, setPouringInto] = useState<number | null>(null);
  const stirring = useRef({ last: { x: 0, y: 0 }, gone: 0 });
  const areas = areasOf(stage);
  const bowl = centreOf(areas.bowl);
  const foods = [...stirred, ...unstirred].slice(-MOST_HELPINGS);
  const glassAt = (glass: number): Point => cellIn(areas.glasses, glass, GLASSES.length);

  const stir = (): void => {
    voice.rub('stir');
    if (unstirred.length === 0) return;
    setBowl({ stirred: foods, unstirred: [] });
    voice.say(mix(foods).word);
    sparks.burst(offset(bowl, 0, -30), { colour: mix(foods).colour, spread: 90, count: 7 });
  };

  const moveSpoon = (spoon: Point): void => {
    const gone = stirring.current.gone + Math.min(distance(stirring.current.last, spoon), 40);
    if (gapTo(areas.bowl, spoon) > 20) return;
    stirring.current = { last: spoon, gone: gone % STIRRING };
    if (gone >= STIRRING) stir();
    else voice.rub('stir');
  };

  const pour = (glass = GLASSES.find((one) => !drinks[one]?.full) ?? 0): void => {
    if (foods.length === 0) return;
    setDrinks((before) => ({ ...before, [glass]: { ...mix(foods), full: true } }));
    setPouringInto(glass);
    setBowl({ stirred: [], unstirred: [] });
    voice.call('pour', mix(foods).word);
    timers.after(POURING_MS, () => setPouringInto(null), 'pour');
  };

  const touchGlass = (glass: number): void => {
    const drink = drinks[glass];
    if (!drink?.full) return pour(glass);
    setDrinks((before) => ({ ...before, [glass]: { ...drink, full: false } }));
    voice.call('slurp', 'yummy');
  };

  return (
    <>
      <Backdrop colour={colours.mint} sheets={kitchen} />
      <Spot name="bowl" box={areas.bowl} />
      {FOODS.map((food, index) => (
        <Ingredient
          key={food}
          food={food}
          at={cellIn(areas.shelf, index, FOODS.length)}
          size={66}
          into={{ ...areas.bowl, height: 110 }}
          onAdd={() => {
            voice.sound('plop');
            setBowl((before) => ({
              ...before,
              unstirred: [...before.unstirred, food].slice(-MOST_HELPINGS),
            }));
          }}
        />
      ))}
      <Piece
        name="bowl"
        word="bowl"
        sound="knock"
        art={kitchenArt.big_bowl}
        at={pouringInto === null ? bowl : offset(glassAt(pouringInto), -76, -104)}
        size={BOWL}
        turn={pouringInto === null ? 0 : 50}
        scale={pouringInto === null ? 1 : 0.66}
        reaction="squash"
        cue={stirred.length + unstirred.length / 100}
        onTap={() => (unstirred.length > 0 ? stir() : pour())}
        onDrop={(point) =>
          gapTo(areas.glasses, point) < 70 &&
          pour(least(GLASSES, (glass) => distance(glassAt(glass), point)))
        }
      >
        <Batter stirred={stirred} unstirred={unstirred} width={BOWL} />
      </Piece>
      <Piece
        name="spoon"
        word="spoon"
        sound="pick"
        art={things.spoon}
        at={offset(bowl, 120, -74)}
        size={104}
        turn={180}
        layer={2}
        reaction="wiggle"
        onTap={stir}
        onDrag={moveSpoon}
        onDrop={(point) => gapTo(areas.bowl, point) === 0 && stir()}
      />
      {GLASSES.map((glass) => (
        <Piece
          key={glass}
          name={`glass-${glass}`}
          word="cup"
          sound="ding"
          art={kitchenArt.glass}
          at={glassAt(glass)}
          size={70}
          layer={1}
          onTouch={() => touchGlass(glass)}
        >
          <Drink
            colour={drinks[glass]?.colour ?? colours.card}
            full={drinks[glass]?.full ?? false}
          />
        </Piece>
      ))}
    </>
  );
}
