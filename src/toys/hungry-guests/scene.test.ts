import { playWorld } from '../../../tests/support/playWorld';

import { scene } from './scene';

const meals = (play) => ['bear', 'rabbit', 'pig'].map((id) => play.seen().item(id).meals ?? 0);

test('the carrot, dragged straight to the rabbit, is eaten with delight and comes back', () => {
  const play = playWorld(scene);
  play.drag('carrot', 'rabbit');
  play.wait();
  expect(play.heard).toEqual(['munch', '"yummy"']);
  expect(play.seen().here()).toContain('carrot');
});

test('an egg fries in the pan, and any guest thanks the cook for it', () => {
  const play = playWorld(scene);
  play.drag('egg', 'pan');
  play.wait();
  expect(play.seen().item('egg').pose).toBe('cooked');
  play.drag('egg', 'plate-pig');
  play.wait();
  expect(play.heard).toContain('"thank_you"');
  expect(meals(play)).toEqual([0, 0, 1]);
});

test('taps alone cook and serve, and what was in the pan goes to whoever loves it', () => {
  const play = playWorld(scene);
  for (const food of ['carrot', 'corn', 'corn']) {
    play.tap(food);
    play.wait();
  }
  expect(meals(play)).toEqual([0, 1, 1]);
  expect(play.heard.filter((heard) => heard === '"yummy"')).toHaveLength(2);
});

test('a touched guest thinks of its favourite for a while', () => {
  const play = playWorld(scene);
  play.tap('bear');
  expect(play.seen().here()).toContain('wish-pancake');
  play.wait();
  expect(play.seen().here()).not.toContain('wish-pancake');
});
