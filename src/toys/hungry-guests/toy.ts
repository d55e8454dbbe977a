import { sceneToy } from '@/toykit/world/sceneToy';

import { scene } from './scene';

export const toy = sceneToy(scene, {
  sounds: ['pick', 'sizzle', 'ding', 'munch', 'bear', 'pig', 'boing', 'knock', 'tap'],
});
