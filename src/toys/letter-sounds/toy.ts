import type { Toy } from '@/toykit/stage/toy';

import { LetterSounds } from './LetterSounds';

export const letterSounds: Toy = {
  View: LetterSounds,
  sounds: ['rasp', 'sparkle', 'paper'],
  // A child is listening for single, quiet sounds.
  withoutMusic: true,
};
