// Which card a child meets first, and in which of its forms.
import type { Alphabet, LetterCard } from '@/i18n/alphabets/alphabet';

const CAPITALS_FROM_MONTHS = 48;
const KATAKANA = /[\u30a1-\u30f6]/;
const KATAKANA_TO_HIRAGANA = -0x60;
const SILENT_IEUNG = '\u110b';

/** A card as it lies on the board. */
export interface Laid {
  card: LetterCard;
  /** Its text, or its capital. */
  written: string;
}

/** What one child sees of an alphabet. */
export interface Reader {
  alphabet: Alphabet;
  ageMonths: number;
  /** The card that the child's name begins with, where the script allows. */
  initial?: LetterCard;
}

export function cardOf({ cards }: Alphabet, text: string): LetterCard | undefined {
  return cards.find((card) => card.text === text);
}

export function cardsOf(alphabet: Alphabet, texts: readonly string[]): LetterCard[] {
  return texts.flatMap((text) => cardOf(alphabet, text) ?? []);
}

/** `Sch` for `sch`. Only Latin letters have one, and ß has none. */
export function capitalOf(text: string): string | undefined {
  const first = text.charAt(0).toUpperCase();
  return first.length === 1 && first !== text.charAt(0) ? first + text.slice(1) : undefined;
}

function cardForCharacter(alphabet: Alphabet, character: string): LetterCard | undefined {
  const plain = KATAKANA.test(character)
    ? String.fromCharCode(character.charCodeAt(0) + KATAKANA_TO_HIRAGANA)
    : character.toLowerCase();
  // Taking it apart frees a letter of its accent, a kana of its voicing and a jamo of its block.
  const [base, next] = plain.normalize('NFD');
  const heard = base === SILENT_IEUNG ? next : base;
  return (
    cardOf(alphabet, plain) ?? alphabet.cards.find(({ text }) => text.normalize('NFKC') === heard)
  );
}

export function initialOf(alphabet: Alphabet, name: string): LetterCard | undefined {
  // In Latin letters a later one would be no initial. Elsewhere a family name may come first.
  const characters = [...name.normalize('NFKC')];
  const firstCased = characters.findIndex(
    (letter) => letter.toLowerCase() !== letter.toUpperCase(),
  );
  return characters
    .slice(0, firstCased < 0 ? undefined : firstCased + 1)
    .map((character) => cardForCharacter(alphabet, character))
    .find(Boolean);
}

/** The forms of a card that this child is shown, the capital first. */
export function formsOf({ alphabet, ageMonths, initial }: Reader, card: LetterCard): string[] {
  const showsBoth =
    alphabet.teachesCapitals || ageMonths >= CAPITALS_FROM_MONTHS || card === initial;
  const capital = showsBoth ? capitalOf(card.text) : undefined;
  return capital ? [capital, card.text] : [card.text];
}

/** A card is laid as its pictures or the child's name write it. */
export function lay(reader: Reader, card: LetterCard): Laid {
  const marked = card.pictures[0]?.caption[1] ?? '';
  const isCapital = card === reader.initial || marked !== marked.toLowerCase();
  return { card, written: (isCapital && capitalOf(card.text)) || card.text };
}

/** Where the child left off, or else their initial, or else the first card that is taught. */
export function openingOf(reader: Reader, last = ''): Laid {
  const { alphabet, initial } = reader;
  const left = cardOf(alphabet, last.toLowerCase());
  if (left && formsOf(reader, left).includes(last)) return { card: left, written: last };
  const card = left ?? initial ?? cardOf(alphabet, alphabet.sets[0]?.[0] ?? '');
  if (!card) throw new Error('An alphabet must have a first set.');
  return lay(reader, card);
}

export function setIndexOf({ sets }: Alphabet, card: LetterCard): number {
  return sets.findIndex((set) => set.includes(card.text));
}
