import { useDeviceLanguage } from '@/i18n/useDeviceLanguage';
import type { Language } from '@/rules/language';
import { useApp } from '@/store/store';

/** The language that toys speak: the device's, until a grown-up picks one. */
export function usePlayLanguage(): Language {
  const deviceLanguage = useDeviceLanguage();
  return useApp((state) => state.settings.playLanguage) ?? deviceLanguage;
}
