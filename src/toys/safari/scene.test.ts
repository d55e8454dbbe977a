import { playWorld } from '../../../tests/support/playWorld';

import { scene } from './scene';

test('a tapped animal goes to drink, and the elephant sprays a rainbow that fades', () => {
  const play = playWorld(scene);
  play.tap('elephant');
  play.wait(2500);
  expect(play.heard).toEqual(['slurp', 'spray']);
  expect(play.seen().isShown('rainbow')).toBe(true);
  play.wait(5000);
  expect(play.seen().isShown('rainbow')).toBe(false);
});
