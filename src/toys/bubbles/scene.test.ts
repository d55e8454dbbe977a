import { playWorld } from '../../../tests/support/playWorld';

import { scene } from './scene';

const inTheSky = (play) =>
  play
    .seen()
    .here()
    .filter((id) => id.startsWith('bubble'));

test('five fingers every 0.6 s never keep the sky empty', () => {
  const play = playWorld(scene);
  let popped = 0;
  for (let slap = 0; slap < 100; slap += 1) {
    const hit = inTheSky(play).slice(0, 5);
    hit.forEach(play.tap);
    popped += hit.length;
    play.wait(600);
  }
  expect(popped).toBeGreaterThan(150);
  play.wait(6000);
  expect(inTheSky(play)).toHaveLength(6);
});

test('a touch on the air blows a bubble from the finger, however many there are', () => {
  const play = playWorld(scene);
  for (let touch = 0; touch < 5; touch += 1) play.happen({ touchedGround: { x: 30, y: 600 } });
  expect(inTheSky(play)).toHaveLength(8);
  expect(play.seen().item('bubble-6').trip.from).toEqual({ x: 30, y: 600 });
  expect(play.heard).toEqual(Array(5).fill('bubble'));
});

test('an animal drops from its bubble, and a new one comes for it', () => {
  const play = playWorld(scene);
  play.tap('bubble-2');
  expect(play.heard).toEqual(['duck', '"duck"']);
  expect(play.seen().isShown('duck')).toBe(true);
  play.wait(6000);
  expect([play.seen().isShown('duck'), play.seen().isShown('bubble-2')]).toEqual([false, true]);
});
