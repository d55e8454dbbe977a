import type { Toy } from '@/toykit/stage/toy';

import { Shapes } from './Shapes';

export const shapes: Toy = {
  View: Shapes,
  sounds: ['pick', 'drop', 'knock', 'tumble', 'tap'],
  words: ['circle', 'square', 'triangle', 'star', 'heart', 'box'],
};
