import type { Toy } from '@/toykit/stage/toy';

import { Recipes } from './Recipes';

export const recipes: Toy = {
  View: Recipes,
  sounds: ['pick', 'plop', 'paper', 'stir', 'door', 'ding', 'munch', 'giggle', 'knock', 'tap'],
};
