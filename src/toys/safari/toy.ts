import type { Toy } from '@/toykit/stage/toy';

import { Safari } from './Safari';

export const safari: Toy = {
  View: Safari,
  sounds: [
    'lion',
    'elephant',
    'zebra',
    'hippo',
    'monkey',
    'munch',
    'splash',
    'slurp',
    'spray',
    'sparkle',
  ],
  answersSlaps: true,
};
