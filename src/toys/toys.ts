import type { ToyId } from '@/rules/catalogue';
import type { Toy } from '@/toykit/toy';

import { farm } from './farm/toy';
import { letterSounds } from './letter-sounds/toy';
import { bedtime } from './bedtime/toy';
import { familyHome } from './family-home/toy';
import { rocket } from './rocket/toy';
import { town } from './town/toy';
import { words } from './words/toy';
import { frogBalance } from './frog-balance/toy';

/** Each is behind a function, so that its code first runs when a child opens it. */
export const toys: Partial<Record<ToyId, () => Toy>> = {
  'frog-balance': () => frogBalance,
  farm: () => farm,
  'letter-sounds': () => letterSounds,
  bedtime: () => bedtime,
  'family-home': () => familyHome,
  rocket: () => rocket,
  town: () => town,
  words: () => words,
};
