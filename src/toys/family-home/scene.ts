import { BROOM } from '@/toykit/world/tidying';
import type { Scene } from '@/toykit/world/Turn';

import { Comforts } from './Comforts';
import { garden, IN_THE_GARDEN } from './garden';
import { house } from './house';
import { INDOORS } from './indoors';

export const scene: Scene = {
  places: { house, garden },
  things: { ...INDOORS, ...IN_THE_GARDEN, 'tidy-up': BROOM },
  Extras: Comforts,
};
