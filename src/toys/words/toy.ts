import type { Toy } from '@/toykit/stage/toy';

import { PROGRESS } from './progress';
import { Words } from './Words';

export const toy: Toy = {
  View: Words,
  sounds: ['click', 'swish', 'tap', 'pick'],
  memory: PROGRESS,
  // Single letter sounds are easily lost under music.
  withoutMusic: true,
};
