// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type FarmArtName =
  | 'barn'
  | 'doorway'
  | 'fence'
  | 'hay'
  | 'stall'
export const farmArt: Record<FarmArtName, Art> = {
  barn: { width: 180, height: 160, silhouette: '187e7eff7e7e7e7e', get source() { return require('./barn.webp'); } },
  doorway: { width: 120, height: 140, silhouette: '3c7fffffffffffff', get source() { return require('./doorway.webp'); } },
  fence: { width: 160, height: 56, silhouette: '0021ffffffffff00', get source() { return require('./fence.webp'); } },
  hay: { width: 100, height: 80, silhouette: '007effffffffff7e', get source() { return require('./hay.webp'); } },
  stall: { width: 150, height: 140, silhouette: '8181818181ffffff', get source() { return require('./stall.webp'); } },
};
