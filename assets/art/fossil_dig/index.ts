// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type FossilDigArtName =
  | 'bone_tip'
  | 'bucket'
  | 'footprint'
  | 'leg'
  | 'ribs'
  | 'sand_0'
  | 'sand_1'
  | 'skull'
  | 'tail'
export const fossilDigArt: Record<FossilDigArtName, Art> = {
  bone_tip: { width: 64, height: 60, silhouette: '001c1e1c183c7e7e', get source() { return require('./bone_tip.webp'); } },
  bucket: { width: 90, height: 96, silhouette: '00003c7e7e7e7e3c', get source() { return require('./bucket.webp'); } },
  footprint: { width: 80, height: 80, silhouette: '007e7fffff7f7e18', get source() { return require('./footprint.webp'); } },
  leg: { width: 64, height: 90, silhouette: '181c183038183c7e', get source() { return require('./leg.webp'); } },
  ribs: { width: 110, height: 90, silhouette: '80fc7f7f7e7e7c00', get source() { return require('./ribs.webp'); } },
  sand_0: { width: 80, height: 80, silhouette: '187e7fffff7f7e18', get source() { return require('./sand_0.webp'); } },
  sand_1: { width: 80, height: 80, silhouette: '187e7effff7e7e18', get source() { return require('./sand_1.webp'); } },
  skull: { width: 100, height: 80, silhouette: '007efeffff7e7e3c', get source() { return require('./skull.webp'); } },
  tail: { width: 100, height: 70, silhouette: '00010346fefc7000', get source() { return require('./tail.webp'); } },
};
