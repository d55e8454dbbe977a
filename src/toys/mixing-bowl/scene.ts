import { kitchenArt } from '@/assets/art/kitchen';
import { colours } from '@/constants/theme';
import { things } from '@/toykit/pieces/things';
import { cellIn } from '@/toykit/stage/grid';
import { band, card } from '@/toykit/stage/sheets';
import type { Stage } from '@/toykit/stage/stage';
import { feed } from '@/toykit/world/eating';
import { animal, fixture, snack } from '@/toykit/world/kinds';
import { ingredient } from '@/toykit/world/pouring';
import type { Scene, Thing, Turn } from '@/toykit/world/Turn';
import { distance, gapTo, offset, rectAround, type Point, type Rect } from '@/utils/geometry';

import { Batter, Drink } from './Liquid';
import { FOODS, mix, STIRRED } from './mixing';

const GLASSES = ['glass-0', 'glass-1', 'glass-2'];
/** A finger that has gone this far in the bowl is stirring. */
const STIRRING = 30;

const shelfOf = (stage: Stage): Rect =>
  rectAround(stage.at(0.5, stage.pick(0.21, 0.26)), stage.pick(344, 430), 72);
const bowlAt = (stage: Stage): Point => stage.pick(stage.at(0.44, 0.54), stage.at(0.24, 0.7));
const trayOf = (stage: Stage): Rect =>
  stage.pick(stage.area(0.03, 0.76, 0.7, 0.92), stage.area(0.52, 0.58, 0.84, 0.78));
const contentsOf = (turn: Turn, id: string): readonly string[] => turn.item(id).contents ?? [];

/** Returns whether there was anything to run together. */
function stir(turn: Turn): boolean {
  const contents = contentsOf(turn, 'bowl');
  turn.rub('stir');
  if ((contents.at(-1) ?? STIRRED) === STIRRED) return false;
  const { word, colour } = mix(contents);
  turn.change('bowl', { contents: [...contents.filter((one) => one !== STIRRED), STIRRED] });
  turn.react('spoon');
  turn.say(word);
  turn.burst(offset(turn.pointOf('bowl'), 0, -30), { colour, spread: 90, count: 7 });
  return true;
}

/** A drink is never poured over. If every glass is full, the monkey empties one first. */
function pour(turn: Turn, wanted?: string): void {
  const contents = contentsOf(turn, 'bowl');
  const standing = GLASSES.filter((id) => !turn.item(id).inFlight);
  const empty = standing.filter((id) => contentsOf(turn, id).length === 0);
  const glass = empty.find((id) => id === wanted) ?? empty[0];
  if (contents.length === 0) return;
  if (!glass) return standing[0] ? feed(turn, standing[0], 'monkey') : undefined;
  turn.change(glass, { contents });
  turn.change('bowl', { contents: [] });
  turn.react(glass);
  turn.burst(turn.pointOf(glass), { colour: mix(contents).colour });
  turn.sound('pour', mix(contents).word);
}

const glasses = GLASSES.map((id, index): [string, Thing] => [
  id,
  {
    ...fixture('glass', kitchenArt.glass, 66, 'ding'),
    is: ['moves'],
    layer: 'front',
    home: (stage) => cellIn(trayOf(stage), index, GLASSES.length),
    Over: Drink,
    tapped: (turn) => (contentsOf(turn, id).length ? feed(turn, id, 'monkey') : pour(turn, id)),
    dropped: (turn, _, point) => {
      const to = contentsOf(turn, id).length > 0 ? 'monkey' : 'bowl';
      if (gapTo(turn.boxOf(to), point) < 24) turn.thing(id).tapped?.(turn, id);
      return true;
    },
  },
]);
const larder = FOODS.map((food, index): [string, Thing] => [
  food,
  ingredient(snack(food, 64), (stage) => cellIn(shelfOf(stage), index, FOODS.length)),
]);

export const scene: Scene = {
  places: {
    kitchen: {
      colour: colours.mint,
      floors: () => [],
      sheets: (stage) => [
        card({ ...shelfOf(stage), y: shelfOf(stage).y + 64, height: 16 }, colours.wood, 6),
        band(stage, bowlAt(stage).y - 16, colours.wood),
        band(stage, bowlAt(stage).y - 6, colours.sand),
        card({ ...trayOf(stage), y: cellIn(trayOf(stage), 0, 1).y + 18, height: 40 }, colours.blue),
      ],
    },
  },
  things: {
    ...Object.fromEntries([...larder, ...glasses]),
    bowl: {
      ...fixture('bowl', kitchenArt.big_bowl, 240),
      is: ['moves'],
      slots: [],
      home: bowlAt,
      // It stays put under a finger, which stirs it.
      range: (stage) => rectAround(bowlAt(stage), 0),
      Over: Batter,
      tapped: (turn) => stir(turn) || pour(turn),
      dragged: (turn, id, point) => distance(point, turn.pointOf(id)) > STIRRING && stir(turn),
      dropped: (turn, _, point) => {
        const glass = GLASSES.find((id) => gapTo(turn.boxOf(id), point) < 12);
        if (glass) pour(turn, glass);
        return true;
      },
    },
    spoon: {
      ...fixture('spoon', things.spoon, 96, 'pick'),
      is: ['moves'],
      layer: 'over',
      reaction: 'wiggle',
      home: (stage) => offset(bowlAt(stage), 140, 62),
      tapped: stir,
      dragged: (turn, _, point) => gapTo(turn.boxOf('bowl'), point) === 0 && stir(turn),
      dropped: () => true,
    },
    monkey: {
      ...animal('monkey', 104),
      is: ['eats'],
      home: [0.85, 0.81, 0.92, 0.68],
      ate: (turn, _, id) => {
        const drinks = GLASSES.includes(id);
        if (drinks) turn.change(id, { hidden: false, contents: [] });
        turn.sound(drinks ? 'slurp' : 'munch', 'yummy');
      },
    },
  },
};
