import * as fc from 'fast-check';

import { rememberedOf } from '@/toykit/world/remembering';

import { playWorld } from '../../../tests/support/playWorld';

import { scene } from './scene';

const placeOf = (play, id) => play.seen().placeOf(id);

function tapAll(play, ...ids) {
  for (const id of ids) {
    play.tap(id);
    play.wait(6000);
  }
  return play;
}

test('it counts down, and takes its pilot and whoever boarded', () => {
  const play = tapAll(playWorld(scene), 'rocket');
  expect(play.heard.join()).toMatch(/"number_3".*"number_2".*"number_1".*launch/);
  expect([placeOf(play, 'astronaut'), placeOf(play, 'dog')]).toEqual(['space', 'earth']);
});

test('the alien is met only on the moon, and can come to visit', () => {
  const play = tapAll(playWorld(scene), 'dog', 'dog');
  expect(play.seen().isShown('alien')).toBe(false);
  tapAll(play, 'moon');
  expect(play.seen().here()).toEqual(expect.arrayContaining(['alien', 'dog', 'astronaut']));
  tapAll(play, 'alien', 'rocket', 'rocket');
  expect([placeOf(play, 'alien'), placeOf(play, 'dog')]).toEqual(['earth', 'moon']);
  expect(play.holderOf('alien')).toBeUndefined();
});

test('whatever has happened, and wherever the toy was left, rocket and pilot can fly home', () => {
  const moves = fc.array(fc.tuple(fc.nat(20), fc.nat(2500)), { maxLength: 25, size: 'max' });
  fc.assert(
    fc.property(moves, (list) => {
      const before = playWorld(scene);
      for (const [which, ms] of list) {
        const here = before.seen().here();
        before.tap(which > 12 ? 'rocket' : here[which % here.length]);
        before.wait(ms);
      }
      const remembered = JSON.parse(JSON.stringify(rememberedOf(before.seen().world)));
      const play = playWorld(scene, { remembered });
      play.wait();
      if (placeOf(play, 'rocket') !== 'space') tapAll(play, 'rocket');
      tapAll(play, 'earth');
      expect(play.seen().world.place).toBe('earth');
      expect(play.seen().here()).toEqual(expect.arrayContaining(['rocket', 'astronaut']));
    }),
    { seed: 16, numRuns: 40 },
  );
});
