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
  bone_tip: { source: require('./bone_tip.webp'), width: 64, height: 60 },
  bucket: { source: require('./bucket.webp'), width: 90, height: 96 },
  footprint: { source: require('./footprint.webp'), width: 80, height: 80 },
  leg: { source: require('./leg.webp'), width: 64, height: 90 },
  ribs: { source: require('./ribs.webp'), width: 110, height: 90 },
  sand_0: { source: require('./sand_0.webp'), width: 80, height: 80 },
  sand_1: { source: require('./sand_1.webp'), width: 80, height: 80 },
  skull: { source: require('./skull.webp'), width: 100, height: 80 },
  tail: { source: require('./tail.webp'), width: 100, height: 70 },
};
