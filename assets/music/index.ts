// Made by `npm run sounds`.
import type { Clip } from '@/audio/clip';
export type MusicName =
  | 'room';
export const music: Record<MusicName, Clip> = {
  room: { source: require('./room.mp3'), ms: 50400 },
};
