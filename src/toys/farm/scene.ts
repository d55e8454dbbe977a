import { BROOM } from '@/toykit/world/tidying';
import type { Scene } from '@/toykit/world/Turn';

import { barn, IN_THE_BARN } from './barn';
import { IN_THE_YARD, yard } from './yard';

export const scene: Scene = {
  places: { yard, barn },
  things: { ...IN_THE_YARD, ...IN_THE_BARN, 'tidy-up': BROOM },
};
