// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type CrayonsArtName =
  | 'blue'
  | 'fresh_sheet'
  | 'green'
  | 'orange'
  | 'purple'
  | 'rainbow'
  | 'red'
  | 'yellow'
export const crayonsArt: Record<CrayonsArtName, Art> = {
  blue: { source: require('./blue.webp'), width: 64, height: 96 },
  fresh_sheet: { source: require('./fresh_sheet.webp'), width: 72, height: 72 },
  green: { source: require('./green.webp'), width: 64, height: 96 },
  orange: { source: require('./orange.webp'), width: 64, height: 96 },
  purple: { source: require('./purple.webp'), width: 64, height: 96 },
  rainbow: { source: require('./rainbow.webp'), width: 64, height: 96 },
  red: { source: require('./red.webp'), width: 64, height: 96 },
  yellow: { source: require('./yellow.webp'), width: 64, height: 96 },
};
