import type { Language } from '../../src/rules/language';

import type { LineBox } from './lineBox';

export interface Face {
  /** The whole font, inside an npm package. */
  file: string;
  /** The play languages whose words it must hold. */
  languages: readonly Language[];
  /** Kept whatever the words are. */
  staples: string;
  lineBox?: LineBox;
}

const DIGITS = ' 0123456789…';
const LATIN = "abcdefghijklmnopqrstuvwxyzáàâãäçéèêëíîïñóôõöœúùûü-'’?";
const PINYIN = 'āáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ';

const between = (first: number, last: number): string =>
  String.fromCharCode(...Array.from({ length: last - first + 1 }, (_, step) => first + step));
const WESTERN = `${between(0x20, 0x7e)}${between(0xa0, 0xac)}${between(0xae, 0xff)}ŒœŸ‘’“”„–—…‹›€\u202f`;
/** For names such as Łucja and Çağla. Lilita One has few of these. */
const CENTRAL_EUROPEAN = between(0x100, 0x17f);

const menuFace = (file: string, staples: string): Face => ({
  file: `@expo-google-fonts/${file}`,
  languages: [],
  staples,
});

export const FACES: Record<string, Face> = {
  title: menuFace('lilita-one/400Regular/LilitaOne_400Regular.ttf', WESTERN),
  button: menuFace('fredoka/600SemiBold/Fredoka_600SemiBold.ttf', WESTERN),
  text: menuFace('nunito/500Medium/Nunito_500Medium.ttf', WESTERN + CENTRAL_EUROPEAN),
  strong: menuFace('nunito/800ExtraBold/Nunito_800ExtraBold.ttf', WESTERN + CENTRAL_EUROPEAN),
  latin: {
    file: '@expo-google-fonts/andika/Andika_700Bold.ttf',
    languages: ['en', 'pt', 'es', 'fr', 'de'],
    staples: `${DIGITS}${LATIN}${LATIN.toUpperCase()}ß${PINYIN}`,
    // iOS takes what a line lacks from above the letters. Andika's own box would cost Ä its dots.
    lineBox: { ascent: 1.09, descent: -0.26 },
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
