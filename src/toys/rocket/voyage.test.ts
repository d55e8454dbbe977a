import * as fc from 'fast-check';

import { advance, CREW, isGrounded, ON_THE_PAD } from './voyage';

const steps = fc.array(
  fc.constantFrom(
    ...CREW.map((member) => ({ type: 'board', member })),
    ...['earth', 'moon'].map((world) => ({ type: 'approach', world })),
    ...['countDown', 'liftOff', 'touchDown', 'meet'].map((type) => ({ type })),
  ),
  { maxLength: 60, size: 'max' },
);

const flyTo = (world) => [{ type: 'liftOff' }, { type: 'approach', world }, { type: 'touchDown' }];

test('the astronaut is never parted from the rocket', () => {
  fc.assert(
    fc.property(steps, (list) => {
      const voyage = list.reduce(advance, ON_THE_PAD);
      const places = isGrounded(voyage) ? ['aboard', voyage.world] : ['aboard'];
      expect(places).toContain(voyage.crew.astronaut);
    }),
  );
});

test('whatever has happened, the rocket can fly home', () => {
  fc.assert(
    fc.property(steps, (list) => {
      const voyage = [...list, { type: 'touchDown' }, ...flyTo('earth')].reduce(
        advance,
        ON_THE_PAD,
      );
      expect(voyage).toMatchObject({ phase: 'landed', world: 'earth' });
    }),
  );
});

test('the alien is met only on the moon, and can come to visit', () => {
  const invite = [{ type: 'meet' }, { type: 'board', member: 'alien' }];
  expect(invite.reduce(advance, ON_THE_PAD).crew.alien).toBe('hiding');
  const trip = [...flyTo('moon'), ...invite, ...flyTo('earth')];
  expect(trip.reduce(advance, ON_THE_PAD).crew.alien).toBe('earth');
});
