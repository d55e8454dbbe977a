import { sceneToy } from '@/toykit/world/sceneToy';

import { scene } from './scene';

export const bubbles = sceneToy(scene, {
  sounds: ['bubble', 'pop', 'duck', 'frog', 'pig'],
  words: ['bubble'],
});
