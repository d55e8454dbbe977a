import { sceneToy } from '@/toykit/world/sceneToy';

import { scene } from './scene';

export const safari = sceneToy(scene, { answersSlaps: true });
