import { playWorld } from '../../../tests/support/playWorld';

import { scene } from './scene';

test('taps put the doll to bed under her blanket, and the lamp brings out the stars', () => {
  const play = playWorld(scene);
  ['doll', 'teddy', 'blanket', 'lamp'].forEach(play.tap);
  play.wait();
  expect(play.seen().guestsOf('bed')).toEqual(['doll', 'teddy', 'blanket']);
  expect(play.seen().poseOf('doll').sound).toBe('snore');
  expect(play.heard).toEqual(expect.arrayContaining(['lullaby', '"good_night"']));
  expect(play.seen().isShown('star1')).toBe(true);
  play.tap('lamp');
  play.wait();
  expect(play.seen().isShown('star1')).toBe(false);
});
