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

export const alphabets: Record<Language, Alphabet> = { en, pt, es, fr, de, zh, ko, ja };
