// Made by `npm run art`.
import type { Art } from '@/components/common/Picture';
export type LettersArtName =
  | 'arrow'
  | 'card_consonant'
  | 'card_syllable'
  | 'card_vowel'
  | 'dot'
  | 'eyes'
  | 'face_consonant'
  | 'face_syllable'
  | 'face_vowel'
  | 'frame'
  | 'mouth'
  | 'smile'
  | 'star'
export const lettersArt: Record<LettersArtName, Art> = {
  arrow: { source: require('./arrow.webp'), width: 64, height: 104 },
  card_consonant: { source: require('./card_consonant.webp'), width: 72, height: 88 },
  card_syllable: { source: require('./card_syllable.webp'), width: 72, height: 88 },
  card_vowel: { source: require('./card_vowel.webp'), width: 72, height: 88 },
  dot: { source: require('./dot.webp'), width: 48, height: 48 },
  eyes: { source: require('./eyes.webp'), width: 80, height: 80 },
  face_consonant: { source: require('./face_consonant.webp'), width: 308, height: 338 },
  face_syllable: { source: require('./face_syllable.webp'), width: 308, height: 338 },
  face_vowel: { source: require('./face_vowel.webp'), width: 308, height: 338 },
  frame: { source: require('./frame.webp'), width: 334, height: 364 },
  mouth: { source: require('./mouth.webp'), width: 80, height: 80 },
  smile: { source: require('./smile.webp'), width: 80, height: 80 },
  star: { source: require('./star.webp'), width: 40, height: 40 },
};
