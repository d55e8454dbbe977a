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
  card_mint: { source: require('./card_mint.webp'), width: 120, height: 120 },
  card_pink: { source: require('./card_pink.webp'), width: 120, height: 120 },
  card_purple: { source: require('./card_purple.webp'), width: 120, height: 120 },
  card_sand: { source: require('./card_sand.webp'), width: 120, height: 120 },
  card_sky: { source: require('./card_sky.webp'), width: 120, height: 120 },
  card_water: { source: require('./card_water.webp'), width: 120, height: 120 },
  card_white: { source: require('./card_white.webp'), width: 120, height: 120 },
  card_yellow: { source: require('./card_yellow.webp'), width: 120, height: 120 },
  empty_shelf: { source: require('./empty_shelf.webp'), width: 240, height: 180 },
  grain: { source: require('./grain.webp'), width: 48, height: 48 },
  grownups: { source: require('./grownups.webp'), width: 64, height: 64 },
  home: { source: require('./home.webp'), width: 64, height: 64 },
  lock: { source: require('./lock.webp'), width: 40, height: 40 },
  plank: { source: require('./plank.webp'), width: 360, height: 28 },
  rest_cloud: { source: require('./rest_cloud.webp'), width: 120, height: 60 },
  rest_moon: { source: require('./rest_moon.webp'), width: 120, height: 120 },
  rest_sleeper: { source: require('./rest_sleeper.webp'), width: 260, height: 180 },
  rest_star: { source: require('./rest_star.webp'), width: 40, height: 40 },
};
