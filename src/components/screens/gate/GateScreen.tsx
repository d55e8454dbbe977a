import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { iconsArt } from '@/assets/art/icons';
import { Button } from '@/components/common/Button';
import { Copy } from '@/components/common/Copy';
import { Grain } from '@/components/common/Grain';
import { Picture } from '@/components/common/Picture';
import { colours, space, tints } from '@/constants/theme';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { useDeviceLanguage } from '@/i18n/useDeviceLanguage';
import { lockSecondsLeft } from '@/rules/gate';
import { useApp } from '@/store/store';
import { TouchSurface, useTarget } from '@/touch/TouchSurface';

import { TimesQuestion } from './components/TimesQuestion';
import { useLoneFinger } from './useLoneFinger';

function Backdrop({ onTouch }: { onTouch: () => void }): null {
  const { width, height } = useWindowDimensions();
  useTarget({ box: () => ({ x: 0, y: 0, width, height }), press: () => void onTouch() });
  return null;
}

/** The card is kept small: a child's stray touch most often lands outside it, which closes it. */
export function GateScreen(): ReactElement {
  const t = useAdultText();
  const question = useApp((state) => state.gateQuestion);
  const seconds = useApp((state) => lockSecondsLeft(state.gateLock));
  const missed = useApp((state) => state.gateLock.failedCount > 0);
  const { answerGate, closeGate } = useApp.getState();
  const card = useRef<View>(null);
  const finger = useLoneFinger(card, closeGate);
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View
      testID="screen-gate"
      role="main"
      style={[styles.screen, { paddingVertical: Math.max(top, bottom) + space.gutter }]}
      {...{ lang: useDeviceLanguage() }}
      {...finger.watch}
    >
      <TouchSurface style={StyleSheet.absoluteFill}>
        <Backdrop onTouch={closeGate} />
        <Grain />
      </TouchSurface>
      <View style={styles.picture}>
        <Picture art={iconsArt.welcome} width={170} />
      </View>
      <View ref={card} testID="gate-card" style={styles.card}>
        <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
          <Copy kind="title" centred>
            {t('gate.title')}
          </Copy>
          {seconds > 0 || !question ? (
            <View testID="gate-locked" style={styles.locked}>
              <Picture art={iconsArt.playtime} width={72} />
              <Copy centred>{t('gate.locked', { seconds })}</Copy>
            </View>
          ) : (
            <TimesQuestion
              question={question}
              missed={missed}
              onAnswer={(answer) => finger.isAlone() && answerGate(answer)}
            />
          )}
          <Button look="quiet" label={t('common.cancel')} onPress={closeGate} testID="gate-close" />
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    backgroundColor: colours.sand,
  },
  picture: { pointerEvents: 'none', marginBottom: -10 },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 330,
    borderRadius: 25,
    borderWidth: 1,
    borderColor: tints.line,
    backgroundColor: colours.card,
  },
  content: { gap: space.small, padding: space.gutter, paddingTop: 22, paddingBottom: space.small },
  locked: { alignItems: 'center', gap: space.medium, paddingVertical: space.medium },
});
