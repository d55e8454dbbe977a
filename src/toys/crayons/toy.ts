import type { Toy } from '@/toykit/stage/toy';

import { Crayons } from './Crayons';

export const crayons: Toy = {
  View: Crayons,
  sounds: ['scribble', 'pick', 'paper', 'sparkle', 'tap'],
};
