import type { Toy } from '@/toykit/stage/toy';

import { LetterSounds } from './LetterSounds';
import { LETTER_MEMORY } from './memory';

export const toy: Toy = {
  View: LetterSounds,
  sounds: ['rasp', 'paper', 'sparkle', 'pick', 'plop'],
  memory: LETTER_MEMORY,
  // A child is listening for single, quiet sounds.
  withoutMusic: true,
};
