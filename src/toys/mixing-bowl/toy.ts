import type { Toy } from '@/toykit/stage/toy';

import { MixingBowl } from './MixingBowl';

export const mixingBowl: Toy = {
  View: MixingBowl,
  sounds: ['pick', 'plop', 'stir', 'pour', 'slurp', 'knock', 'ding', 'tap'],
};
