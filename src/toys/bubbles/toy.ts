import type { Toy } from '@/toykit/stage/toy';

import { Bubbles } from './Bubbles';

export const bubbles: Toy = {
  View: Bubbles,
  sounds: ['bubble', 'pop', 'duck', 'frog', 'cat', 'chick', 'pig'],
  words: ['bubble'],
};
