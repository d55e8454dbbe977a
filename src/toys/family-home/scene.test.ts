import { playWorld } from '../../../tests/support/playWorld';

import { scene } from './scene';

test('the fridge serves a new snack each time it opens', () => {
  const play = playWorld(scene);
  [0, 1, 2].forEach(() => play.tap('fridge'));
  expect(play.seen().here()).toEqual(expect.arrayContaining(['milk', 'cheese']));
  expect(play.holderOf('cheese')).toBe('table');
});

test('whoever is in bed sleeps, and the lamp says good night', () => {
  const play = playWorld(scene);
  play.drag('dad', 'bed');
  expect(play.seen().poseOf('dad').sound).toBe('snore');
  play.tap('lamp');
  expect(play.heard).toContain('"good_night"');
});

test('the slide lets its rider down', () => {
  const play = playWorld(scene);
  play.drag('child', 'door-garden');
  play.drag('child', 'slide');
  expect(play.holderOf('child')).toBe('slide');
  play.wait();
  expect(play.holderOf('child')).toBeUndefined();
});
