import { sceneToy } from '@/toykit/world/sceneToy';

import { scene } from './scene';

export const toy = sceneToy(scene, {
  sounds: ['tap', 'sprinkle', 'bubble', 'munch', 'click', 'boing', 'sparkle', 'swish'],
  words: ['fish'],
});
