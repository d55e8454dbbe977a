import { useCallback } from 'react';

import { useDeviceLanguage } from '@/i18n/useDeviceLanguage';
import type { Language } from '@/rules/language';

/** Every dotted path to a string, such as `toys.farm`. */
export type KeyOf<Strings> = {
  [Name in keyof Strings & string]: Strings[Name] extends string
    ? Name
    : `${Name}.${KeyOf<Strings[Name]>}`;
}[keyof Strings & string];

type Values = Record<string, string | number>;
export type Translate<Key> = (key: Key, values?: Values) => string;
export type Translations<Strings> = { en: Strings } & Partial<Record<Language, Strings>>;

/** Fills every placeholder in one pass, so a name that holds `%{x}` stays as it was typed. */
export function filled(message: string, values: Values = {}): string {
  return message.replace(/%\{(\w+)\}/g, (_match, name: string) => String(values[name]));
}

/** Makes a hook that looks strings up in the device's language. */
export function textHook<Key>(
  lookUp: (language: Language, key: Key, values?: Values) => string,
): () => Translate<Key> {
  return function useText() {
    const language = useDeviceLanguage();
    return useCallback((key, values) => lookUp(language, key, values), [language]);
  };
}
