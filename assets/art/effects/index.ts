// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type EffectsArtName =
  | 'broom'
  | 'glow'
  | 'starfield'
export const effectsArt: Record<EffectsArtName, Art> = {
  broom: { width: 72, height: 72, silhouette: '183e7effff7f7e18', get source() { return require('./broom.webp'); } },
  glow: { width: 120, height: 120, silhouette: '003c7e7e7e7e3c00', get source() { return require('./glow.webp'); } },
  starfield: { width: 360, height: 240, silhouette: '0000000000000000', get source() { return require('./starfield.webp'); } },
};
