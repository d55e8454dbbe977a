import type { Toy } from '@/toykit/stage/toy';

import { DIG } from './dig';
import { FossilDig } from './FossilDig';

export const toy: Toy = {
  View: FossilDig,
  memory: DIG,
  sounds: ['brush', 'sparkle', 'pick', 'pour', 'click', 'stomp', 'tap'],
  words: ['bone'],
};
