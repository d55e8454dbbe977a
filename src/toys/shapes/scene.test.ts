import { playWorld } from '../../../tests/support/playWorld';

import { scene } from './scene';

const SHAPES = ['circle', 'square', 'triangle', 'star', 'heart'];
const inside = (play) => SHAPES.filter((shape) => !play.seen().isShown(shape));

function posted(...shapes) {
  const play = playWorld(scene);
  shapes.forEach(play.tap);
  play.wait(500);
  return play;
}

test.each(SHAPES)('the %s goes through its own hole and no other', (shape) => {
  for (const hole of SHAPES) {
    const play = playWorld(scene);
    play.drag(shape, `hole-${hole}`);
    play.wait(500);
    expect(inside(play)).toEqual(hole === shape ? [shape] : []);
  }
});

test('a hole gives back only its own shape, and the box tips out the rest', () => {
  const play = posted('circle', 'square', 'star');
  play.tap('hole-heart');
  play.tap('hole-circle');
  expect(inside(play)).toEqual(['square', 'star']);
  play.tap('box');
  expect(inside(play)).toEqual([]);
});

test('only a full box tips itself out', () => {
  const [full, partly] = [posted(...SHAPES), posted('star')];
  expect(inside(full)).toEqual(SHAPES);
  [full, partly].forEach((play) => play.wait(4000));
  expect([inside(full), inside(partly)]).toEqual([[], ['star']]);
});
