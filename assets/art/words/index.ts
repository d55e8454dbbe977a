// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type WordsArtName =
  | 'again'
  | 'curtain'
  | 'eyes_asleep'
  | 'eyes_happy'
  | 'eyes_open'
  | 'foot'
  | 'meadow'
  | 'next'
  | 'night'
  | 'road'
  | 'room'
  | 'sea'
  | 'shore'
  | 'sky'
  | 'slot'
  | 'spark'
  | 'table'
  | 'theatre'
  | 'tile_consonant'
  | 'tile_silent'
  | 'tile_syllable'
  | 'tile_vowel'
export const wordsArt: Record<WordsArtName, Art> = {
  again: { source: require('./again.webp'), width: 72, height: 72 },
  curtain: { source: require('./curtain.webp'), width: 160, height: 220 },
  eyes_asleep: { source: require('./eyes_asleep.webp'), width: 46, height: 26 },
  eyes_happy: { source: require('./eyes_happy.webp'), width: 46, height: 26 },
  eyes_open: { source: require('./eyes_open.webp'), width: 46, height: 26 },
  foot: { source: require('./foot.webp'), width: 26, height: 26 },
  meadow: { source: require('./meadow.webp'), width: 300, height: 220 },
  next: { source: require('./next.webp'), width: 72, height: 72 },
  night: { source: require('./night.webp'), width: 300, height: 220 },
  road: { source: require('./road.webp'), width: 300, height: 220 },
  room: { source: require('./room.webp'), width: 300, height: 220 },
  sea: { source: require('./sea.webp'), width: 300, height: 220 },
  shore: { source: require('./shore.webp'), width: 300, height: 220 },
  sky: { source: require('./sky.webp'), width: 300, height: 220 },
  slot: { source: require('./slot.webp'), width: 72, height: 84 },
  spark: { source: require('./spark.webp'), width: 28, height: 28 },
  table: { source: require('./table.webp'), width: 300, height: 220 },
  theatre: { source: require('./theatre.webp'), width: 340, height: 280 },
  tile_consonant: { source: require('./tile_consonant.webp'), width: 72, height: 84 },
  tile_silent: { source: require('./tile_silent.webp'), width: 72, height: 84 },
  tile_syllable: { source: require('./tile_syllable.webp'), width: 72, height: 84 },
  tile_vowel: { source: require('./tile_vowel.webp'), width: 72, height: 84 },
};
