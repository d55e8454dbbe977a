// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type LettersArtName =
  | 'arrow'
  | 'basket'
  | 'card_consonant'
  | 'card_plain'
  | 'card_syllable'
  | 'card_vowel'
  | 'dot'
  | 'eyes'
  | 'face_consonant'
  | 'face_syllable'
  | 'face_vowel'
  | 'frame'
  | 'mouth'
  | 'otter'
  | 'smile'
  | 'star'
  | 'to_alphabet'
  | 'to_baskets'
  | 'to_board'
  | 'underpants'
  | 'yak'
export const lettersArt: Record<LettersArtName, Art> = {
  arrow: { width: 64, height: 64, silhouette: '183e7effff7e7e18', get source() { return require('./arrow.webp'); } },
  basket: { width: 140, height: 108, silhouette: 'ffffff7f7e7e7e7e', get source() { return require('./basket.webp'); } },
  card_consonant: { width: 72, height: 88, silhouette: '7effffffffffff7e', get source() { return require('./card_consonant.webp'); } },
  card_plain: { width: 72, height: 88, silhouette: '7effffffffffff7e', get source() { return require('./card_plain.webp'); } },
  card_syllable: { width: 72, height: 88, silhouette: '7effffffffffff7e', get source() { return require('./card_syllable.webp'); } },
  card_vowel: { width: 72, height: 88, silhouette: '7effffffffffff7e', get source() { return require('./card_vowel.webp'); } },
  dot: { width: 48, height: 48, silhouette: '003e7e7f7f7e7e18', get source() { return require('./dot.webp'); } },
  eyes: { width: 80, height: 80, silhouette: '247e7e7e00000000', get source() { return require('./eyes.webp'); } },
  face_consonant: { width: 308, height: 338, silhouette: 'ffffffffffffffff', get source() { return require('./face_consonant.webp'); } },
  face_syllable: { width: 308, height: 338, silhouette: 'ffffffffffffffff', get source() { return require('./face_syllable.webp'); } },
  face_vowel: { width: 308, height: 338, silhouette: 'ffffffffffffffff', get source() { return require('./face_vowel.webp'); } },
  frame: { width: 334, height: 364, silhouette: 'ffffffffffffffff', get source() { return require('./frame.webp'); } },
  mouth: { width: 80, height: 80, silhouette: '0000000018180000', get source() { return require('./mouth.webp'); } },
  otter: { width: 120, height: 120, silhouette: '10787878787f7f7e', get source() { return require('./otter.webp'); } },
  smile: { width: 80, height: 80, silhouette: '0000000018000000', get source() { return require('./smile.webp'); } },
  star: { width: 40, height: 40, silhouette: '0018187e3e3c3c00', get source() { return require('./star.webp'); } },
  to_alphabet: { width: 64, height: 64, silhouette: '183e7effff7e7e18', get source() { return require('./to_alphabet.webp'); } },
  to_baskets: { width: 64, height: 64, silhouette: '183e7effff7e7e18', get source() { return require('./to_baskets.webp'); } },
  to_board: { width: 64, height: 64, silhouette: '183e7effff7e7e18', get source() { return require('./to_board.webp'); } },
  underpants: { width: 120, height: 120, silhouette: '007e7fff7e3c1800', get source() { return require('./underpants.webp'); } },
  yak: { width: 120, height: 120, silhouette: '00887c7e7f7f3f36', get source() { return require('./yak.webp'); } },
};
