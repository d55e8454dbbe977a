// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type TownArtName =
  | 'basket'
  | 'bus'
  | 'counter'
  | 'door'
  | 'house'
  | 'school'
  | 'shop'
  | 'stop'
export const townArt: Record<TownArtName, Art> = {
  basket: { width: 120, height: 100, silhouette: '18244242ff7e7e7e', get source() { return require('./basket.webp'); } },
  bus: { width: 170, height: 104, silhouette: '7fffffffffffff42', get source() { return require('./bus.webp'); } },
  counter: { width: 180, height: 90, silhouette: '00ffffffffffffff', get source() { return require('./counter.webp'); } },
  door: { width: 48, height: 62, silhouette: 'ffffffffffffffff', get source() { return require('./door.webp'); } },
  house: { width: 120, height: 150, silhouette: '1c3eff7f7e7e7fff', get source() { return require('./house.webp'); } },
  school: { width: 120, height: 150, silhouette: '08187effffffffff', get source() { return require('./school.webp'); } },
  shop: { width: 120, height: 150, silhouette: '3cffffffffffffff', get source() { return require('./shop.webp'); } },
  stop: { width: 44, height: 110, silhouette: '3c7e7e1818181818', get source() { return require('./stop.webp'); } },
};
