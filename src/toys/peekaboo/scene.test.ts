import { playWorld } from '../../../tests/support/playWorld';

import { scene } from './scene';

const FLAPS = [0, 1, 2, 3, 4, 5].map((nook) => `flap-${nook}`);
const showing = (play) =>
  play
    .seen()
    .here()
    .filter((id) => !FLAPS.includes(id));

test('a flap opens on its animal, shuts at the next touch, and opens on the same one', () => {
  const play = playWorld(scene);
  play.tap('flap-1');
  play.wait(2000);
  expect(play.heard).toEqual(['dog', '"dog"']);
  play.tap('flap-1');
  play.wait(300);
  expect(showing(play)).toEqual([]);
  play.tap('flap-1');
  expect(showing(play)).toEqual(['dog']);
  play.tap('dog');
  play.wait(600);
  expect(showing(play)).toEqual([]);
});

test('animals swap places behind flaps that fall shut, and none is lost or doubled', () => {
  const play = playWorld(scene);
  const found = new Set();
  for (let round = 0; round < 8; round += 1) {
    play.tap('flap-0');
    found.add(showing(play)[0]);
    play.wait(7000);
    expect(showing(play)).toEqual([]);
  }
  expect(found.size).toBeGreaterThan(2);
  FLAPS.forEach(play.tap);
  expect(showing(play)).toHaveLength(6);
});
