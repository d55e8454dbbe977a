import { sceneToy } from '@/toykit/world/sceneToy';

import { scene } from './scene';

export const toy = sceneToy(scene, { answersSlaps: true });
