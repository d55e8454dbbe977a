import { sceneToy } from '@/toykit/world/sceneToy';

import { scene } from './scene';

export const toy = sceneToy(scene, {
  sounds: ['pick', 'plop', 'stir', 'pour', 'slurp', 'knock', 'ding', 'monkey', 'tap'],
});
