// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type SafariArtName =
  | 'acacia'
  | 'tuft'
export const safariArt: Record<SafariArtName, Art> = {
  acacia: { source: require('./acacia.webp'), width: 180, height: 150 },
  tuft: { source: require('./tuft.webp'), width: 60, height: 50 },
};
