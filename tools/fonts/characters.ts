import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Face } from './faces';

const I18N = path.resolve(__dirname, '../../src/i18n');
const TOY_TEXT = /^(play|phonics|alphabets|spellings)[\\/](?:.*[\\/])?([a-z]{2})\.(?:json|ts)$/;
// Phonetic symbols and the punctuation of source code are in these files but never on screen.
const SHOWN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}ー、。！？]/gu;
const SHOWN_IN_LATIN = /[a-zA-Z\u00a1\u00bf-\u00ff\u0152\u0153’!?,.]/g;

/** Every character that a toy can show in this face. */
export function charactersFor(face: Face): string[] {
  const text = readdirSync(I18N, { recursive: true, encoding: 'utf8' })
    .filter((file) => face.languages.some((language) => language === TOY_TEXT.exec(file)?.[2]))
    .map((file) => readFileSync(path.join(I18N, file), 'utf8'))
    .join('');
  const used = text.match(face.languages.includes('en') ? SHOWN_IN_LATIN : SHOWN) ?? [];
  const capitals = used.join('').toUpperCase();
  return [...new Set([...face.staples, ...used, ...capitals])].sort();
}
