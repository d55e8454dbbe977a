import { sceneToy } from '@/toykit/world/sceneToy';

import { scene } from './scene';

export const toy = sceneToy(scene, {
  sounds: ['pick', 'plop', 'paper', 'stir', 'door', 'ding', 'munch', 'knock', 'tap'],
});
