import { type Birth, isSameBirth, MAX_AGE_MONTHS, monthsSince } from './age';

export const MAX_PROFILES = 20;
export const MAX_NAME_LENGTH = 20;

export const AVATAR_IDS = [
  'avatar_0',
  'avatar_1',
  'avatar_2',
  'avatar_3',
  'avatar_4',
  'avatar_5',
  'avatar_6',
  'avatar_7',
  'avatar_8',
  'avatar_9',
  'avatar_10',
  'avatar_11',
] as const;

export type AvatarId = (typeof AVATAR_IDS)[number];

export interface ProfileDetails extends Birth {
  name: string;
  avatarId: AvatarId;
}

export interface Profile extends ProfileDetails {
  id: string;
  createdAt: string;
}

/** What the form holds, finished or not. */
export interface ProfileDraft {
  name: string;
  birthYear: number | null;
  birthMonth: number | null;
  avatarId: AvatarId;
}

export type NameProblem = 'nameEmpty' | 'nameTooLong';
export type BirthProblem = 'birthMissing' | 'birthInFuture' | 'tooOld';
export type ProfileProblem = NameProblem | BirthProblem | 'tooManyProfiles';

// Spaces, controls, format marks and lone accents, then the letters and symbols that draw nothing.
const INVISIBLE = /^[\p{Z}\p{Cc}\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]*$/u;

// Accents, skin tones, what a joiner ties on, and other format marks.
const ADDS_NO_WIDTH = /\u200D[\u2190-\u2BFF\u{1F000}-\u{1FAFF}]|[\p{M}\p{Cf}\u{1F3FB}-\u{1F3FF}]/gu;
const FLAG = /[\u{1F1E6}-\u{1F1FF}]{2}/gu;
/** No real name needs more code units for each character seen; a pile of accents does. */
const MOST_UNITS_EACH = 16;

function seenLength(name: string): number {
  return [...name.replace(ADDS_NO_WIDTH, '').replace(FLAG, '#')].length;
}

export function tidyName(typed: string): string {
  return typed
    .replace(/[\p{Cc}\u2028\u2029]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

export function nameProblem(typed: string): NameProblem | null {
  const name = tidyName(typed);
  if (INVISIBLE.test(name)) return 'nameEmpty';
  const length = Math.max(seenLength(name), name.length / MOST_UNITS_EACH);
  return length > MAX_NAME_LENGTH ? 'nameTooLong' : null;
}

function birthOf({ birthYear, birthMonth }: ProfileDraft): Birth | null {
  if (birthYear === null || birthMonth === null) return null;
  const whole = Number.isInteger(birthYear) && Number.isInteger(birthMonth);
  return whole && birthMonth >= 1 && birthMonth <= 12 ? { birthYear, birthMonth } : null;
}

function birthProblem(birth: Birth | null, now: Date, saved?: Birth): BirthProblem | null {
  if (!birth) return 'birthMissing';
  // A child who has grown past eight can still be renamed.
  if (saved && isSameBirth(saved, birth)) return null;
  const age = monthsSince(birth, now);
  if (age < 0) return 'birthInFuture';
  return age > MAX_AGE_MONTHS ? 'tooOld' : null;
}

export type DraftCheck = { details: ProfileDetails } | { problems: ProfileProblem[] };

/** `saved` is the profile being edited, if any. */
export function checkDraft(draft: ProfileDraft, now: Date, saved?: Birth): DraftCheck {
  const birth = birthOf(draft);
  const problems = [nameProblem(draft.name), birthProblem(birth, now, saved)].filter(
    (problem) => problem !== null,
  );
  if (!birth || problems.length > 0) return { problems };
  return { details: { name: tidyName(draft.name), ...birth, avatarId: draft.avatarId } };
}
