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
  box: { source: require('./box.webp'), width: 320, height: 240 },
  bunting: { source: require('./bunting.webp'), width: 360, height: 70 },
  circle: { source: require('./circle.webp'), width: 100, height: 100 },
  heart: { source: require('./heart.webp'), width: 100, height: 100 },
  square: { source: require('./square.webp'), width: 100, height: 100 },
  star: { source: require('./star.webp'), width: 100, height: 100 },
  triangle: { source: require('./triangle.webp'), width: 100, height: 100 },
};
