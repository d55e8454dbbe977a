// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type BedtimeArtName =
  | 'bed'
  | 'blanket_folded'
  | 'blanket_spread'
  | 'bunting'
  | 'doll_asleep'
  | 'drawers'
  | 'footboard'
  | 'window'
export const bedtimeArt: Record<BedtimeArtName, Art> = {
  bed: { source: require('./bed.webp'), width: 220, height: 220 },
  blanket_folded: { source: require('./blanket_folded.webp'), width: 100, height: 76 },
  blanket_spread: { source: require('./blanket_spread.webp'), width: 200, height: 90 },
  bunting: { source: require('./bunting.webp'), width: 170, height: 70 },
  doll_asleep: { source: require('./doll_asleep.webp'), width: 120, height: 120 },
  drawers: { source: require('./drawers.webp'), width: 96, height: 96 },
  footboard: { source: require('./footboard.webp'), width: 220, height: 60 },
  window: { source: require('./window.webp'), width: 160, height: 140 },
};
