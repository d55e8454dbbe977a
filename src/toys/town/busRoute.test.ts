import * as fc from 'fast-check';

import { callAt, PEOPLE, stopBeside, WAITING } from './busRoute';

test('nobody is lost, and the bus never has more riders than its two seats', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('left', 'right')), (stops) => {
      const { left, right, bus } = stops.reduce(callAt, WAITING);
      expect([...left, ...right, ...bus].sort()).toEqual([...PEOPLE].sort());
      expect(bus.length).toBeLessThanOrEqual(2);
    }),
  );
});

test('the bus carries people across town', () => {
  expect(callAt(callAt(WAITING, 'left'), 'right').right).toEqual(WAITING.left);
});

test('there is a stop at each end of the street, and none in the middle', () => {
  expect([0, 0.5, 1].map(stopBeside)).toEqual(['left', undefined, 'right']);
});
