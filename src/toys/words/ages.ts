import type { BuiltWord } from '@/i18n/spellings/spelling';
import { CHOOSES_FROM_MONTHS } from '@/toykit/stage/choosing';

const SPELLS_FROM_MONTHS = 48;

/** The child decides where each tile goes, and any tile stays in any slot. */
export function choosesPlaces(ageMonths: number): boolean {
  return ageMonths >= CHOOSES_FROM_MONTHS;
}

/** The pencilled letters fade, and spare tiles lie among the word's own. */
export function spellsByEar(ageMonths: number): boolean {
  return ageMonths >= SPELLS_FROM_MONTHS;
}

export function wordsFor(words: readonly BuiltWord[], ageMonths: number): readonly BuiltWord[] {
  return choosesPlaces(ageMonths) ? words : words.filter(({ grade }) => grade === 0);
}

/** How many words of a grade are built before the arrow leads on to the next grade. */
export function wordsToMoveOn(ageMonths: number): number {
  return spellsByEar(ageMonths) ? 3 : 5;
}
