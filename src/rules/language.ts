export const LANGUAGES = ['en', 'pt', 'es', 'fr', 'de', 'zh', 'ko', 'ja'] as const;

export type Language = (typeof LANGUAGES)[number];

export function isLanguage(code: unknown): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** The first language in the device's list that the app speaks, or English. */
export function matchLanguage(deviceCodes: readonly (string | null)[]): Language {
  return deviceCodes.find(isLanguage) ?? 'en';
}
