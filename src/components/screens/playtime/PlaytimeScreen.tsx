import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconsArt } from '@/assets/art/icons';
import { RoundButton } from '@/components/common/Button';
import { Copy } from '@/components/common/Copy';
import { Panel, RowPanel } from '@/components/common/Panel';
import { Points } from '@/components/common/Points';
import { Row } from '@/components/common/Row';
import { AdultPage } from '@/components/screens/shared/AdultPage';
import { colours, space, tints } from '@/constants/theme';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { LIMIT_MINUTES, playSecondsLeft } from '@/rules/playTime';
import { useApp } from '@/store/store';

export function PlaytimeScreen(): ReactElement {
  const t = useAdultText();
  const playTime = useApp((state) => state.playTime);
  const { setTimeLimitOn, setTimeLimitMinutes } = useApp.getState();
  const { timeLimitOn, timeLimitMinutes: minutes } = playTime;

  return (
    <AdultPage testID="screen-playtime" title={t('playtime.title')}>
      <RowPanel>
        <Row
          testID="limit-switch"
          role="switch"
          art={iconsArt.playtime}
          title={t('playtime.limit')}
          checked={timeLimitOn}
          onPress={() => setTimeLimitOn(!timeLimitOn)}
        />
        <View style={styles.length}>
          <Copy kind="label" centred>
            {t('playtime.length')}
          </Copy>
          <View style={styles.stepper}>
            <RoundButton
              testID="limit-less"
              glyph="minus"
              label={t('playtime.less')}
              disabled={minutes <= LIMIT_MINUTES.min}
              onPress={() => setTimeLimitMinutes(minutes - LIMIT_MINUTES.step)}
            />
            <Copy
              testID="limit-minutes"
              kind="figure"
              centred
              aria-live="polite"
              colour={timeLimitOn ? colours.pine : tints.detail}
              style={styles.minutes}
            >
              {t('common.minutes', { minutes })}
            </Copy>
            <RoundButton
              testID="limit-more"
              glyph="plus"
              label={t('playtime.more')}
              disabled={minutes >= LIMIT_MINUTES.max}
              onPress={() => setTimeLimitMinutes(minutes + LIMIT_MINUTES.step)}
            />
          </View>
          <Copy kind="note" centred>
            {timeLimitOn
              ? t('playtime.left', { minutes: Math.ceil(playSecondsLeft(playTime) / 60) })
              : t('playtime.off')}
          </Copy>
        </View>
      </RowPanel>
      <Panel title={t('playtime.how')}>
        <Points
          points={[
            t('playtime.shared'),
            t('playtime.counts'),
            t('playtime.fades'),
            t('playtime.rests'),
          ]}
        />
      </Panel>
    </AdultPage>
  );
}

const styles = StyleSheet.create({
  length: { padding: space.large, gap: space.small },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
  },
  minutes: { flexShrink: 1, minWidth: 110 },
});
