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
  avatar_0: { source: require('./avatar_0.webp'), width: 96, height: 96 },
  avatar_1: { source: require('./avatar_1.webp'), width: 96, height: 96 },
  avatar_10: { source: require('./avatar_10.webp'), width: 96, height: 96 },
  avatar_11: { source: require('./avatar_11.webp'), width: 96, height: 96 },
  avatar_2: { source: require('./avatar_2.webp'), width: 96, height: 96 },
  avatar_3: { source: require('./avatar_3.webp'), width: 96, height: 96 },
  avatar_4: { source: require('./avatar_4.webp'), width: 96, height: 96 },
  avatar_5: { source: require('./avatar_5.webp'), width: 96, height: 96 },
  avatar_6: { source: require('./avatar_6.webp'), width: 96, height: 96 },
  avatar_7: { source: require('./avatar_7.webp'), width: 96, height: 96 },
  avatar_8: { source: require('./avatar_8.webp'), width: 96, height: 96 },
  avatar_9: { source: require('./avatar_9.webp'), width: 96, height: 96 },
};
