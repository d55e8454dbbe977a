import { scene as home } from '@/toys/family-home/scene';
import { scene as farm } from '@/toys/farm/scene';

import { playWorld, stageOf } from '../../../tests/support/playWorld';

import { memoryOf, rememberedOf } from './remembering';

test('a thing dropped on a door goes through it, and so does the child', () => {
  const play = playWorld(farm);
  play.drag('cow', 'door-barn');
  expect(play.seen().here()).toEqual(expect.arrayContaining(['cow', 'hay', 'door-yard']));
  play.drag('carrot', 'door-yard');
  play.drag('carrot', 'horse');
  play.wait(1000);
  expect(play.heard).toEqual(expect.arrayContaining(['munch', '"yummy"']));
  play.wait();
  expect(play.seen().placeOf('carrot')).toBe('barn');
});

test('taps alone take a thing through a door, but only one just tapped', () => {
  const play = playWorld(farm);
  play.tap('horse');
  play.wait();
  play.tap('door-barn');
  play.wait();
  expect(play.seen().placeOf('horse')).toBe('yard');
  play.tap('cat');
  play.tap('door-yard');
  play.wait();
  expect(play.seen().here()).toEqual(expect.arrayContaining(['cat', 'horse']));
});

test('a palm on the door takes nothing out of the other hand', () => {
  const play = playWorld(farm);
  play.happen({ held: 'cow', is: true });
  play.tap('door-barn');
  play.wait();
  expect(play.seen().world.place).toBe('yard');
});

test('a seat takes anyone who fits, and whoever was in it makes way', () => {
  const play = playWorld(farm);
  play.drag('cow', 'tractor');
  play.drag('dog', 'tractor');
  expect([play.holderOf('cow'), play.holderOf('dog')]).toEqual([undefined, 'tractor']);
  play.drag('duck', 'tractor');
  expect([play.holderOf('dog'), play.holderOf('duck')]).toEqual([undefined, 'tractor']);
});

test('taps take a person round the free seats and back to the floor', () => {
  const play = playWorld(home);
  const visited = [0, 1, 2].map(() => (play.tap('child'), play.holderOf('child')));
  expect(visited).toEqual(['bath', 'bed', undefined]);
});

test('the broom walks everything home, and a second touch walks it back', () => {
  const play = playWorld(farm);
  play.drag('cow', 'door-barn');
  play.tap('tidy-up');
  play.wait();
  expect(play.seen().placeOf('cow')).toBe('yard');
  play.tap('tidy-up');
  play.wait();
  expect(play.seen().placeOf('cow')).toBe('barn');
});

test('an unknown thing, place or seat is skipped, and the rest opens', () => {
  const cow = { at: { place: 'barn', across: 0.3, down: 0.7 } };
  const items = {
    cow,
    unicorn: cow,
    constructor: cow,
    pig: { at: { ...cow.at, place: 'moon' } },
    dog: { at: { holder: 'tractor', slot: 7 } },
    hen: 3,
  };
  expect(memoryOf(farm).read({ place: 'moon', items }, 1)).toEqual({
    place: 'yard',
    items: { cow },
  });
});

test('what was left on a tall stage stands on a floor of a wide one', () => {
  const tall = playWorld(farm);
  tall.drag('sheep', { x: 180, y: 280 });
  const stage = stageOf(1180, 820);
  const wide = playWorld(farm, { stage, remembered: rememberedOf(tall.seen().world) });
  const { y, height } = wide.seen().boxOf('sheep');
  expect(y + height).toBeGreaterThanOrEqual(farm.places.yard.floors(stage)[0].y - 1);
});
