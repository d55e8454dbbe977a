// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type SafariArtName =
  | 'acacia'
  | 'tuft'
export const safariArt: Record<SafariArtName, Art> = {
  acacia: { width: 180, height: 150, silhouette: '3c7eff3c18181818', get source() { return require('./acacia.webp'); } },
  tuft: { width: 60, height: 50, silhouette: '0008185a7e7e7e3e', get source() { return require('./tuft.webp'); } },
};
