// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type ShellArtName =
  | 'card_mint'
  | 'card_pink'
  | 'card_purple'
  | 'card_sand'
  | 'card_sky'
  | 'card_water'
  | 'card_white'
  | 'card_yellow'
  | 'empty_shelf'
  | 'grain'
  | 'grownups'
  | 'home'
  | 'lock'
  | 'plank'
  | 'rest_cloud'
  | 'rest_moon'
  | 'rest_sleeper'
  | 'rest_star'
export const shellArt: Record<ShellArtName, Art> = {
  card_mint: { width: 120, height: 120, silhouette: 'ffffffffffffffff', get source() { return require('./card_mint.webp'); } },
  card_pink: { width: 120, height: 120, silhouette: 'ffffffffffffffff', get source() { return require('./card_pink.webp'); } },
  card_purple: { width: 120, height: 120, silhouette: 'ffffffffffffffff', get source() { return require('./card_purple.webp'); } },
  card_sand: { width: 120, height: 120, silhouette: 'ffffffffffffffff', get source() { return require('./card_sand.webp'); } },
  card_sky: { width: 120, height: 120, silhouette: 'ffffffffffffffff', get source() { return require('./card_sky.webp'); } },
  card_water: { width: 120, height: 120, silhouette: 'ffffffffffffffff', get source() { return require('./card_water.webp'); } },
  card_white: { width: 120, height: 120, silhouette: 'ffffffffffffffff', get source() { return require('./card_white.webp'); } },
  card_yellow: { width: 120, height: 120, silhouette: 'ffffffffffffffff', get source() { return require('./card_yellow.webp'); } },
  empty_shelf: { width: 240, height: 180, silhouette: '7e7e7e7e7e7f7f00', get source() { return require('./empty_shelf.webp'); } },
  grain: { width: 48, height: 48, silhouette: '0000000000000000', get source() { return require('./grain.webp'); } },
  grownups: { width: 64, height: 64, silhouette: '1c7e7fffff7f7e18', get source() { return require('./grownups.webp'); } },
  home: { width: 64, height: 64, silhouette: '1c7e7fffff7f7e18', get source() { return require('./home.webp'); } },
  lock: { width: 40, height: 40, silhouette: '183e7effff7e3e18', get source() { return require('./lock.webp'); } },
  plank: { width: 360, height: 28, silhouette: 'ffffffffffffff00', get source() { return require('./plank.webp'); } },
  rest_cloud: { width: 120, height: 60, silhouette: '001c7c7e7effff7e', get source() { return require('./rest_cloud.webp'); } },
  rest_moon: { width: 120, height: 120, silhouette: '107070f0f87e7e1c', get source() { return require('./rest_moon.webp'); } },
  rest_sleeper: { width: 260, height: 180, silhouette: '0010f0fdffffff81', get source() { return require('./rest_sleeper.webp'); } },
  rest_star: { width: 40, height: 40, silhouette: '00183c7e7e3c3c00', get source() { return require('./rest_star.webp'); } },
};
