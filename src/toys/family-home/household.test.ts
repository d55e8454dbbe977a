import * as fc from 'fast-check';

import { MORNING, moveTo, nextPlace, PEOPLE, PLACES, ROOMS, whoIsAt } from './household';

test('whoever is moved gets the place, and no two people ever share one', () => {
  const moves = fc.array(fc.tuple(fc.constantFrom(...PEOPLE), fc.constantFrom(...PLACES)));
  fc.assert(
    fc.property(moves, (list) => {
      let household = MORNING;
      for (const [person, place] of list) {
        household = moveTo(household, person, place);
        expect(whoIsAt(household, place)).toBe(person);
        expect(PLACES.filter((one) => whoIsAt(household, one))).toHaveLength(PEOPLE.length);
      }
    }),
  );
});

test('taps alone take a person to every room', () => {
  let place = MORNING.baby;
  const visited = ROOMS.map(() => (place = nextPlace(place)).room);
  expect(new Set(visited)).toEqual(new Set(ROOMS));
});
