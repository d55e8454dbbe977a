import fs from 'node:fs';

import * as fc from 'fast-check';

import { TOY_IDS } from '@/rules/catalogue';
import { isDrawnAt } from '@/toykit/pieces/look';
import { memoryOf, rememberedOf } from '@/toykit/world/remembering';

import { playWorld, stageOf } from './support/playWorld';

const SCENES = TOY_IDS.filter((id) =>
  fs.readdirSync(`src/toys/${id}`).some((file) => /^scene\.tsx?$/.test(file)),
).map((id) => [id, jest.requireActual(`@/toys/${id}/scene`).scene]);
const STAGES = [stageOf(360, 640), stageOf(390, 844), stageOf(820, 1180), stageOf(1180, 820)];
const SAMPLES = [0.2, 0.35, 0.5, 0.65, 0.8];

const share = fc.double({ min: 0, max: 1, noNaN: true });
const moves = fc.array(
  fc.record({
    thing: fc.nat(),
    to: fc.oneof(fc.constant('tap'), fc.nat(), fc.tuple(share, share)),
    pause: fc.constantFrom(0, 200, 2000),
  }),
  { minLength: 6, maxLength: 24 },
);

function played(scene, stage, list) {
  const play = playWorld(scene, { stage });
  for (const { thing, to, pause } of list) {
    const here = play.seen().here();
    const id = here[thing % here.length];
    if (to === 'tap') play.tap(id);
    else play.drag(id, Array.isArray(to) ? stage.at(...to) : here[to % here.length]);
    play.wait(pause);
  }
  play.wait(8000);
  return play;
}

/** How much of a thing's paper has no other paper over it. */
function shownShare(seen, id) {
  const drawnAt = (one, point) =>
    isDrawnAt({ ...seen.poseOf(one), flipped: seen.isFlipped(one) }, seen.pointOf(one), point);
  const { x, y, width, height } = seen.boxOf(id);
  const own = SAMPLES.flatMap((across) =>
    SAMPLES.map((down) => ({ x: x + across * width, y: y + down * height })),
  ).filter((point) => drawnAt(id, point));
  const over = seen
    .here()
    .filter((one) => seen.orderOf(one) > seen.orderOf(id) && seen.seatOf(one)?.holder !== id);
  return own.filter((point) => !over.some((one) => drawnAt(one, point))).length / own.length;
}

describe.each(SCENES)('%s', (_id, scene) => {
  const holds = (check, numRuns = 12) =>
    fc.assert(
      fc.property(fc.nat(STAGES.length - 1), moves, (window, list) =>
        check(played(scene, STAGES[window], list), STAGES[window]),
      ),
      { numRuns: Number(process.env.PLAYS ?? numRuns), endOnFailure: true },
    );

  test('whatever is put down is whole, mostly in view, and alone in its slot', () => {
    holds((play, stage) => {
      const seen = play.seen();
      const loose = seen.here().filter((id) => seen.is(id, 'moves') && !seen.seatOf(id));
      const cutOff = loose.filter((id) => {
        const { x, y, width, height } = seen.boxOf(id);
        return x < -4 || y < 0 || x + width > stage.width + 4 || y + height > stage.height;
      });
      expect(cutOff).toEqual([]);
      expect(loose.filter((id) => shownShare(seen, id) < 0.5)).toEqual([]);
      const seats = seen.here().flatMap((id) => JSON.stringify(seen.seatOf(id)) ?? []);
      expect(new Set(seats).size).toBe(seats.length);
    });
  });

  test('nothing is lost, and what is remembered opens again', () => {
    holds((play) => {
      const seen = play.seen();
      const starters = Object.keys(scene.things).filter((id) => !scene.things[id].hidden);
      expect(starters.filter((id) => seen.is(id, 'eats') && !seen.isShown(id))).toEqual([]);
      const stored = JSON.parse(JSON.stringify(rememberedOf(seen.world)));
      expect(memoryOf(scene).read(stored, 1)).toEqual(stored);
    }, 6);
  });

  test('any eater eats any food', () => {
    const ids = Object.keys(scene.things).filter((id) => !scene.things[id].hidden);
    const start = playWorld(scene).seen();
    const refused = ids
      .filter((id) => start.is(id, 'food'))
      .flatMap((food) => ids.filter((id) => start.is(id, 'eats')).map((eater) => [food, eater]))
      .filter(([food, eater]) => {
        const place = start.placeOf(eater);
        const items = { [food]: { at: { place, across: 0.5, down: 0.9 } } };
        const play = playWorld(scene, { remembered: { place, items } });
        play.drag(food, eater);
        play.wait(1000);
        return play.seen().item(eater).meals !== 1;
      });
    expect(refused).toEqual([]);
  });
});
