// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type WordsArtName =
  | 'again'
  | 'basket'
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
  again: { width: 72, height: 72, silhouette: '187e7fffff7f7e3c', get source() { return require('./again.webp'); } },
  basket: { width: 72, height: 72, silhouette: '18247e7eff7e7e3c', get source() { return require('./basket.webp'); } },
  curtain: { width: 160, height: 220, silhouette: 'ffffffffffffffff', get source() { return require('./curtain.webp'); } },
  eyes_asleep: { width: 46, height: 26, silhouette: '00267e7f7f7e7600', get source() { return require('./eyes_asleep.webp'); } },
  eyes_happy: { width: 46, height: 26, silhouette: '00267e7f7f7e7600', get source() { return require('./eyes_happy.webp'); } },
  eyes_open: { width: 46, height: 26, silhouette: '00267e7f7f7e7600', get source() { return require('./eyes_open.webp'); } },
  foot: { width: 26, height: 26, silhouette: '081818183c7e7e00', get source() { return require('./foot.webp'); } },
  meadow: { width: 300, height: 220, silhouette: 'ffffffffffffffff', get source() { return require('./meadow.webp'); } },
  next: { width: 72, height: 72, silhouette: '187e7fffff7f7e3c', get source() { return require('./next.webp'); } },
  night: { width: 300, height: 220, silhouette: 'ffffffffffffffff', get source() { return require('./night.webp'); } },
  road: { width: 300, height: 220, silhouette: 'ffffffffffffffff', get source() { return require('./road.webp'); } },
  room: { width: 300, height: 220, silhouette: 'ffffffffffffffff', get source() { return require('./room.webp'); } },
  sea: { width: 300, height: 220, silhouette: 'ffffffffffffffff', get source() { return require('./sea.webp'); } },
  shore: { width: 300, height: 220, silhouette: 'ffffffffffffffff', get source() { return require('./shore.webp'); } },
  sky: { width: 300, height: 220, silhouette: 'ffffffffffffffff', get source() { return require('./sky.webp'); } },
  slot: { width: 72, height: 84, silhouette: '7effffffffffff7e', get source() { return require('./slot.webp'); } },
  spark: { width: 28, height: 28, silhouette: '0000187e3e3c3c00', get source() { return require('./spark.webp'); } },
  table: { width: 300, height: 220, silhouette: 'ffffffffffffffff', get source() { return require('./table.webp'); } },
  theatre: { width: 340, height: 280, silhouette: 'ffffc3c38181c1ff', get source() { return require('./theatre.webp'); } },
  tile_consonant: { width: 72, height: 84, silhouette: '7effffffffffff7e', get source() { return require('./tile_consonant.webp'); } },
  tile_silent: { width: 72, height: 84, silhouette: '7effffffffffff7e', get source() { return require('./tile_silent.webp'); } },
  tile_syllable: { width: 72, height: 84, silhouette: '7effffffffffff7e', get source() { return require('./tile_syllable.webp'); } },
  tile_vowel: { width: 72, height: 84, silhouette: '7effffffffffff7e', get source() { return require('./tile_vowel.webp'); } },
};
