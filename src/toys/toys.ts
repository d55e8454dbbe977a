import type { ToyId } from '@/rules/catalogue';
import type { Toy } from '@/toykit/stage/toy';

import { aquarium } from './aquarium/toy';
import { bedtime } from './bedtime/toy';
import { bubbles } from './bubbles/toy';
import { crayons } from './crayons/toy';
import { dinosaurs } from './dinosaurs/toy';
import { familyHome } from './family-home/toy';
import { farm } from './farm/toy';
import { fossilDig } from './fossil-dig/toy';
import { frogBalance } from './frog-balance/toy';
import { hungryGuests } from './hungry-guests/toy';
import { letterSounds } from './letter-sounds/toy';
import { mixingBowl } from './mixing-bowl/toy';
import { music } from './music/toy';
import { peekaboo } from './peekaboo/toy';
import { recipes } from './recipes/toy';
import { rocket } from './rocket/toy';
import { safari } from './safari/toy';
import { shapes } from './shapes/toy';
import { town } from './town/toy';
import { words } from './words/toy';

/** Each is behind a function, so that its code first runs when a child opens it. */
export const toys: Record<ToyId, () => Toy> = {
  'letter-sounds': () => letterSounds,
  words: () => words,
  'frog-balance': () => frogBalance,
  farm: () => farm,
  'family-home': () => familyHome,
  town: () => town,
  safari: () => safari,
  aquarium: () => aquarium,
  dinosaurs: () => dinosaurs,
  'fossil-dig': () => fossilDig,
  bedtime: () => bedtime,
  'hungry-guests': () => hungryGuests,
  recipes: () => recipes,
  'mixing-bowl': () => mixingBowl,
  music: () => music,
  crayons: () => crayons,
  shapes: () => shapes,
  rocket: () => rocket,
  bubbles: () => bubbles,
  peekaboo: () => peekaboo,
};
