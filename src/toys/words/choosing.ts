import type { BuiltWord } from '@/i18n/spellings/spelling';

const LONGER_WORDS_FROM_MONTHS = 36;
const OUTLINES_FADE_FROM_MONTHS = 48;

export function wordsFor(words: readonly BuiltWord[], ageMonths: number): BuiltWord[] {
  const mostTiles = ageMonths < LONGER_WORDS_FROM_MONTHS ? 3 : 5;
  return words.filter(({ tiles }) => tiles.length <= mostTiles);
}

export function outlinesFade(ageMonths: number): boolean {
  return ageMonths >= OUTLINES_FADE_FROM_MONTHS;
}

/** `chance` runs from 0 up to but excluding 1. */
export function pick<Item>(items: readonly Item[], chance: number): Item {
  const item = items[Math.floor(chance * items.length)];
  if (item === undefined) throw new Error('There is nothing to pick from.');
  return item;
}

export interface Deck {
  current: BuiltWord;
  /** Still to come before any word comes round again. */
  waiting: BuiltWord[];
}

/** Deals every word once before any returns, and never the same one twice running. */
export function deal(words: readonly BuiltWord[], chance: number, before?: Deck): Deck {
  const pile = before?.waiting.length ? before.waiting : words;
  const others = pile.filter((word) => word !== before?.current);
  const current = pick(others, chance);
  return { current, waiting: pile.filter((word) => word !== current) };
}
