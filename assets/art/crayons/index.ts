// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type CrayonsArtName =
  | 'blue'
  | 'fresh_sheet'
  | 'green'
  | 'kept_sheet'
  | 'more_sheets'
  | 'orange'
  | 'purple'
  | 'rainbow'
  | 'red'
  | 'yellow'
export const crayonsArt: Record<CrayonsArtName, Art> = {
  blue: { width: 64, height: 96, silhouette: '183c7e7e7e7e7e7e', get source() { return require('./blue.webp'); } },
  fresh_sheet: { width: 72, height: 72, silhouette: '007e7e7e7e7e7e30', get source() { return require('./fresh_sheet.webp'); } },
  green: { width: 64, height: 96, silhouette: '183c7e7e7e7e7e7e', get source() { return require('./green.webp'); } },
  kept_sheet: { width: 72, height: 72, silhouette: '18ffffffffffff7f', get source() { return require('./kept_sheet.webp'); } },
  more_sheets: { width: 72, height: 72, silhouette: '18fffffffffefe00', get source() { return require('./more_sheets.webp'); } },
  orange: { width: 64, height: 96, silhouette: '183c7e7e7e7e7e7e', get source() { return require('./orange.webp'); } },
  purple: { width: 64, height: 96, silhouette: '183c7e7e7e7e7e7e', get source() { return require('./purple.webp'); } },
  rainbow: { width: 64, height: 96, silhouette: '183c7e7e7e7e7e7e', get source() { return require('./rainbow.webp'); } },
  red: { width: 64, height: 96, silhouette: '183c7e7e7e7e7e7e', get source() { return require('./red.webp'); } },
  yellow: { width: 64, height: 96, silhouette: '183c7e7e7e7e7e7e', get source() { return require('./yellow.webp'); } },
};
