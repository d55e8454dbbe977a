import type { Toy } from '@/toykit/stage/toy';

import { Farm } from './Farm';

export const farm: Toy = {
  View: Farm,
  sounds: ['cow', 'pig', 'sheep', 'horse', 'hen', 'duck', 'dog', 'engine', 'sparkle', 'tap'],
  answersSlaps: true,
};
