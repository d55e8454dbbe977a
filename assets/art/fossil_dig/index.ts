// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type FossilDigArtName =
  | 'bone_tip'
  | 'bucket'
  | 'footprint'
  | 'horned_skull'
  | 'leg'
  | 'plated_back'
  | 'ribs'
  | 'skull'
  | 'small_skull'
  | 'spiked_tail'
  | 'stout_leg'
  | 'tail'
export const fossilDigArt: Record<FossilDigArtName, Art> = {
  bone_tip: { width: 64, height: 60, silhouette: '001c1e1c183c7e7e', get source() { return require('./bone_tip.webp'); } },
  bucket: { width: 90, height: 96, silhouette: '00003c7e7e7e7e3c', get source() { return require('./bucket.webp'); } },
  footprint: { width: 80, height: 80, silhouette: '007e7fffff7f7e18', get source() { return require('./footprint.webp'); } },
  horned_skull: { width: 110, height: 110, silhouette: '042f3f3f7ffe7c70', get source() { return require('./horned_skull.webp'); } },
  leg: { width: 64, height: 90, silhouette: '181c183038183c7e', get source() { return require('./leg.webp'); } },
  plated_back: { width: 130, height: 120, silhouette: '083efefffffe7c00', get source() { return require('./plated_back.webp'); } },
  ribs: { width: 110, height: 90, silhouette: '80fc7f7f7e7e7c00', get source() { return require('./ribs.webp'); } },
  skull: { width: 100, height: 80, silhouette: '007efeffff7e7e3c', get source() { return require('./skull.webp'); } },
  small_skull: { width: 100, height: 70, silhouette: '0000337ffe787000', get source() { return require('./small_skull.webp'); } },
  spiked_tail: { width: 100, height: 70, silhouette: '00000acefffe1c00', get source() { return require('./spiked_tail.webp'); } },
  stout_leg: { width: 64, height: 76, silhouette: '181c183818183c3c', get source() { return require('./stout_leg.webp'); } },
  tail: { width: 100, height: 70, silhouette: '00010346fefc7000', get source() { return require('./tail.webp'); } },
};
