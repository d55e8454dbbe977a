// The shorthand that the word lists are written in. docs/words.md explains it.
import type { LetterKind } from '@/i18n/alphabets/alphabet';
import { soundKey } from '@/i18n/alphabets/notation';

import type { BuiltWord, Tile } from './spelling';

const STARTS_WITH_VOWEL = /^[aeiouäöüé]/i;

function words(
  spellings: Record<string, string>,
  kindOf: (text: string) => LetterKind,
): BuiltWord[] {
  return Object.entries(spellings).map(([word, spelling]) => ({
    word,
    tiles: spelling.split(' ').map((written): Tile => {
      const [text = '', sound = text.toLowerCase(), pinyin] = written.split(':');
      return { text, kind: kindOf(text), sound: soundKey(sound), pinyin };
    }),
  }));
}

/** Words built sound by sound. A tile is `text`, or `text:sound` where they differ. */
export function bySounds(spellings: Record<string, string>): BuiltWord[] {
  return words(spellings, (text) => (STARTS_WITH_VOWEL.test(text) ? 'vowel' : 'consonant'));
}

/** Words built from syllables, beats or characters. A tile is `text:sound:pinyin` at its longest. */
export function bySyllables(spellings: Record<string, string>): BuiltWord[] {
  return words(spellings, () => 'syllable');
}
