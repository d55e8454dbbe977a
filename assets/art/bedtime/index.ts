// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type BedtimeArtName =
  | 'bed'
  | 'blanket_folded'
  | 'blanket_spread'
  | 'bunting'
  | 'doll_asleep'
  | 'drawers'
  | 'window'
export const bedtimeArt: Record<BedtimeArtName, Art> = {
  bed: { width: 220, height: 220, silhouette: 'bdffffffffffff00', get source() { return require('./bed.webp'); } },
  blanket_folded: { width: 100, height: 76, silhouette: '7effffffffffff7e', get source() { return require('./blanket_folded.webp'); } },
  blanket_spread: { width: 200, height: 90, silhouette: 'ffffffffffffffff', get source() { return require('./blanket_spread.webp'); } },
  bunting: { width: 170, height: 70, silhouette: '0000c3ffff3c0000', get source() { return require('./bunting.webp'); } },
  doll_asleep: { width: 120, height: 120, silhouette: '183c3c7e3e3c3c18', get source() { return require('./doll_asleep.webp'); } },
  drawers: { width: 96, height: 96, silhouette: 'ffff7f7f7e7e7e62', get source() { return require('./drawers.webp'); } },
  window: { width: 160, height: 140, silhouette: 'ffffffffffffffff', get source() { return require('./window.webp'); } },
};
