// Made by `npm run art`.
import type { Art } from '@/ui/Picture';
export type ShellArtName =
  | 'grain'
  | 'grownups'
  | 'home'
export const shellArt: Record<ShellArtName, Art> = {
  grain: { source: require('./grain.webp'), width: 96, height: 96 },
  grownups: { source: require('./grownups.webp'), width: 64, height: 64 },
  home: { source: require('./home.webp'), width: 64, height: 64 },
};
