import type { Toy } from '@/toykit/stage/toy';

import { Bedtime } from './Bedtime';

export const bedtime: Toy = {
  View: Bedtime,
  sounds: [
    'giggle',
    'pick',
    'swish',
    'click',
    'lullaby',
    'paper',
    'owl',
    'boing',
    'sparkle',
    'tap',
  ],
  withoutMusic: true,
};
