import type { Language } from '../../src/rules/language';

export type FontName = 'latin' | 'ja' | 'zh' | 'ko';

export interface Face {
  /** The whole font, inside an npm package. */
  file: string;
  languages: readonly Language[];
  /** Kept whatever the words are. */
  staples: string;
}

const DIGITS = ' 0123456789';
const LATIN = "abcdefghijklmnopqrstuvwxyzáàâãäçéèêëíîïñóôõöœúùûü-'’?";
const PINYIN = 'āáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ';

export const FACES: Record<FontName, Face> = {
  latin: {
    file: '@expo-google-fonts/andika/Andika_700Bold.ttf',
    languages: ['en', 'pt', 'es', 'fr', 'de'],
    staples: `${DIGITS}${LATIN}${LATIN.toUpperCase()}ß${PINYIN}`,
  },
  ja: {
    file: '@expo-google-fonts/klee-one/600SemiBold/KleeOne_600SemiBold.ttf',
    languages: ['ja'],
    staples: DIGITS,
  },
  zh: {
    file: '@fontsource/lxgw-wenkai/files/lxgw-wenkai-latin-700-normal.woff',
    languages: ['zh'],
    staples: DIGITS,
  },
  ko: {
    file: '@expo-google-fonts/nanum-gothic/800ExtraBold/NanumGothic_800ExtraBold.ttf',
    languages: ['ko'],
    staples: DIGITS,
  },
};
