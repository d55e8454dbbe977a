// The shorthand that the alphabets are written in. docs/letters.md explains it.
import type { BuiltWord, LetterCard, CardPicture, LetterKind, Tile } from './alphabet';

/** Captions by word key, the card's part in brackets: `{ fox: 'fo[x]' }`. */
type Captions = Record<string, string>;

/** Stands in place of a sound for a letter that has none. */
export const SILENT = '-';

const STARTS_WITH_VOWEL = /^[aeiouäöüé]/i;

function soundKey(name: string): string | undefined {
  return name === SILENT ? undefined : `sound_${name}`;
}

function card(kind: LetterKind, text: string, sound: string, captions: Captions): LetterCard {
  const pictures = Object.entries(captions).map(([word, caption]): CardPicture => {
    const [before = '', bracketed = '', after = ''] = caption.split(/[[\]]/);
    const [marked = '', ownSound = sound] = bracketed.split(':');
    return { word, caption: [before, marked, after], sound: soundKey(ownSound) };
  });
  return { text, kind, sound: soundKey(sound), pictures };
}

export function vowel(text: string, sound: string, captions: Captions): LetterCard {
  return card('vowel', text, sound, captions);
}

export function consonant(text: string, sound: string, captions: Captions): LetterCard {
  return card('consonant', text, sound, captions);
}

/** A Chinese card, written `text:sound:pinyin`, and the picture that turns into it. */
export function character(written: string, origin: string, captions: Captions): LetterCard {
  const [text = '', sound = '', pinyin] = written.split(':');
  return { ...card('syllable', text, sound, captions), origin, pinyin };
}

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
