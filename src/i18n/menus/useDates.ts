import { useMemo } from 'react';

import { useDeviceLanguage } from '@/i18n/useDeviceLanguage';

type Format = (date: Date) => string;

/** Writes dates in the language of the menus. */
export function useDates(): Record<'month' | 'monthAndYear' | 'day', Format> {
  const language = useDeviceLanguage();
  return useMemo(() => {
    const format = (options: Intl.DateTimeFormatOptions): Format => {
      const formatter = new Intl.DateTimeFormat(language, options);
      return (date) => formatter.format(date);
    };
    return {
      month: format({ month: 'short' }),
      monthAndYear: format({ month: 'long', year: 'numeric' }),
      day: format({ day: 'numeric', month: 'long', year: 'numeric' }),
    };
  }, [language]);
}
