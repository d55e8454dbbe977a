import type { ReactElement } from 'react';

import { Copy } from '@/components/common/Copy';
import { RowPanel } from '@/components/common/Panel';
import { Row } from '@/components/common/Row';
import { AdultPage } from '@/components/screens/shared/AdultPage';
import { usePlayLanguage } from '@/hooks/usePlayLanguage';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { LANGUAGES, type Language } from '@/rules/language';
import { useApp } from '@/store/store';

const OWN_NAMES: Record<Language, string> = {
  en: 'English',
  pt: 'Português',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  zh: '中文',
  ko: '한국어',
  ja: '日本語',
};

/** No native voice could be had for these, so one of another language speaks them. */
const ACCENTED: readonly Language[] = ['de', 'ko'];

export function LanguageScreen(): ReactElement {
  const t = useAdultText();
  const playLanguage = usePlayLanguage();
  const followsDevice = useApp((state) => state.settings.playLanguage === null);
  const { setPlayLanguage } = useApp.getState();

  return (
    <AdultPage testID="screen-language" title={t('language.title')}>
      <Copy kind="note">{t('language.intro')}</Copy>
      <RowPanel accessibilityRole="radiogroup" aria-label={t('language.title')}>
        {LANGUAGES.map((language) => {
          const name = t(`language.${language}`);
          const notes = [
            name !== OWN_NAMES[language] && name,
            ACCENTED.includes(language) && t('language.accent'),
          ];
          return (
            <Row
              key={language}
              testID={`language-${language}`}
              role="radio"
              title={OWN_NAMES[language]}
              detail={notes.filter(Boolean).join('\n')}
              checked={language === playLanguage}
              onPress={() => setPlayLanguage(language)}
            />
          );
        })}
      </RowPanel>
      <RowPanel>
        <Row
          testID="follow-device"
          role="switch"
          title={t('language.device')}
          checked={followsDevice}
          onPress={() => setPlayLanguage(followsDevice ? playLanguage : null)}
        />
      </RowPanel>
    </AdultPage>
  );
}
