import type { Toy } from '@/toykit/stage/toy';

import { FrogBalance } from './FrogBalance';
import { LAST_VISIT } from './visits';

export const toy: Toy = {
  View: FrogBalance,
  memory: LAST_VISIT,
  sounds: ['croak_1', 'croak_2', 'croak_3', 'drop', 'splash', 'plop', 'pick', 'click', 'tap'],
  words: ['number_1', 'heavy'],
};
