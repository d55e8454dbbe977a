// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type FrogBalanceArtName =
  | 'beam'
  | 'dangling_blue'
  | 'dangling_green'
  | 'dangling_orange'
  | 'dangling_pink'
  | 'dangling_purple'
  | 'dangling_yellow'
  | 'hub'
  | 'lily_closed'
  | 'lily_open'
  | 'pad'
  | 'reeds'
  | 'sitting_blue'
  | 'sitting_green'
  | 'sitting_orange'
  | 'sitting_pink'
  | 'sitting_purple'
  | 'sitting_yellow'
  | 'tadpole'
  | 'tadpole_legs'
  | 'tag'
  | 'trunk'
export const frogBalanceArt: Record<FrogBalanceArtName, Art> = {
  beam: { width: 220, height: 64, silhouette: '000000ffff000000', get source() { return require('./beam.webp'); } },
  dangling_blue: { width: 100, height: 136, silhouette: '347e7eff7e762424', get source() { return require('./dangling_blue.webp'); } },
  dangling_green: { width: 100, height: 136, silhouette: '347e7eff7e762424', get source() { return require('./dangling_green.webp'); } },
  dangling_orange: { width: 100, height: 136, silhouette: '347e7eff7e762424', get source() { return require('./dangling_orange.webp'); } },
  dangling_pink: { width: 100, height: 136, silhouette: '347e7eff7e762424', get source() { return require('./dangling_pink.webp'); } },
  dangling_purple: { width: 100, height: 136, silhouette: '347e7eff7e762424', get source() { return require('./dangling_purple.webp'); } },
  dangling_yellow: { width: 100, height: 136, silhouette: '347e7eff7e762424', get source() { return require('./dangling_yellow.webp'); } },
  hub: { width: 32, height: 32, silhouette: '003c7e7e7e7e3c00', get source() { return require('./hub.webp'); } },
  lily_closed: { width: 80, height: 80, silhouette: '0000183c3c3c7f3c', get source() { return require('./lily_closed.webp'); } },
  lily_open: { width: 80, height: 80, silhouette: '0008187e7eff7f3c', get source() { return require('./lily_open.webp'); } },
  pad: { width: 180, height: 78, silhouette: '18ffffff7e000800', get source() { return require('./pad.webp'); } },
  reeds: { width: 70, height: 130, silhouette: '30303626c4677634', get source() { return require('./reeds.webp'); } },
  sitting_blue: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./sitting_blue.webp'); } },
  sitting_green: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./sitting_green.webp'); } },
  sitting_orange: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./sitting_orange.webp'); } },
  sitting_pink: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./sitting_pink.webp'); } },
  sitting_purple: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./sitting_purple.webp'); } },
  sitting_yellow: { width: 100, height: 96, silhouette: '247e7e7e7effffff', get source() { return require('./sitting_yellow.webp'); } },
  tadpole: { width: 80, height: 80, silhouette: '0000307e7e300000', get source() { return require('./tadpole.webp'); } },
  tadpole_legs: { width: 80, height: 80, silhouette: '0000307efe784800', get source() { return require('./tadpole_legs.webp'); } },
  tag: { width: 64, height: 96, silhouette: '00187e7f7f7e1800', get source() { return require('./tag.webp'); } },
  trunk: { width: 110, height: 130, silhouette: '1818183c3c3cff7e', get source() { return require('./trunk.webp'); } },
};
