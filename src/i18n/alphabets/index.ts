import type { Language } from '@/rules/language';

import type { Alphabet } from './alphabet';
import { alphabet as de } from './de';
import { alphabet as en } from './en';
import { alphabet as es } from './es';
import { alphabet as fr } from './fr';
import { alphabet as ja } from './ja';
import { alphabet as ko } from './ko';
import { alphabet as pt } from './pt';
import { alphabet as zh } from './zh';

/** Getters, so that only the language being played is ever parsed. */
export const alphabets: Record<Language, Alphabet> = {
  get en() {
    return en;
  },
  get pt() {
    return pt;
  },
  get es() {
    return es;
  },
  get fr() {
    return fr;
  },
  get de() {
    return de;
  },
  get zh() {
    return zh;
  },
  get ko() {
    return ko;
  },
  get ja() {
    return ja;
  },
};
