import { loadAsync } from 'expo-font';

import { fonts } from '@/assets/fonts';
import { loadVoices, type Voices } from '@/audio/voices';
import { loadPlayText, type PlayText } from '@/i18n/playWords';
import type { Language } from '@/rules/language';

export type Script = keyof typeof fonts;

/** Everything toys need to speak and write one language. */
export interface LanguagePack {
  text: PlayText;
  voices: Voices;
  script: Script;
}

const ready = new Map<Language, LanguagePack>();

export function fontFamilyOf(script: Script): string {
  return `schoolbook_${script}`;
}

export function loadedPack(language: Language): LanguagePack | undefined {
  return ready.get(language);
}

export async function loadPack(language: Language): Promise<LanguagePack> {
  const script = language === 'ja' || language === 'zh' || language === 'ko' ? language : 'latin';
  // Digits and pinyin are set in the Latin face.
  const faces = { [fontFamilyOf('latin')]: fonts.latin, [fontFamilyOf(script)]: fonts[script] };
  const [text, voices] = await Promise.all([
    loadPlayText(language),
    loadVoices(language),
    // The system font is better than no toy.
    loadAsync(faces).catch(() => undefined),
  ]);
  const pack: LanguagePack = { text, voices, script };
  ready.set(language, pack);
  return pack;
}
