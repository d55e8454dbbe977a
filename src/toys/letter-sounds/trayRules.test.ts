import * as fc from 'fast-check';

import { cardAt, restingSlot } from './trayRules';

it('brings every card round, in order, from any slot in either direction', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -500, max: 500 }),
      fc.integer({ min: 24, max: 46 }),
      (first, count) => {
        const round = Array.from({ length: count }, (_, step) => cardAt(first + step, count));
        const start = round.indexOf(0);
        expect([...round.slice(start), ...round.slice(0, start)]).toEqual([...round.keys()]);
      },
    ),
  );
});

it('stops on the nearest whole card, and a fling goes on by a trayful at most', () => {
  expect(restingSlot(2.4, 0, 3)).toBe(2);
  expect(restingSlot(2.4, 0.01, 3)).toBe(4);
  expect(restingSlot(2.4, -5, 3)).toBe(-1);
});
