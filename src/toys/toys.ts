import type { ToyId } from '@/rules/catalogue';
import type { Toy } from '@/toykit/toy';

import { farm } from './farm/toy';
import { words } from './words/toy';

/** Each is behind a function, so that its code first runs when a child opens it. */
export const toys: Partial<Record<ToyId, () => Toy>> = {
  farm: () => farm,
  words: () => words,
};
