// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type DinosaursArtName =
  | 'egg_0'
  | 'egg_1'
  | 'egg_2'
  | 'egg_3'
  | 'palm'
  | 'stegosaurus'
  | 't_rex'
  | 'triceratops'
export const dinosaursArt: Record<DinosaursArtName, Art> = {
  egg_0: { source: require('./egg_0.webp'), width: 100, height: 100 },
  egg_1: { source: require('./egg_1.webp'), width: 100, height: 100 },
  egg_2: { source: require('./egg_2.webp'), width: 100, height: 100 },
  egg_3: { source: require('./egg_3.webp'), width: 100, height: 100 },
  palm: { source: require('./palm.webp'), width: 130, height: 190 },
  stegosaurus: { source: require('./stegosaurus.webp'), width: 150, height: 110 },
  t_rex: { source: require('./t_rex.webp'), width: 140, height: 140 },
  triceratops: { source: require('./triceratops.webp'), width: 150, height: 110 },
};
