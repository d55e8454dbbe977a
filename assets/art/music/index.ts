// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type MusicArtName =
  | 'bar_0'
  | 'bar_1'
  | 'bar_2'
  | 'bar_3'
  | 'bar_4'
  | 'bar_5'
  | 'bar_6'
  | 'bar_7'
  | 'branch'
  | 'note'
export const musicArt: Record<MusicArtName, Art> = {
  bar_0: { source: require('./bar_0.webp'), width: 236, height: 62 },
  bar_1: { source: require('./bar_1.webp'), width: 224, height: 62 },
  bar_2: { source: require('./bar_2.webp'), width: 212, height: 62 },
  bar_3: { source: require('./bar_3.webp'), width: 200, height: 62 },
  bar_4: { source: require('./bar_4.webp'), width: 188, height: 62 },
  bar_5: { source: require('./bar_5.webp'), width: 176, height: 62 },
  bar_6: { source: require('./bar_6.webp'), width: 164, height: 62 },
  bar_7: { source: require('./bar_7.webp'), width: 152, height: 62 },
  branch: { source: require('./branch.webp'), width: 120, height: 40 },
  note: { source: require('./note.webp'), width: 40, height: 40 },
};
