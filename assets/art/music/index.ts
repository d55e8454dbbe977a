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
  | 'note'
export const musicArt: Record<MusicArtName, Art> = {
  bar_0: { width: 236, height: 62, silhouette: '7effffffffffff7e', get source() { return require('./bar_0.webp'); } },
  bar_1: { width: 224, height: 62, silhouette: '7effffffffffff7e', get source() { return require('./bar_1.webp'); } },
  bar_2: { width: 212, height: 62, silhouette: '7effffffffffff7e', get source() { return require('./bar_2.webp'); } },
  bar_3: { width: 200, height: 62, silhouette: '7effffffffffff7e', get source() { return require('./bar_3.webp'); } },
  bar_4: { width: 188, height: 62, silhouette: '7effffffffffff7e', get source() { return require('./bar_4.webp'); } },
  bar_5: { width: 176, height: 62, silhouette: '7effffffffffff7e', get source() { return require('./bar_5.webp'); } },
  bar_6: { width: 164, height: 62, silhouette: '7effffffffffff7e', get source() { return require('./bar_6.webp'); } },
  bar_7: { width: 152, height: 62, silhouette: '7effffffffffff7e', get source() { return require('./bar_7.webp'); } },
  note: { width: 40, height: 40, silhouette: '000c0e0a38787830', get source() { return require('./note.webp'); } },
};
