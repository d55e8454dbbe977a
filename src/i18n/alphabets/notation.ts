// The shorthand that the alphabets are written in. docs/letters.md explains it.
import type { CardPicture, Groups, LetterCard, LetterKind } from './alphabet';

/** Captions by word key, the card's part in brackets: `{ fox: 'fo[x]' }`. */
type Captions = Record<string, string>;

/** Stands in place of a sound for a letter that has none. */
export const SILENT = '-';

export function soundKey(name: string): string | undefined {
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

/** A kana has this colour in every toy: blue if it is a vowel alone, and otherwise green. */
export function kindOfKana(text: string): LetterKind {
  return 'あいうえおを'.includes(text) ? 'vowel' : 'syllable';
}

export function kana(text: string, sound: string, captions: Captions): LetterCard {
  return card(kindOfKana(text), text, sound, captions);
}

/** A Chinese card, written `text:sound:pinyin`, and the picture that turns into it. */
export function character(written: string, origin: string, captions: Captions): LetterCard {
  const [text = '', sound = '', pinyin] = written.split(':');
  return { ...card('syllable', text, sound, captions), origin, pinyin };
}

/** Cards with a space between them, and a comma between groups. `_` is a gap in a table. */
export function groups(...lines: string[]): Groups {
  return lines
    .join(', ')
    .split(', ')
    .map((group) => group.split(' ').map((text) => text.replace('_', '')));
}

/** Sounds that small children mix up in every language written in Latin letters. */
export const ALIKE_IN_LATIN = 'b p, d t, b d, c k q g x, f v w, m n, s z x, l r, e i, o u';
