import { sceneToy } from '@/toykit/world/sceneToy';

import { scene } from './scene';

export const bedtime = sceneToy(scene, { withoutMusic: true });
