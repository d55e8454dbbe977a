import { useDeviceLanguage } from '@/i18n/useDeviceLanguage';
import type { ToyId } from '@/rules/catalogue';
import type { Language } from '@/rules/language';

import guides from './toys/guides.json';

interface ToyGuide {
  /** What the toy is. */
  line: string;
  /** A way for a grown-up to join in. */
  idea: string;
}

const GUIDES: Record<ToyId, Record<Language, ToyGuide>> = guides;

export function useToyGuide(): (id: ToyId) => ToyGuide {
  const language = useDeviceLanguage();
  return (id) => GUIDES[id][language];
}
