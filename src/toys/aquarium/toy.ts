import type { Toy } from '@/toykit/stage/toy';

import { Aquarium } from './Aquarium';

export const aquarium: Toy = {
  View: Aquarium,
  sounds: ['sprinkle', 'bubble', 'munch', 'plop', 'click', 'boing', 'sparkle', 'swish'],
  words: ['fish'],
};
