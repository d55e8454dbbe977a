import type { Language } from '@/rules/language';

import { filled, textHook, type KeyOf, type Translate } from './textHook';

type Groups = Record<string, Record<string, string>>;

/** Every language has each of a child's few strings, so the shelf starts without i18n-js. */
export function childTextHook<Strings extends Groups>(
  translations: Record<Language, Strings>,
): () => Translate<KeyOf<Strings>> {
  return textHook((language, key, values) => {
    const [group = '', name = ''] = key.split('.');
    return filled(translations[language][group]?.[name] ?? key, values);
  });
}
