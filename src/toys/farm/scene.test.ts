import { playWorld } from '../../../tests/support/playWorld';

import { scene } from './scene';

test('the hen lays three eggs at most, which hatch by a tap or in their own time', () => {
  const play = playWorld(scene);
  const young = () =>
    play
      .seen()
      .here()
      .filter((id) => /egg|chick/.test(id));
  [0, 1, 2, 3].forEach(() => play.tap('hen'));
  play.tap('egg-1');
  expect(young()).toEqual(['egg-0', 'chick-1', 'egg-2']);
  play.wait(7000);
  expect(young()).toEqual(['chick-0', 'chick-1', 'chick-2']);
  play.drag('chick-0', 'door-barn');
  expect(play.seen().placeOf('chick-0')).toBe('barn');
});
