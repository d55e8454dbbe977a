// The shorthand that the word lists are written in. docs/words.md explains it.
import type { LetterKind } from '@/i18n/alphabets/alphabet';
import { kindOfKana, soundKey } from '@/i18n/alphabets/notation';

import type { BuiltWord, Tile } from './spelling';

const STARTS_WITH_VOWEL = /^[aeiouäöüéâ]/i;

/** Spellings by word key, one table for each grade from the simplest up. */
type Grades = readonly Record<string, string>[];

function words(grades: Grades, kindOf: (text: string) => LetterKind): BuiltWord[] {
  const tileOf = (written: string): Tile => {
    const [text = '', sound = text.toLowerCase(), pinyin] = written.split(':');
    return { text, kind: kindOf(text), sound: soundKey(sound), pinyin };
  };
  return grades.flatMap((spellings, grade) =>
    Object.entries(spellings).map(([word, spelling]) => ({
      word,
      grade,
      tiles: spelling.split(' ').map(tileOf),
    })),
  );
}

/** Words built sound by sound. A tile is `text`, or `text:sound` where they differ. */
export function bySounds(grades: Grades): BuiltWord[] {
  return words(grades, (text) => (STARTS_WITH_VOWEL.test(text) ? 'vowel' : 'consonant'));
}

/** Words built from kana, coloured as their cards are. */
export function byBeats(grades: Grades): BuiltWord[] {
  return words(grades, kindOfKana);
}

/** Words built from syllables or characters. A tile is `text:sound:pinyin` at its longest. */
export function bySyllables(grades: Grades): BuiltWord[] {
  return words(grades, () => 'syllable');
}
