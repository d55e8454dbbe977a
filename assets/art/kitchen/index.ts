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
  | 'window'
export const kitchenArt: Record<KitchenArtName, Art> = {
  big_bowl: { source: require('./big_bowl.webp'), width: 240, height: 170 },
  fried_egg: { source: require('./fried_egg.webp'), width: 120, height: 120 },
  glass: { source: require('./glass.webp'), width: 70, height: 96 },
  hob: { source: require('./hob.webp'), width: 220, height: 120 },
  oven: { source: require('./oven.webp'), width: 160, height: 168 },
  oven_hot: { source: require('./oven_hot.webp'), width: 160, height: 168 },
  plate: { source: require('./plate.webp'), width: 100, height: 44 },
  thought: { source: require('./thought.webp'), width: 80, height: 80 },
  window: { source: require('./window.webp'), width: 140, height: 110 },
};
