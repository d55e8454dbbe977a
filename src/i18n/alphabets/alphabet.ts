/** Vowels are blue and consonants pink. A syllable or a Chinese character is neither. */
export type LetterKind = 'vowel' | 'consonant' | 'syllable';

/** Something that a card's sound begins, or that holds it where it begins no word. */
export interface CardPicture {
  /** The key of the play word, of its clip and of its picture. */
  word: string;
  /** The written word, cut around the part that the card stands for. */
  caption: readonly [before: string, marked: string, after: string];
  /** The phonics key said before the word: the card's, a German vowel's other, or a Korean block's. */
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

/** Cards, by their text. */
export type Groups = readonly (readonly string[])[];

/** All that the letter toy knows about one language. */
export interface Alphabet {
  /** In the order of the alphabet. */
  cards: readonly LetterCard[];
  /** Every card once, in teaching order, in twos and threes that look and sound unlike. */
  sets: Groups;
  /** The cards of one group are easily misheard for each other. */
  alike: Groups;
  /** The rows of a script that has its own table. A gap is an empty text. */
  table?: Groups;
  /** Capitals are met from the first day, as every noun begins with one. */
  teachesCapitals?: boolean;
}
