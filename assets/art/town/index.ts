// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type TownArtName =
  | 'bus'
  | 'door'
  | 'house'
  | 'school'
  | 'shop'
  | 'stop'
export const townArt: Record<TownArtName, Art> = {
  bus: { source: require('./bus.webp'), width: 170, height: 104 },
  door: { source: require('./door.webp'), width: 48, height: 62 },
  house: { source: require('./house.webp'), width: 120, height: 150 },
  school: { source: require('./school.webp'), width: 120, height: 150 },
  shop: { source: require('./shop.webp'), width: 120, height: 150 },
  stop: { source: require('./stop.webp'), width: 44, height: 110 },
};
