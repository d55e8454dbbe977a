import { I18n } from 'i18n-js';

import { filled, textHook, type KeyOf, type Translate, type Translations } from './textHook';

export function adultTextHook<Strings extends object>(
  translations: Translations<Strings>,
): () => Translate<KeyOf<Strings>> {
  const i18n = new I18n({}, { defaultLocale: 'en', enableFallback: true });
  // The constructor would copy every string of every language.
  i18n.translations = translations;
  i18n.interpolate = (_, message, values) => filled(message, values);
  return textHook((locale, key, values) => i18n.t(key, { ...values, locale }));
}
