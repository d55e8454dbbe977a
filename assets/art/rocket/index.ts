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
  crater: { width: 120, height: 56, silhouette: '003c7e7e7e7effff', get source() { return require('./crater.webp'); } },
  dome: { width: 100, height: 90, silhouette: '1818183c7e7fffff', get source() { return require('./dome.webp'); } },
  feelers: { width: 60, height: 44, silhouette: '0066662624242404', get source() { return require('./feelers.webp'); } },
  flame: { width: 60, height: 80, silhouette: '3e7e7e7e7e3c1c08', get source() { return require('./flame.webp'); } },
  gantry: { width: 70, height: 200, silhouette: '7e6c4c6c7c6c4c6c', get source() { return require('./gantry.webp'); } },
  moon: { width: 120, height: 120, silhouette: '3c7e7fffffff7e3c', get source() { return require('./moon.webp'); } },
  ship: { width: 130, height: 210, silhouette: '183c3c7e7e7effdb', get source() { return require('./ship.webp'); } },
};
