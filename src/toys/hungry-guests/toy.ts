import type { Toy } from '@/toykit/stage/toy';

import { HungryGuests } from './HungryGuests';

export const hungryGuests: Toy = {
  View: HungryGuests,
  sounds: ['pick', 'sizzle', 'ding', 'munch', 'bear', 'pig', 'boing', 'knock', 'tap'],
};
