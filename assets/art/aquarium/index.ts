// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type AquariumArtName =
  | 'blue_fish'
  | 'clam_open'
  | 'clam_shut'
  | 'flakes'
  | 'weed'
  | 'yellow_fish'
export const aquariumArt: Record<AquariumArtName, Art> = {
  blue_fish: { width: 120, height: 120, silhouette: '00107bffff7f1000', get source() { return require('./blue_fish.webp'); } },
  clam_open: { width: 100, height: 100, silhouette: '183e7effff7e7e3c', get source() { return require('./clam_open.webp'); } },
  clam_shut: { width: 100, height: 100, silhouette: '0000003c7eff7e3c', get source() { return require('./clam_shut.webp'); } },
  flakes: { width: 50, height: 50, silhouette: '0024641818242400', get source() { return require('./flakes.webp'); } },
  weed: { width: 70, height: 160, silhouette: '2060703a1b363e3c', get source() { return require('./weed.webp'); } },
  yellow_fish: { width: 120, height: 120, silhouette: '00107bffff7f1000', get source() { return require('./yellow_fish.webp'); } },
};
