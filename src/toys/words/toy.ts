import type { Toy } from '@/toykit/stage/toy';

import { Words } from './Words';

export const words: Toy = {
  View: Words,
  sounds: ['click', 'swish', 'tap'],
  // Single letter sounds are easily lost under music.
  withoutMusic: true,
};
