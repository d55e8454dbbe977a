import { StatusBar } from 'expo-status-bar';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { iconsArt } from '@/assets/art/icons';
import { Button } from '@/components/common/Button';
import { Copy } from '@/components/common/Copy';
import { Grain } from '@/components/common/Grain';
import { Panel } from '@/components/common/Panel';
import { Picture } from '@/components/common/Picture';
import { useWindowTouches } from '@/components/screens/shared/GuardedWindow';
import { StorageNotice } from '@/components/screens/shared/StorageNotice';
import { space, tints } from '@/constants/theme';
import { useViewport } from '@/hooks/useViewport';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { useDeviceLanguage } from '@/i18n/useDeviceLanguage';
import { lockSecondsLeft } from '@/rules/gate';
import { isResting } from '@/rules/playTime';
import { useApp } from '@/store/store';
import { useShieldOnRemoval } from '@/touch/doubleTap';
import { TouchSurface, useTarget } from '@/touch/TouchSurface';
import { gapTo } from '@/utils/geometry';

import { TimesQuestion } from './components/TimesQuestion';

/** In a lower window the picture would push the answers out of sight. */
const ROOM_FOR_PICTURE = 540;

function Backdrop({ onTouch }: { onTouch: () => void }): null {
  const { width, height } = useViewport();
  const tapped = useShieldOnRemoval();
  useTarget({
    box: () => ({ x: 0, y: 0, width, height }),
    press(point) {
      tapped(point);
      onTouch();
      return undefined;
    },
  });
  return null;
}

/** The card is kept small: a child's stray touch most often lands outside it, which closes it. */
export function GateScreen(): ReactElement {
  const t = useAdultText();
  const question = useApp((state) => state.gateQuestion);
  const seconds = useApp((state) => lockSecondsLeft(state.gateLock));
  const restsByGuess = useApp(({ playTime }) => playTime.guessed && isResting(playTime));
  const { touchGate, closeGate } = useApp.getState();
  const card = useRef<View>(null);
  const { top, bottom } = useSafeAreaInsets();
  const { safe } = useViewport();

  useWindowTouches(({ touches, changedTouches }) => {
    touchGate(touches.length);
    if (touches.length === 1) return;
    // Android sends later fingers to the first one's view, so the backdrop never sees them.
    const points = Array.from(changedTouches, (at) => ({ x: at.pageX, y: at.pageY }));
    card.current?.measure((_x, _y, width, height, x, y) => {
      if (points.some((point) => gapTo({ x, y, width, height }, point) > 0)) closeGate();
    });
  });

  return (
    <View
      testID="screen-gate"
      role="main"
      style={[styles.screen, { paddingVertical: Math.max(top, bottom) + space.small }]}
      {...{ lang: useDeviceLanguage() }}
    >
      <StatusBar style="dark" />
      <TouchSurface style={StyleSheet.absoluteFill}>
        <Backdrop onTouch={closeGate} />
        <Grain />
      </TouchSurface>
      {safe.height >= ROOM_FOR_PICTURE && !restsByGuess && (
        <View style={styles.picture}>
          <Picture art={iconsArt.welcome} width={170} />
        </View>
      )}
      <View ref={card} testID="gate-card" collapsable={false} style={styles.card}>
        <Panel title={t('gate.title')} frameStyle={styles.frame} style={styles.inside}>
          <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
            {seconds > 0 || !question ? (
              <View testID="gate-locked" style={styles.locked}>
                <Picture art={iconsArt.playtime} width={72} />
                <Copy role="heading" aria-level={1} centred>
                  {t('gate.locked', { seconds })}
                </Copy>
              </View>
            ) : (
              <TimesQuestion question={question} />
            )}
            {restsByGuess && <StorageNotice />}
            <Button
              look="quiet"
              label={t('common.cancel')}
              onPress={closeGate}
              testID="gate-close"
            />
          </ScrollView>
        </Panel>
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
    backgroundColor: tints.page,
  },
  picture: { pointerEvents: 'none', marginBottom: -10 },
  card: { flexShrink: 1, width: '100%', maxWidth: 330 },
  frame: { flexShrink: 1 },
  inside: { padding: 0 },
  content: { gap: space.small, padding: 14, paddingBottom: 4 },
  locked: { alignItems: 'center', gap: space.medium, paddingVertical: space.medium },
});
