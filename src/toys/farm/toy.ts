import { sceneToy } from '@/toykit/world/sceneToy';

import { scene } from './scene';

export const farm = sceneToy(scene, { answersSlaps: true });
