import type { Toy } from '@/toykit/stage/toy';

import { FamilyHome } from './FamilyHome';

export const familyHome: Toy = {
  View: FamilyHome,
  sounds: ['pick', 'giggle', 'click', 'door', 'running_water', 'splash', 'boing', 'tap'],
};
