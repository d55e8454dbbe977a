import { playWorld } from '../../../tests/support/playWorld';

import { scene } from './scene';

test('three touches hatch a baby that can be carried, and the nest calls it home', () => {
  const play = playWorld(scene);
  [0, 1].forEach(() => play.tap('egg'));
  expect(play.seen().isShown('hatchling')).toBe(false);
  play.tap('egg');
  play.drag('hatchling', { x: 120, y: 600 });
  expect(play.seen().pointOf('hatchling').x).toBeLessThan(180);
  play.tap('egg');
  play.wait();
  expect([play.seen().isShown('hatchling'), play.seen().poseOf('egg').word]).toEqual([
    false,
    'egg',
  ]);
});

test('tapped leaves go to each dinosaur in turn, and a tapped dinosaur stomps', () => {
  const play = playWorld(scene);
  [0, 1, 2, 3].forEach(() => (play.tap('leaf'), play.wait()));
  const herd = ['dinosaur', 't_rex', 'triceratops', 'stegosaurus'];
  expect(herd.map((id) => play.seen().item(id).meals)).toEqual([1, 1, 1, 1]);
  play.tap('t_rex');
  play.wait();
  expect(play.heard).toContain('stomp');
});
