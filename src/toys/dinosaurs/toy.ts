import type { Toy } from '@/toykit/stage/toy';

import { Dinosaurs } from './Dinosaurs';

export const dinosaurs: Toy = {
  View: Dinosaurs,
  sounds: [
    'dino_roar',
    'dino_rumble',
    'dino_squeak',
    'stomp',
    'munch',
    'crack',
    'pick',
    'tumble',
    'tap',
  ],
};
