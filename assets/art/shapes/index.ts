// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type ShapesArtName =
  | 'box'
  | 'bunting'
  | 'circle'
  | 'heart'
  | 'square'
  | 'star'
  | 'triangle'
export const shapesArt: Record<ShapesArtName, Art> = {
  box: { width: 320, height: 240, silhouette: 'ffffffffffffffff', get source() { return require('./box.webp'); } },
  bunting: { width: 360, height: 70, silhouette: '0081c3fffe380000', get source() { return require('./bunting.webp'); } },
  circle: { width: 100, height: 100, silhouette: '183e7effff7e7e18', get source() { return require('./circle.webp'); } },
  heart: { width: 100, height: 100, silhouette: '0076ffff7e3e1800', get source() { return require('./heart.webp'); } },
  square: { width: 100, height: 100, silhouette: '007e7e7e7e7e7e00', get source() { return require('./square.webp'); } },
  star: { width: 100, height: 100, silhouette: '00183c7e3e3c3c00', get source() { return require('./star.webp'); } },
  triangle: { width: 100, height: 100, silhouette: '00181c3c7e7eff00', get source() { return require('./triangle.webp'); } },
};
