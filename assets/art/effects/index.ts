// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type EffectsArtName =
  | 'glow'
  | 'starfield'
export const effectsArt: Record<EffectsArtName, Art> = {
  glow: { source: require('./glow.webp'), width: 120, height: 120 },
  starfield: { source: require('./starfield.webp'), width: 360, height: 240 },
};
