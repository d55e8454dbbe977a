// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type FarmArtName =
  | 'barn'
  | 'fence'
export const farmArt: Record<FarmArtName, Art> = {
  barn: { width: 180, height: 160, silhouette: '187e7eff7e7e7e7e', get source() { return require('./barn.webp'); } },
  fence: { width: 160, height: 56, silhouette: '0021ffffffffff00', get source() { return require('./fence.webp'); } },
};
