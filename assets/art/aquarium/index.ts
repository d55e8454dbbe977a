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
  blue_fish: { source: require('./blue_fish.webp'), width: 120, height: 120 },
  clam_open: { source: require('./clam_open.webp'), width: 100, height: 100 },
  clam_shut: { source: require('./clam_shut.webp'), width: 100, height: 100 },
  flakes: { source: require('./flakes.webp'), width: 50, height: 50 },
  weed: { source: require('./weed.webp'), width: 70, height: 160 },
  yellow_fish: { source: require('./yellow_fish.webp'), width: 120, height: 120 },
};
