import { sceneToy } from '@/toykit/world/sceneToy';

import { scene } from './scene';

export const toy = sceneToy(scene, {
  sounds: ['click', 'pick', 'dog', 'door', 'launch', 'swish', 'tap'],
  words: ['number_3', 'number_2', 'number_1'],
});
