import * as fc from 'fast-check';

import { NOTES, notesCrossed } from './xylophone';

test('a slide plays each bar that it enters, once and in order', () => {
  const note = fc.constantFrom(...NOTES);
  fc.assert(
    fc.property(note, note, (from, to) => {
      const steps = Array.from({ length: Math.abs(to - from) }, (_, step) => step + 1);
      expect(notesCrossed(from, to)).toEqual(
        steps.map((step) => from + Math.sign(to - from) * step),
      );
    }),
  );
});
