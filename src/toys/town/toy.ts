import type { Toy } from '@/toykit/stage/toy';

import { Town } from './Town';

export const town: Toy = {
  View: Town,
  sounds: ['horn', 'engine', 'siren', 'door', 'pick', 'bike_bell', 'sparkle', 'giggle', 'tap'],
};
