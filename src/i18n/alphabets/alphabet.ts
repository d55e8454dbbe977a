/** Vowels are blue and consonants pink. A syllable or a Chinese character is neither. */
export type LetterKind = 'vowel' | 'consonant' | 'syllable';

/** Something that a card's sound begins, or that holds it where it begins no word. */
export interface CardPicture {
  /** The key of the play word, of its clip and of its picture. */
  word: string;
  /** The written word, cut around the part that the card stands for. */
  caption: readonly [before: string, marked: string, after: string];
  /** The phonics key said before the word: the card's, or in Korean the marked syllable's. */
  sound?: string;
}

export interface LetterCard {
  /** One character, or several that make one sound ("sch"). */
  text: string;
  kind: LetterKind;
  /** The phonics key. A silent letter has none. */
  sound?: string;
  /** One to three. */
  pictures: readonly CardPicture[];
  /** Chinese: the picture that turns into the character. It need not have a word. */
  origin?: string;
  /** Chinese: the small caption, with its tone mark. */
  pinyin?: string;
}

/** All that the letter toy knows about one language. */
export interface Alphabet {
  cards: readonly LetterCard[];
}
