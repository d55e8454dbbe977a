import type { Toy } from '@/toykit/stage/toy';

import { Rocket } from './Rocket';

export const rocket: Toy = {
  View: Rocket,
  sounds: ['click', 'pick', 'launch', 'dog', 'bird', 'sparkle', 'swish', 'tap'],
  words: ['number_3', 'number_2', 'number_1'],
};
