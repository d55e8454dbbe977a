// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type WordsArtName =
  | 'again'
  | 'basket'
  | 'board'
  | 'card_built'
  | 'card_new'
  | 'curtain'
  | 'earlier'
  | 'eyes_happy'
  | 'hamper_tall'
  | 'hamper_wide'
  | 'meadow'
  | 'next'
  | 'night'
  | 'road'
  | 'room'
  | 'rug'
  | 'sea'
  | 'shore'
  | 'sky'
  | 'spark'
  | 'stand'
  | 'table'
  | 'theatre'
  | 'tile_consonant'
  | 'tile_silent'
  | 'tile_syllable'
  | 'tile_vowel'
export const wordsArt: Record<WordsArtName, Art> = {
  again: { width: 72, height: 72, silhouette: '187e7fffff7f7e3c', get source() { return require('./again.webp'); } },
  basket: { width: 72, height: 72, silhouette: '18247e7eff7e7e3c', get source() { return require('./basket.webp'); } },
  board: { width: 356, height: 132, silhouette: 'ffffffffffffffff', get source() { return require('./board.webp'); } },
  card_built: { width: 100, height: 104, silhouette: 'ffffffffffffffff', get source() { return require('./card_built.webp'); } },
  card_new: { width: 100, height: 104, silhouette: 'ffffffffffffffff', get source() { return require('./card_new.webp'); } },
  curtain: { width: 160, height: 220, silhouette: 'ffffffffffffffff', get source() { return require('./curtain.webp'); } },
  earlier: { width: 72, height: 72, silhouette: '187e7fffff7f7e3c', get source() { return require('./earlier.webp'); } },
  eyes_happy: { width: 72, height: 24, silhouette: '00043c3c3c3c3c00', get source() { return require('./eyes_happy.webp'); } },
  hamper_tall: { width: 356, height: 460, silhouette: 'ffffffffffffffff', get source() { return require('./hamper_tall.webp'); } },
  hamper_wide: { width: 460, height: 356, silhouette: 'ffffffffffffffff', get source() { return require('./hamper_wide.webp'); } },
  meadow: { width: 300, height: 220, silhouette: 'ffffffffffffffff', get source() { return require('./meadow.webp'); } },
  next: { width: 72, height: 72, silhouette: '187e7fffff7f7e3c', get source() { return require('./next.webp'); } },
  night: { width: 300, height: 220, silhouette: 'ffffffffffffffff', get source() { return require('./night.webp'); } },
  road: { width: 300, height: 220, silhouette: 'ffffffffffffffff', get source() { return require('./road.webp'); } },
  room: { width: 300, height: 220, silhouette: 'ffffffffffffffff', get source() { return require('./room.webp'); } },
  rug: { width: 356, height: 204, silhouette: 'ffffffffffffffff', get source() { return require('./rug.webp'); } },
  sea: { width: 300, height: 220, silhouette: 'ffffffffffffffff', get source() { return require('./sea.webp'); } },
  shore: { width: 300, height: 220, silhouette: 'ffffffffffffffff', get source() { return require('./shore.webp'); } },
  sky: { width: 300, height: 220, silhouette: 'ffffffffffffffff', get source() { return require('./sky.webp'); } },
  spark: { width: 28, height: 28, silhouette: '0000187e3e3c3c00', get source() { return require('./spark.webp'); } },
  stand: { width: 340, height: 110, silhouette: 'ffffffffffdb4242', get source() { return require('./stand.webp'); } },
  table: { width: 300, height: 220, silhouette: 'ffffffffffffffff', get source() { return require('./table.webp'); } },
  theatre: { width: 340, height: 280, silhouette: 'ffffc3c38181c1ff', get source() { return require('./theatre.webp'); } },
  tile_consonant: { width: 72, height: 104, silhouette: '3cffffffffffff3c', get source() { return require('./tile_consonant.webp'); } },
  tile_silent: { width: 72, height: 104, silhouette: '3cffffffffffff3c', get source() { return require('./tile_silent.webp'); } },
  tile_syllable: { width: 72, height: 104, silhouette: '3cffffffffffff3c', get source() { return require('./tile_syllable.webp'); } },
  tile_vowel: { width: 72, height: 104, silhouette: '3cffffffffffff3c', get source() { return require('./tile_vowel.webp'); } },
};
