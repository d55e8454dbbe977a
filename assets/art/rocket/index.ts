// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type RocketArtName =
  | 'crater'
  | 'dome'
  | 'feelers'
  | 'flame'
  | 'gantry'
  | 'moon'
  | 'ship'
export const rocketArt: Record<RocketArtName, Art> = {
  crater: { source: require('./crater.webp'), width: 120, height: 56 },
  dome: { source: require('./dome.webp'), width: 100, height: 90 },
  feelers: { source: require('./feelers.webp'), width: 60, height: 44 },
  flame: { source: require('./flame.webp'), width: 60, height: 80 },
  gantry: { source: require('./gantry.webp'), width: 70, height: 200 },
  moon: { source: require('./moon.webp'), width: 120, height: 120 },
  ship: { source: require('./ship.webp'), width: 130, height: 210 },
};
