import type { Language } from '@/rules/language';

import type { Clip } from './clip';

export type Voices = Record<string, Clip>;

const LOADERS: Record<Language, () => Promise<{ voices: Voices }>> = {
  en: () => import('@/assets/voices/en'),
  pt: () => import('@/assets/voices/pt'),
  es: () => import('@/assets/voices/es'),
  fr: () => import('@/assets/voices/fr'),
  de: () => import('@/assets/voices/de'),
  zh: () => import('@/assets/voices/zh'),
  ko: () => import('@/assets/voices/ko'),
  ja: () => import('@/assets/voices/ja'),
};

/** The list of one language's clips. No audio is loaded until a clip is warmed or played. */
export async function loadVoices(language: Language): Promise<Voices> {
  return (await LOADERS[language]()).voices;
}
