import type { Toy } from '@/toykit/stage/toy';

import { Music } from './Music';

export const music: Toy = {
  View: Music,
  sounds: [
    'note_0',
    'note_1',
    'note_2',
    'note_3',
    'note_4',
    'note_5',
    'note_6',
    'note_7',
    'drum',
    'bell',
    'shaker',
  ],
  withoutMusic: true,
};
