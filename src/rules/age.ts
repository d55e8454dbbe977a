import { CATALOGUE, type ToyId } from './catalogue';

/** The last month in which a child is still eight. */
export const MAX_AGE_MONTHS = 107;

export interface Birth {
  birthYear: number;
  /** 1 to 12. */
  birthMonth: number;
}

export function isSameBirth(a: Birth, b: Birth): boolean {
  return a.birthYear === b.birthYear && a.birthMonth === b.birthMonth;
}

/** Whole calendar months in local time; negative for a birth month still to come. */
export function monthsSince({ birthYear, birthMonth }: Birth, now: Date): number {
  return (now.getFullYear() - birthYear) * 12 + (now.getMonth() + 1 - birthMonth);
}

/** The age that toys go by: growing up, or a wrong clock, never empties the shelf. */
export function playAgeMonths(birth: Birth, now: Date): number {
  return Math.min(MAX_AGE_MONTHS, Math.max(0, monthsSince(birth, now)));
}

export function recommendedToys(birth: Birth, now: Date): ToyId[] {
  const age = playAgeMonths(birth, now);
  return CATALOGUE.filter((toy) => toy.minAgeMonths <= age && age <= toy.maxAgeMonths).map(
    (toy) => toy.id,
  );
}

/** Every year in which a new profile's child can have been born, newest first. */
export function birthYears(now: Date): number[] {
  const earliest = new Date(now.getFullYear(), now.getMonth() - MAX_AGE_MONTHS).getFullYear();
  return Array.from({ length: now.getFullYear() - earliest + 1 }, (_, i) => now.getFullYear() - i);
}
