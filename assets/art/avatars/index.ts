// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type AvatarsArtName =
  | 'avatar_0'
  | 'avatar_1'
  | 'avatar_10'
  | 'avatar_11'
  | 'avatar_2'
  | 'avatar_3'
  | 'avatar_4'
  | 'avatar_5'
  | 'avatar_6'
  | 'avatar_7'
  | 'avatar_8'
  | 'avatar_9'
export const avatarsArt: Record<AvatarsArtName, Art> = {
  avatar_0: { width: 96, height: 96, silhouette: '3c7effffffff7e3c', get source() { return require('./avatar_0.webp'); } },
  avatar_1: { width: 96, height: 96, silhouette: '3c7effffffff7e3c', get source() { return require('./avatar_1.webp'); } },
  avatar_10: { width: 96, height: 96, silhouette: '3c7effffffff7e3c', get source() { return require('./avatar_10.webp'); } },
  avatar_11: { width: 96, height: 96, silhouette: '3c7effffffff7e3c', get source() { return require('./avatar_11.webp'); } },
  avatar_2: { width: 96, height: 96, silhouette: '3c7effffffff7e3c', get source() { return require('./avatar_2.webp'); } },
  avatar_3: { width: 96, height: 96, silhouette: '3c7effffffff7e3c', get source() { return require('./avatar_3.webp'); } },
  avatar_4: { width: 96, height: 96, silhouette: '3c7effffffff7e3c', get source() { return require('./avatar_4.webp'); } },
  avatar_5: { width: 96, height: 96, silhouette: '3c7effffffff7e3c', get source() { return require('./avatar_5.webp'); } },
  avatar_6: { width: 96, height: 96, silhouette: '3c7effffffff7e3c', get source() { return require('./avatar_6.webp'); } },
  avatar_7: { width: 96, height: 96, silhouette: '3c7effffffff7e3c', get source() { return require('./avatar_7.webp'); } },
  avatar_8: { width: 96, height: 96, silhouette: '3c7effffffff7e3c', get source() { return require('./avatar_8.webp'); } },
  avatar_9: { width: 96, height: 96, silhouette: '3c7effffffff7e3c', get source() { return require('./avatar_9.webp'); } },
};
