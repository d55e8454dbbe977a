import type { LetterCard } from '@/i18n/alphabets/alphabet';
import type { Line } from '@/toykit/speech/voice';

/** A card's sound, never its name. A silent letter keeps quiet, then a word shows that it is. */
export function linesFor({ text, sound, pictures }: LetterCard): Line[] {
  if (sound) return [{ word: sound, caption: text }];
  return [{ caption: text }, ...pictures.slice(0, 1).map(({ word }) => ({ word }))];
}
