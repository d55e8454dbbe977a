import { playWorld } from '../../../tests/support/playWorld';

import { scene } from './scene';

const SWIMMERS = ['clownfish', 'blue', 'yellow', 'turtle', 'seahorse'];
const apart = (one, other) => Math.hypot(one.x - other.x, one.y - other.y);

test('fed three times at one point, three fish gather round it and eat', () => {
  const play = playWorld(scene);
  const point = { x: 180, y: 250 };
  [0, 1, 2].forEach(() => play.happen({ touchedGround: point }));
  play.wait(1400);
  const seen = play.seen();
  const fed = SWIMMERS.filter((id) => seen.item(id).meals).map((id) => seen.pointOf(id));
  expect(fed.filter((at) => apart(at, point) < 140)).toHaveLength(3);
  expect(Math.min(...fed.map((at, index) => apart(at, fed[(index + 1) % 3])))).toBeGreaterThan(56);
  expect(play.heard.filter((sound) => sound === 'munch')).toHaveLength(3);
});

test('left alone, every fish swims, in silence', () => {
  const play = playWorld(scene);
  const before = play.seen();
  play.wait();
  for (const id of SWIMMERS)
    expect(apart(play.seen().pointOf(id), before.pointOf(id))).toBeGreaterThan(20);
  expect(play.heard).toEqual([]);
});

test('the clam shows its pearl for a while', () => {
  const play = playWorld(scene);
  play.tap('clam');
  expect(play.seen().poseOf('clam').word).toBe('pearl');
  play.wait(5000);
  expect(play.seen().poseOf('clam').word).toBe('clam');
});
