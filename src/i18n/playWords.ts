import type { Language } from '@/rules/language';

const LOADERS = {
  en: () => import('./play/en.json'),
  pt: () => import('./play/pt.json'),
  es: () => import('./play/es.json'),
  fr: () => import('./play/fr.json'),
  de: () => import('./play/de.json'),
  zh: () => import('./play/zh.json'),
  ko: () => import('./play/ko.json'),
  ja: () => import('./play/ja.json'),
} satisfies Record<Language, unknown>;

/** A word that all eight languages have, so using one that a language lacks fails to compile. */
export type ToyWord = keyof Awaited<ReturnType<(typeof LOADERS)[Language]>>['default'];

/** A word as it is written. Empty for a clip that has no caption, such as a letter sound. */
export type PlayText = (word: string) => string;

export async function loadPlayText(language: Language): Promise<PlayText> {
  const words: Record<string, string> = (await LOADERS[language]()).default;
  return (word) => words[word] ?? '';
}
