import type { Toy } from '@/toykit/toy';

import { Crayons } from './Crayons';

export const crayons: Toy = {
  View: Crayons,
  sounds: ['scribble', 'pick', 'paper', 'sparkle', 'tap'],
};
