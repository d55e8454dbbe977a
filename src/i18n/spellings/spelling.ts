import type { LetterKind } from '@/i18n/alphabets/alphabet';

export interface Tile {
  text: string;
  kind: LetterKind;
  /** The phonics key of the sound it has in this word. A silent tile has none. */
  sound?: string;
  /** Chinese: the small caption, with its tone mark. */
  pinyin?: string;
}

export interface BuiltWord {
  /** The key of the play word, of its clip and of its picture. */
  word: string;
  /** 0 is the simplest: short, with only sounds that have a card. */
  grade: number;
  /** Two to five, in reading order. */
  tiles: readonly Tile[];
}
