import type { ToyId } from '@/rules/catalogue';
import type { Toy } from '@/toykit/toy';

import { farm } from './farm/toy';
import { letterSounds } from './letter-sounds/toy';
import { bedtime } from './bedtime/toy';
import { familyHome } from './family-home/toy';
import { rocket } from './rocket/toy';
import { town } from './town/toy';
import { peekaboo } from './peekaboo/toy';
import { bubbles } from './bubbles/toy';
import { crayons } from './crayons/toy';
import { music } from './music/toy';
import { shapes } from './shapes/toy';
import { mixingBowl } from './mixing-bowl/toy';
import { recipes } from './recipes/toy';
import { hungryGuests } from './hungry-guests/toy';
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
  peekaboo: () => peekaboo,
  bubbles: () => bubbles,
  crayons: () => crayons,
  music: () => music,
  shapes: () => shapes,
  'mixing-bowl': () => mixingBowl,
  recipes: () => recipes,
  'hungry-guests': () => hungryGuests,
  words: () => words,
};
