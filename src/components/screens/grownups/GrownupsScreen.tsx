import type { ReactElement } from 'react';

import { iconsArt } from '@/assets/art/icons';
import { Notice } from '@/components/common/Notice';
import { RowPanel } from '@/components/common/Panel';
import { Row } from '@/components/common/Row';
import { AdultPage } from '@/components/screens/shared/AdultPage';
import { usePlayLanguage } from '@/hooks/usePlayLanguage';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { activeChild } from '@/store/appState';
import type { GrownupPage } from '@/store/screens';
import { useApp } from '@/store/store';

export function GrownupsScreen(): ReactElement {
  const t = useAdultText();
  const playLanguage = usePlayLanguage();
  const state = useApp();
  const { children, settings, playTime, entitlement, unlocked, openPage } = state;

  const names = children.map(({ profile }) => profile.name);
  const shownNames =
    names.slice(0, 3).join(' · ') + (names.length > 3 ? ` +${names.length - 3}` : '');
  const chosen = activeChild(state)?.selection.toyIds.length ?? 0;
  const volumes = { narration: settings.narrationVolume, effects: settings.effectsVolume };
  const minutes = t('common.minutes', { minutes: playTime.timeLimitMinutes });
  const plan = unlocked && entitlement ? entitlement.kind : 'none';

  const row = (page: GrownupPage, title: string, detail: string): ReactElement => (
    <Row
      testID={`open-${page}`}
      art={iconsArt[page]}
      title={title}
      detail={detail}
      onPress={() => openPage(page)}
    />
  );

  return (
    <AdultPage testID="screen-grownups" title={t('menu.title')}>
      {!unlocked && <Notice text={t('menu.noPlan')} />}
      <RowPanel>
        {row('profiles', t('profiles.title'), shownNames)}
        {row('toys', t('selection.title'), t('selection.count', { chosen }))}
      </RowPanel>
      <RowPanel>
        {row('language', t('language.title'), t(`language.${playLanguage}`))}
        {row('sound', t('sound.title'), t('menu.volumes', volumes))}
        {row(
          'playtime',
          t('playtime.title'),
          playTime.timeLimitOn ? minutes : t('playtime.unlimited'),
        )}
      </RowPanel>
      <RowPanel>
        {row('plans', t('plans.title'), t(`plans.${plan}`))}
        {row('about', t('about.title'), t('menu.aboutDetail'))}
      </RowPanel>
    </AdultPage>
  );
}
