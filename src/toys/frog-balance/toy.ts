import type { Toy } from '@/toykit/stage/toy';

import { FrogBalance } from './FrogBalance';

export const frogBalance: Toy = {
  View: FrogBalance,
  sounds: ['croak_1', 'croak_2', 'croak_3', 'drop', 'splash', 'plop', 'knock', 'click', 'tap'],
};
