import { sceneToy } from '@/toykit/world/sceneToy';

import { scene } from './scene';

export const peekaboo = sceneToy(scene, { answersSlaps: true, words: ['peekaboo'] });
