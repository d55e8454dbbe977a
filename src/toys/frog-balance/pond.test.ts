import * as fc from 'fast-check';

import { Fingers } from '@/touch/fingers';
import { stageFor, TOP_BAR } from '@/toykit/stage/stage';
import { distance, offset, rectAround } from '@/utils/geometry';

import { layOut, seatOf, sizeOf, SWAY_SHARE } from './layout';
import { difference, isBalanced, loadOn, play, pondFor, shownTotal } from './pond';
import { restingAngle, swayAt } from './tilt';

const move = fc.record({
  type: fc.constantFrom('lift', 'letGo', 'tap', 'land', 'land', 'drop'),
  who: fc.nat(8),
  place: fc.constantFrom('left', 'left', 'right', 'water'),
});
const randomPlay = fc
  .tuple(fc.integer({ min: 24, max: 107 }), fc.array(move, { maxLength: 80, size: 'max' }))
  .map(([age, moves]) => {
    const cast = pondFor(age);
    const pond = moves.reduce(
      (now, { who, ...rest }) => play(now, { ...rest, id: cast[who % cast.length].id }),
      cast,
    );
    return { cast, pond };
  });

const settle = (pond) =>
  pond.reduce((now, { id }) => play(play(now, { type: 'letGo', id }), { type: 'land', id }), pond);
const put = (pond, place, ...ids) =>
  ids.reduce((now, id) => play(play(now, { type: 'drop', id, place }), { type: 'land', id }), pond);
const frogsOf = (pond) =>
  pond.filter(({ species }) => species === 'frog').map(({ id, weight }) => [id, weight]);

test.each([
  [35, [1, 1, 1, 1, 1, 1]],
  [36, [1, 1, 1, 1, 2, 2, 3, 3]],
  [47, [1, 1, 1, 1, 2, 2, 3, 3]],
  [48, [1, 1, 1, 1, 2, 2, 3, 3, 4]],
])('the pond at %i months', (age, weights) => {
  expect(pondFor(age).map(({ weight }) => weight)).toEqual(weights);
});

test('no frog is lost or doubled', () => {
  fc.assert(
    fc.property(randomPlay, ({ cast, pond }) => {
      expect(frogsOf(pond)).toEqual(frogsOf(cast));
      expect(new Set(pond.map(({ id }) => id)).size).toBe(cast.length);
    }),
  );
});

test('the totals are right and the beam leans to the heavier pad', () => {
  fc.assert(
    fc.property(randomPlay, ({ pond }) => {
      const loads = { left: 0, right: 0, water: 0 };
      for (const one of pond) if (one.doing === 'sitting') loads[one.place] += one.weight;
      expect([loadOn(pond, 'left'), loadOn(pond, 'right')]).toEqual([loads.left, loads.right]);
      expect(Math.sign(restingAngle(difference(pond)))).toBe(Math.sign(loads.right - loads.left));
    }),
  );
});

test('every extra unit tips the beam further, short of a soft stop', () => {
  for (let more = 1; more <= 19; more += 1) {
    expect(restingAngle(more)).toBeGreaterThan(restingAngle(more - 1));
    expect(restingAngle(-more)).toBe(-restingAngle(more));
    expect(restingAngle(more)).toBeLessThan(20);
  }
});

test('quick taps take turns between the pads, and a tap on a pad dives off', () => {
  const tap = (pond, id) => play(pond, { type: 'tap', id });
  const pond = settle(['frog-1-0', 'frog-1-1'].reduce(tap, pondFor(30)));
  expect(isBalanced(pond)).toBe(true);
  expect(loadOn(settle(tap(pond, 'frog-1-0')), 'left')).toBe(0);
});

test("a visitor's weight shows only once frogs balance it, and then another comes", () => {
  const unbalanced = put(put(pondFor(50), 'left', 'visitor'), 'right', 'frog-3-0');
  expect(shownTotal(unbalanced, 'left')).toBeNull();
  const balanced = put(unbalanced, 'right', 'frog-1-0');
  expect(shownTotal(balanced, 'left')).toBe(4);
  expect(put(balanced, 'water', 'visitor').at(-1)).toMatchObject({
    species: 'snail',
    weightShows: false,
  });
});

test.each([
  [360, 640, false],
  [360, 779, false],
  [445, 640, false],
  [720, 480, true],
  [1039, 480, true],
])('on a %i×%i stage every swimmer is in view and can be picked up', (width, height, wide) => {
  const stage = stageFor({ width, height, wide, unit: 1, safe: { x: 0, y: 0, width, height } });
  const check = ({ cast, pond: playing }) => {
    const pond = settle(playing);
    const layout = layOut(stage, cast);
    const sway = swayAt(restingAngle(difference(pond)), layout.arm);
    const fingers = new Fingers();
    const picked = [];
    const seats = pond.map((one) => {
      const share = SWAY_SHARE[one.place];
      const seat = offset(seatOf(pond, one, layout), sway.x * share, sway.y * share);
      const box = rectAround(seat, sizeOf(one, layout));
      fingers.add({ current: { box: () => box, press: () => void picked.push(one.id) } });
      expect(Math.min(box.x, width - box.x - box.width)).toBeGreaterThan(-4);
      expect(seat.y).toBeGreaterThan(TOP_BAR);
      expect(box.y + box.height).toBeLessThan(height - 16);
      return seat;
    });
    seats.forEach((seat, index) => {
      fingers.down(0, seat);
      seats.slice(0, index).forEach((other) => expect(distance(seat, other)).toBeGreaterThan(42));
    });
    expect(picked).toEqual(pond.map(({ id }) => id));
  };

  fc.assert(fc.property(randomPlay, check), { numRuns: 60 });
  for (const cast of [30, 40, 50].map(pondFor)) {
    check({ cast, pond: put(cast, 'left', ...cast.map(({ id }) => id)) });
  }
});
