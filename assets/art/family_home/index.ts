// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type FamilyHomeArtName =
  | 'bed'
  | 'chair'
  | 'foam'
  | 'foam_hat'
  | 'fridge_open'
  | 'mirror'
  | 'picture'
  | 'quilt'
  | 'shelf'
  | 'stand'
  | 'stream'
  | 'table'
  | 'tap'
  | 'tub'
export const familyHomeArt: Record<FamilyHomeArtName, Art> = {
  bed: { source: require('./bed.webp'), width: 130, height: 110 },
  chair: { source: require('./chair.webp'), width: 60, height: 90 },
  foam: { source: require('./foam.webp'), width: 140, height: 60 },
  foam_hat: { source: require('./foam_hat.webp'), width: 50, height: 34 },
  fridge_open: { source: require('./fridge_open.webp'), width: 120, height: 120 },
  mirror: { source: require('./mirror.webp'), width: 60, height: 70 },
  picture: { source: require('./picture.webp'), width: 76, height: 60 },
  quilt: { source: require('./quilt.webp'), width: 130, height: 64 },
  shelf: { source: require('./shelf.webp'), width: 84, height: 50 },
  stand: { source: require('./stand.webp'), width: 60, height: 54 },
  stream: { source: require('./stream.webp'), width: 30, height: 70 },
  table: { source: require('./table.webp'), width: 100, height: 64 },
  tap: { source: require('./tap.webp'), width: 64, height: 64 },
  tub: { source: require('./tub.webp'), width: 140, height: 70 },
};
