// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type KitchenArtName =
  | 'big_bowl'
  | 'fried_egg'
  | 'glass'
  | 'hob'
  | 'oven'
  | 'oven_hot'
  | 'plate'
  | 'thought'
export const kitchenArt: Record<KitchenArtName, Art> = {
  big_bowl: { width: 240, height: 170, silhouette: '3cffffffff7e7e3c', get source() { return require('./big_bowl.webp'); } },
  fried_egg: { width: 120, height: 120, silhouette: '00087e7e7e7e1800', get source() { return require('./fried_egg.webp'); } },
  glass: { width: 70, height: 96, silhouette: '060c7e7e7e7e7e7e', get source() { return require('./glass.webp'); } },
  hob: { width: 220, height: 120, silhouette: 'ffffffffffffffff', get source() { return require('./hob.webp'); } },
  oven: { width: 160, height: 168, silhouette: '7effffffffffff7e', get source() { return require('./oven.webp'); } },
  oven_hot: { width: 160, height: 168, silhouette: '7effffffffffff7e', get source() { return require('./oven_hot.webp'); } },
  plate: { width: 100, height: 44, silhouette: '003c7effff7e3c00', get source() { return require('./plate.webp'); } },
  thought: { width: 80, height: 80, silhouette: '1c3e7e7f7e3e7c60', get source() { return require('./thought.webp'); } },
};
