import type { Toy } from '@/toykit/stage/toy';

import { Peekaboo } from './Peekaboo';

export const peekaboo: Toy = {
  View: Peekaboo,
  sounds: ['swish', 'cat', 'dog', 'cow', 'pig', 'duck', 'sheep', 'giggle'],
  words: ['peekaboo'],
  answersSlaps: true,
};
