// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type DinosaursArtName =
  | 'egg_0'
  | 'egg_1'
  | 'egg_2'
  | 'hatchling'
  | 'nest'
  | 'palm'
  | 'stegosaurus'
  | 't_rex'
  | 'triceratops'
export const dinosaursArt: Record<DinosaursArtName, Art> = {
  egg_0: { width: 100, height: 100, silhouette: '083c3c3e7e3e7e7e', get source() { return require('./egg_0.webp'); } },
  egg_1: { width: 100, height: 100, silhouette: '083c3c3e7e3e7e7e', get source() { return require('./egg_1.webp'); } },
  egg_2: { width: 100, height: 100, silhouette: '083c3c3e7e3e7e7e', get source() { return require('./egg_2.webp'); } },
  hatchling: { width: 100, height: 100, silhouette: '10787c7c3e3e1e1c', get source() { return require('./hatchling.webp'); } },
  nest: { width: 100, height: 100, silhouette: '00000000003c7e7e', get source() { return require('./nest.webp'); } },
  palm: { width: 130, height: 190, silhouette: '083c7e1c18181818', get source() { return require('./palm.webp'); } },
  stegosaurus: { width: 150, height: 110, silhouette: '000c1e3effff7e3e', get source() { return require('./stegosaurus.webp'); } },
  t_rex: { width: 140, height: 140, silhouette: '30f8f87c3e3f1e1c', get source() { return require('./t_rex.webp'); } },
  triceratops: { width: 150, height: 110, silhouette: '00707cfeffff1e1e', get source() { return require('./triceratops.webp'); } },
};
