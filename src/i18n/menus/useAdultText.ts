import de from './adult/de.json';
import en from './adult/en.json';
import es from './adult/es.json';
import fr from './adult/fr.json';
import ja from './adult/ja.json';
import ko from './adult/ko.json';
import pt from './adult/pt.json';
import zh from './adult/zh.json';
import { adultTextHook } from './adultTextHook';
import deGuards from './guards/de.json';
import enGuards from './guards/en.json';
import esGuards from './guards/es.json';
import frGuards from './guards/fr.json';
import jaGuards from './guards/ja.json';
import koGuards from './guards/ko.json';
import ptGuards from './guards/pt.json';
import zhGuards from './guards/zh.json';
import type { KeyOf } from './textHook';

type AdultStrings = typeof en & typeof enGuards;

export type AdultKey = KeyOf<AdultStrings>;

/** The strings of setup, the gate and the grown-ups area. */
export const useAdultText = adultTextHook<AdultStrings>({
  de: { ...de, ...deGuards },
  en: { ...en, ...enGuards },
  es: { ...es, ...esGuards },
  fr: { ...fr, ...frGuards },
  ja: { ...ja, ...jaGuards },
  ko: { ...ko, ...koGuards },
  pt: { ...pt, ...ptGuards },
  zh: { ...zh, ...zhGuards },
});
