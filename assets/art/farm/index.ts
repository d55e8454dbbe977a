// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type FarmArtName =
  | 'barn'
  | 'fence'
export const farmArt: Record<FarmArtName, Art> = {
  barn: { source: require('./barn.webp'), width: 180, height: 160 },
  fence: { source: require('./fence.webp'), width: 160, height: 56 },
};
