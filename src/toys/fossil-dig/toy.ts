import type { Toy } from '@/toykit/stage/toy';

import { FossilDig } from './FossilDig';

export const fossilDig: Toy = {
  View: FossilDig,
  sounds: ['brush', 'sparkle', 'knock', 'pick', 'pour', 'click', 'stomp', 'tap'],
  words: ['bone'],
};
