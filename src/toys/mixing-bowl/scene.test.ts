import { playWorld } from '../../../tests/support/playWorld';

import { mix } from './mixing';
import { scene } from './scene';

const colourIn = (play, id) => {
  const { contents = [] } = play.seen().item(id);
  return contents.length > 0 ? mix(contents).word : null;
};
const drinks = (play) => [0, 1, 2].map((glass) => colourIn(play, `glass-${glass}`));

function tapAll(play, ...ids) {
  for (const id of ids) {
    play.tap(id);
    play.wait();
  }
  return play;
}

test.each(['bowl', 'spoon'])('circling with the %s stirs, and names the colour once', (id) => {
  const play = tapAll(playWorld(scene), 'banana', 'blueberry');
  const { x, y } = play.seen().pointOf('bowl');
  for (let turn = 0; turn < 6; turn += 1)
    play.happen({ dragged: id, at: { x: x + 40 * Math.cos(turn), y: y + 40 * Math.sin(turn) } });
  expect(play.heard.filter((heard) => heard.startsWith('"'))).toEqual(['"colour_green"']);
});

test('a fourth pour replaces no drink: the monkey empties a glass first', () => {
  const play = playWorld(scene);
  for (const food of ['strawberry', 'banana', 'blueberry']) tapAll(play, food, 'bowl', 'bowl');
  expect(drinks(play)).toEqual(['colour_red', 'colour_yellow', 'colour_blue']);
  tapAll(play, 'milk', 'bowl', 'bowl');
  expect(play.heard).toContain('slurp');
  expect(colourIn(play, 'bowl')).toBe('colour_white');
  tapAll(play, 'bowl');
  expect(drinks(play)).toEqual(['colour_white', 'colour_yellow', 'colour_blue']);
});

test('the monkey drinks from a glass and gives it back, and eats fruit too', () => {
  const play = tapAll(playWorld(scene), 'banana', 'glass-1');
  play.drag('glass-1', 'monkey');
  play.drag('banana', 'monkey');
  play.wait();
  expect(play.heard).toEqual(expect.arrayContaining(['slurp', 'munch']));
  expect(drinks(play)).toEqual([null, null, null]);
  expect(play.seen().here()).toContain('glass-1');
});
