import { I18n } from 'i18n-js';
import { useCallback } from 'react';

import { useDeviceLanguage } from '@/i18n/useDeviceLanguage';
import type { Language } from '@/rules/language';

/** Every dotted path to a string, such as `toys.farm`. */
export type KeyOf<Strings> = {
  [Name in keyof Strings & string]: Strings[Name] extends string
    ? Name
    : `${Name}.${KeyOf<Strings[Name]>}`;
}[keyof Strings & string];

export type Translate<Key> = (key: Key, values?: Record<string, string | number>) => string;

/** Makes a hook that looks strings up in the device's language. */
export function textHook<Strings extends object>(
  translations: { en: Strings } & Partial<Record<Language, Strings>>,
): () => Translate<KeyOf<Strings>> {
  const i18n = new I18n({}, { defaultLocale: 'en', enableFallback: true });
  // The constructor would copy every string of every language.
  i18n.translations = translations;
  // The library fills placeholders one after another, so a name holding `%{x}` would be filled too.
  i18n.interpolate = (_, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_match, name: string) => String(values[name]));

  return function useText() {
    const locale = useDeviceLanguage();
    return useCallback((key, values) => i18n.t(key, { ...values, locale }), [locale]);
  };
}
