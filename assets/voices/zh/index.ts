// Made by `npm run voices`.
import type { Clip } from '@/audio/clip';
export const voices: Record<string, Clip> = {};
