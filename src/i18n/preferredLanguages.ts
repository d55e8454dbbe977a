import { getLocales } from 'expo-localization';

export function preferredLanguages(): (string | null)[] {
  return getLocales().map((locale) => locale.languageCode);
}
