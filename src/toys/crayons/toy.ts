import type { Toy } from '@/toykit/stage/toy';

import { Crayons } from './Crayons';
import { SKETCHBOOK } from './sketchbook';

export const toy: Toy = {
  View: Crayons,
  memory: SKETCHBOOK,
  sounds: ['scribble', 'pick', 'paper', 'swish', 'tap'],
};
