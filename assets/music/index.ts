// Made by `npm run sounds`.
import type { Clip } from '@/audio/clip';
export type MusicName =
  | 'room';
export const music: Record<MusicName, Clip> = {
  room: { ms: 50400, get source() { return require('./room.mp3'); } },
};
