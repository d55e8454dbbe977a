import Constants from 'expo-constants';
import { useEffect } from 'react';

import { useDeviceLanguage } from '@/i18n/useDeviceLanguage';

/** The page's language picks a screen reader's voice and the shapes of Han characters. */
export function useDocumentLabels(): void {
  const language = useDeviceLanguage();
  useEffect(() => {
    document.title = Constants.expoConfig?.name ?? '';
    document.documentElement.lang = language;
  }, [language]);
}
