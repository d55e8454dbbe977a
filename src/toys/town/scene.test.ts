import { playWorld } from '../../../tests/support/playWorld';

import { scene } from './scene';

test('however often a person is tapped, they board only once the bus has come', () => {
  const play = playWorld(scene);
  [0, 1, 2].forEach(() => (play.tap('mum'), play.wait(200)));
  expect(play.holderOf('mum')).toBeUndefined();
  play.wait();
  expect(play.holderOf('mum')).toBe('bus');
});

test('the bus fetches everyone who waits, and lets them off at the far end', () => {
  const play = playWorld(scene);
  play.tap('mum');
  play.tap('grandpa');
  play.wait(6000);
  expect(play.seen().guestsOf('bus')).toEqual(['mum', 'grandpa', 'dad']);
  play.tap('bus');
  play.wait();
  expect(play.seen().guestsOf('bus')).toEqual(['dad']);
});

test('a car keeps to its lane', () => {
  const play = playWorld(scene);
  const { y } = play.seen().pointOf('car');
  play.drag('car', { x: 250, y: 100 });
  expect(play.seen().pointOf('car')).toEqual({ x: expect.closeTo(250), y: expect.closeTo(y) });
});

test('shopping goes home in the basket, and is eaten there', () => {
  const play = playWorld(scene, { remembered: { place: 'shop' } });
  play.tap('banana');
  play.drag('basket', 'door-street');
  expect(play.seen().here()).toEqual(expect.arrayContaining(['banana', 'bus']));
  play.tap('banana');
  play.wait();
  expect(play.heard).toContain('munch');
});
