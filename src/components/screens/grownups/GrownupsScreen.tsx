import type { ReactElement } from 'react';

import { iconsArt } from '@/assets/art/icons';
import { Button, RoundButton } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { RowPanel } from '@/components/common/Panel';
import { Row } from '@/components/common/Row';
import { AdultPage } from '@/components/screens/shared/AdultPage';
import { usePlanStory } from '@/components/screens/shared/usePlanStory';
import { usePlayLanguage } from '@/hooks/usePlayLanguage';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { activeChild } from '@/store/appState';
import type { GrownupPage } from '@/store/screens';
import { useApp } from '@/store/store';

import { ShelfChanges } from './components/ShelfChanges';

export function GrownupsScreen(): ReactElement {
  const t = useAdultText();
  const playLanguage = usePlayLanguage();
  const plan = usePlanStory();
  const state = useApp();
  const { children, settings, playTime, openPage, setQuiet, showHoldTip } = state;

  const names = children.map(({ profile }) => profile.name);
  const shownNames =
    names.slice(0, 3).join(t('common.comma')) + (names.length > 3 ? ` +${names.length - 3}` : '');
  const child = activeChild(state);
  const toys = { name: child?.profile.name ?? '', chosen: child?.selection.toyIds.length ?? 0 };
  const quiet = !!settings.quiet;
  const volumes = { narration: settings.narrationVolume, effects: settings.effectsVolume };
  const minutes = t('common.minutes', { minutes: playTime.timeLimitMinutes });

  const actions = (
    <>
      <RoundButton
        testID="quiet"
        glyph={quiet ? 'quiet' : 'sound'}
        label={t('sound.quiet')}
        checked={quiet}
        onPress={() => setQuiet(!quiet)}
      />
      <RoundButton testID="help" glyph="help" label={t('menu.help')} onPress={showHoldTip} />
    </>
  );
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
    <AdultPage testID="screen-grownups" title={t('menu.title')} actions={actions}>
      {plan.advice && (
        <Notice testID="plan-advice" text={plan.advice}>
          <Button testID="to-plans" label={t('menu.seePlans')} onPress={() => openPage('plans')} />
        </Notice>
      )}
      {children.map((each) => (
        <ShelfChanges key={each.profile.id} child={each} />
      ))}
      <RowPanel title={t('menu.children')}>
        {row('profiles', t('profiles.title'), shownNames)}
        {row('toys', t('selection.title'), t('menu.toys', toys))}
      </RowPanel>
      <RowPanel title={t('menu.play')}>
        {row('language', t('language.title'), t(`language.${playLanguage}`))}
        {row('sound', t('sound.title'), quiet ? t('menu.quiet') : t('menu.volumes', volumes))}
        {row(
          'playtime',
          t('playtime.title'),
          playTime.timeLimitOn ? minutes : t('playtime.unlimited'),
        )}
      </RowPanel>
      <RowPanel>
        {row('plans', t('plans.title'), plan.summary)}
        {row('about', t('about.title'), t('menu.aboutDetail'))}
      </RowPanel>
    </AdultPage>
  );
}
