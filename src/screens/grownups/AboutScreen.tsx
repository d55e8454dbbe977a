import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconsArt } from '@/assets/art/icons';
import fontCredits from '@/assets/fonts/credits.json';
import strokeCredits from '@/assets/strokes/credits.json';
import voiceCredits from '@/assets/voices/credits.json';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { Card, Section } from '@/ui/Card';
import { Copy } from '@/ui/Copy';
import { Picture } from '@/ui/Picture';

import { AdultPage } from './AdultPage';
import { LinkFailure, OutsideLinks } from './OutsideLinks';

// Pictures, sounds and music are the app's own, so only these have anyone to thank.
const CREDITS = new Set(
  [...voiceCredits, ...fontCredits, ...strokeCredits].map(
    ({ source, licence }) => `${source}. ${licence.replace(/ \(\S+\.txt\)/, '')}`,
  ),
);

export function AboutScreen(): ReactElement {
  const t = useAdultText();
  return (
    <AdultPage testID="screen-about" title={t('about.title')}>
      <LinkFailure />
      <View style={styles.app}>
        <Picture art={iconsArt.welcome} width={150} />
        <Copy kind="strong">{Constants.expoConfig?.name}</Copy>
        <Copy testID="version" kind="note">
          {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
        </Copy>
      </View>
      <Section title={t('about.privacy')}>
        <Card>
          <Copy>{t('about.privacyDevice')}</Copy>
          <Copy>{t('about.privacyStore')}</Copy>
        </Card>
        <OutsideLinks />
      </Section>
      <Section title={t('about.stay')} hint={t('about.stayIntro')}>
        <Card>
          <Copy kind="strong">{t('about.guided')}</Copy>
          <Copy>{t('about.guidedSteps')}</Copy>
        </Card>
        <Card>
          <Copy kind="strong">{t('about.pinning')}</Copy>
          <Copy>{t('about.pinningSteps')}</Copy>
        </Card>
      </Section>
      <Section title={t('about.credits')}>
        <Card>
          <Copy>{t('about.machineMade')}</Copy>
          {[...CREDITS].map((credit) => (
            <Copy key={credit} kind="note" {...{ lang: 'en' }}>
              {credit}
            </Copy>
          ))}
        </Card>
      </Section>
    </AdultPage>
  );
}

const styles = StyleSheet.create({ app: { alignItems: 'center' } });
