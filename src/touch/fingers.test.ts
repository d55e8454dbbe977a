import * as fc from 'fast-check';

import { rectAround } from '@/utils/geometry';

import { Fingers } from './fingers';

function table(...targets) {
  const fingers = new Fingers();
  const log = [];
  const removers = targets.map(({ name, x, size = 64, ...rules }) =>
    fingers.add({
      current: {
        ...rules,
        box: () => rectAround({ x, y: 0 }, size),
        press: () => {
          log.push(`press ${name}`);
          return { lift: () => log.push(`lift ${name}`), cancel: () => log.push(`cancel ${name}`) };
        },
      },
    }),
  );
  const touch = (x, finger = 0) => fingers.down(finger, { x, y: 0 });
  return { fingers, log, touch, removers };
}

test.each([
  [32, ['press cow']],
  [56, ['press cow']],
  [57, []],
])('a touch %i points from the centre of a 64-point piece', (x, expected) => {
  const { log, touch } = table({ name: 'cow', x: 0 });
  touch(x);
  expect(log).toEqual(expected);
});

test('an overlap goes to the higher layer, and then to the nearer centre', () => {
  const { log, touch } = table(
    { name: 'a', x: 0 },
    { name: 'b', x: 30 },
    { name: 'top', x: 80, layer: 1 },
  );
  [10, 20, 50].forEach((x, finger) => touch(x, finger));
  expect(log).toEqual(['press a', 'press b', 'press top']);
});

test('a near miss goes to the piece, not to the ground under the finger', () => {
  const { log, touch } = table(
    { name: 'cow', x: 0 },
    { name: 'grass', x: 0, size: 900, ground: true },
  );
  touch(50, 0);
  touch(200, 1);
  expect(log).toEqual(['press cow', 'press grass']);
});

test('a palm resting on a piece does not pin it', () => {
  const { fingers, log, touch } = table({ name: 'cow', x: 0 });
  touch(0, 0);
  touch(5, 1);
  fingers.up(0, { x: 0, y: 0 });
  fingers.up(1, { x: 0, y: 0 });
  expect(log).toEqual(['press cow', 'cancel cow', 'press cow', 'lift cow']);
});

test('whatever five fingers do, every press ends exactly once', () => {
  const action = fc.tuple(
    fc.constantFrom('down', 'down', 'down', 'move', 'up', 'cancel', 'remove'),
    fc.nat(4),
    fc.integer({ min: -60, max: 260 }),
  );
  fc.assert(
    fc.property(fc.array(action, { maxLength: 60 }), (actions) => {
      const { fingers, log, removers } = table(
        { name: 'a', x: 0 },
        { name: 'b', x: 100 },
        { name: 'c', x: 200, shared: true },
      );
      for (const [kind, finger, x] of actions) {
        if (kind === 'remove') removers[finger]?.();
        else fingers[kind](finger, { x, y: 0 });
      }
      fingers.cancelAll();
      expect(log.filter((entry) => entry.startsWith('press'))).toHaveLength(log.length / 2);
    }),
  );
});
