import { rememberedOf } from '@/toykit/world/remembering';

import { playWorld } from '../../../tests/support/playWorld';

import { scene } from './scene';

const dishes = (play) =>
  play
    .seen()
    .here()
    .filter((id) => id.startsWith('dish'));

function after(...taps) {
  const play = playWorld(scene);
  taps.forEach(play.tap);
  play.wait();
  return play;
}

test('touching the bowl only stirs, and carrying it to the oven bakes', () => {
  const play = after('flour', 'butter', 'chocolate', 'bowl');
  expect(dishes(play)).toEqual([]);
  play.drag('bowl', 'oven');
  play.wait();
  expect(dishes(play)).toEqual(['dish-cookie']);
});

test('an ingredient that is still in the air is baked with the rest', () => {
  expect(dishes(after('flour', 'tomato', 'cheese', 'oven'))).toEqual(['dish-pizza']);
});

test('a dish waits on the plate, clear of the oven, until it is eaten', () => {
  const play = after('egg', 'oven');
  const [dish, oven] = ['dish-pancake', 'oven'].map((id) => play.seen().boxOf(id));
  expect(dish.x).toBeGreaterThan(oven.x + oven.width);
  play.tap('dish-pancake');
  play.wait();
  expect(play.heard).toContain('"yummy"');
  expect(dishes(play)).toEqual([]);
});

test('the next baking never throws a dish away: the teddy eats it', () => {
  const play = after('egg', 'oven');
  ['milk', 'oven'].forEach(play.tap);
  play.wait(9000);
  expect(play.seen().item('teddy').meals).toBe(1);
  expect(dishes(play)).toEqual(['dish-pancake']);
});

test('a dish left in the oven is on the plate at the next visit', () => {
  const play = after('flour', 'tomato', 'cheese');
  play.tap('oven');
  play.wait(1000);
  expect(dishes(play)).toEqual([]);
  const remembered = rememberedOf(play.seen().world);
  expect(dishes(playWorld(scene, { remembered }))).toEqual(['dish-pizza']);
});
