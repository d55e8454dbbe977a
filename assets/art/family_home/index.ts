// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type FamilyHomeArtName =
  | 'bed'
  | 'chair'
  | 'foam'
  | 'fridge_open'
  | 'mirror'
  | 'picture'
  | 'quilt'
  | 'shelf'
  | 'stand'
  | 'table'
  | 'tap'
  | 'tub'
export const familyHomeArt: Record<FamilyHomeArtName, Art> = {
  bed: { width: 130, height: 110, silhouette: '18ffff7e7e7e7e7e', get source() { return require('./bed.webp'); } },
  chair: { width: 60, height: 90, silhouette: '7e7f7e66667e6262', get source() { return require('./chair.webp'); } },
  foam: { width: 140, height: 60, silhouette: '00026666ffffff5a', get source() { return require('./foam.webp'); } },
  fridge_open: { width: 120, height: 120, silhouette: '3f7f7f7f7f7f7f3f', get source() { return require('./fridge_open.webp'); } },
  mirror: { width: 60, height: 70, silhouette: '183e7e7fff7e7e18', get source() { return require('./mirror.webp'); } },
  picture: { width: 76, height: 60, silhouette: '7effffffffffffff', get source() { return require('./picture.webp'); } },
  quilt: { width: 130, height: 64, silhouette: '7effffffffffff81', get source() { return require('./quilt.webp'); } },
  shelf: { width: 84, height: 50, silhouette: '0060626a7e7eff46', get source() { return require('./shelf.webp'); } },
  stand: { width: 60, height: 54, silhouette: '7eff7e7e7e7e7e62', get source() { return require('./stand.webp'); } },
  table: { width: 100, height: 64, silhouette: '007effffff424242', get source() { return require('./table.webp'); } },
  tap: { width: 64, height: 64, silhouette: '1c1c3e7f63630303', get source() { return require('./tap.webp'); } },
  tub: { width: 140, height: 70, silhouette: '7fffffffff7e7e00', get source() { return require('./tub.webp'); } },
};
