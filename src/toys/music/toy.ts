import type { Toy } from '@/toykit/stage/toy';

import { Music } from './Music';
import { NOTES } from './xylophone';

export const toy: Toy = {
  View: Music,
  sounds: [...NOTES.map((note) => `note_${note}` as const), 'drum', 'bell', 'shaker'],
  withoutMusic: true,
};
