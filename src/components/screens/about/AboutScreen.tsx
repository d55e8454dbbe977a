import Constants from 'expo-constants';
import { useRef, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View, type ScrollView } from 'react-native';

import { iconsArt } from '@/assets/art/icons';
import fontCredits from '@/assets/fonts/credits.json';
import strokeCredits from '@/assets/strokes/credits.json';
import voiceCredits from '@/assets/voices/credits.json';
import { Copy } from '@/components/common/Copy';
import { Panel } from '@/components/common/Panel';
import { Picture } from '@/components/common/Picture';
import { AdultPage } from '@/components/screens/shared/AdultPage';
import { LinkFailure, OutsideLinks } from '@/components/screens/shared/OutsideLinks';
import { useAdultText } from '@/i18n/menus/useAdultText';

// Pictures, sounds and music are the app's own, so only these have anyone to thank.
const CREDITS = new Set(
  [...voiceCredits, ...fontCredits, ...strokeCredits].map(
    ({ source, licence }) => `${source}. ${licence.replace(/ \(\S+\.txt\)/, '')}`,
  ),
);

export function AboutScreen(): ReactElement {
  const t = useAdultText();
  const scroll = useRef<ScrollView>(null);
  const showPrivacy = (): void => {
    scroll.current?.scrollTo({ y: 0 });
    AccessibilityInfo.announceForAccessibility(
      `${t('about.privacyDevice')} ${t('about.privacyStore')}`,
    );
  };
  return (
    <AdultPage testID="screen-about" title={t('about.title')} scrollRef={scroll}>
      <LinkFailure />
      <Panel testID="privacy-policy" title={t('about.privacy')}>
        <Copy>{t('about.privacyDevice')}</Copy>
        <Copy>{t('about.privacyStore')}</Copy>
      </Panel>
      <Panel title={t('about.stay')}>
        <Copy>{t('about.stayIntro')}</Copy>
        <Copy kind="strong">{t('about.guided')}</Copy>
        <Copy>{t('about.guidedSteps')}</Copy>
        <Copy kind="strong">{t('about.pinning')}</Copy>
        <Copy>{t('about.pinningSteps')}</Copy>
      </Panel>
      <OutsideLinks onPrivacy={showPrivacy} />
      <Panel title={t('about.credits')}>
        <Copy>{t('about.machineMade')}</Copy>
        {[...CREDITS].map((credit) => (
          <Copy key={credit} kind="note" {...{ lang: 'en' }}>
            {credit}
          </Copy>
        ))}
      </Panel>
      <View style={styles.app}>
        <Picture art={iconsArt.welcome} width={150} />
        <Copy kind="strong">{Constants.expoConfig?.name}</Copy>
        <Copy testID="version" kind="note">
          {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
        </Copy>
      </View>
    </AdultPage>
  );
}

const styles = StyleSheet.create({ app: { alignItems: 'center' } });
