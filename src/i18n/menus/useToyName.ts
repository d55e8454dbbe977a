import { useDeviceLanguage } from '@/i18n/useDeviceLanguage';
import type { ToyDefinition, ToyId } from '@/rules/catalogue';
import type { Language } from '@/rules/language';

import names from './toys/names.json';

const NAMES: Record<ToyDefinition['nameKey'], Record<Language, string>> = names;

/** Toy names in the device's language. Their guides lie beside them, and load with the adult screens. */
export function useToyName(): (id: ToyId) => string {
  const language = useDeviceLanguage();
  return (id) => NAMES[`toys.${id}`][language];
}
