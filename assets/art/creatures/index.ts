// Made by `npm run art`.
import type { Art } from '@/ui/Picture';
export type CreaturesArtName =
  | 'fish'
export const creaturesArt: Record<CreaturesArtName, Art> = {
  fish: { source: require('./fish.webp'), width: 120, height: 120 },
};
