import type { Language } from '@/rules/language';

import { words as de } from './de';
import { words as en } from './en';
import { words as es } from './es';
import { words as fr } from './fr';
import { words as ja } from './ja';
import { words as ko } from './ko';
import { words as pt } from './pt';
import type { BuiltWord } from './spelling';
import { words as zh } from './zh';

/** Getters, so that only the language being played is ever parsed. */
export const spellings: Record<Language, readonly BuiltWord[]> = {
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
