import type { Script } from '@/toykit/speech/languagePack';

/** The font draws these as small as they are in a block. */
const HANGUL_CONSONANT = /[\u3131-\u314e]/;
const WIDE_LETTERS = /[mwMW]/g;

export interface Lettering {
  text: string;
  /** The font size, as a share of the card's width. */
  share: number;
}

/** How a card's forms are written on it: `Aa` side by side, and `Sch` above `sch`. */
export function letteringOf(forms: readonly string[], script: Script): Lettering {
  const [first = ''] = forms;
  if (HANGUL_CONSONANT.test(first)) return { text: first, share: 0.92 };
  if (script !== 'latin') return { text: first, share: script === 'zh' ? 0.68 : 0.75 };
  if (forms.length > 1 && first.length > 1) return { text: forms.join('\n'), share: 0.36 };
  const text = forms.join('');
  const breadth = text.length + 0.3 * (text.match(WIDE_LETTERS)?.length ?? 0);
  return { text, share: Math.min(forms.length > 1 ? 0.54 : 0.75, 1.2 / breadth) };
}
