import type { Toy } from '@/toykit/stage/toy';

import { Crayons } from './Crayons';
import { DRAWING } from './sketchbook';

export const crayons: Toy = {
  View: Crayons,
  memory: DRAWING,
  sounds: ['scribble', 'pick', 'paper', 'sparkle', 'tap'],
};
