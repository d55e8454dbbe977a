import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Copy } from '@/components/common/Copy';
import { GrownupsHold } from '@/components/screens/shared/GrownupsHold';
import { Heading, LARGEST_TEXT } from '@/components/screens/shared/Heading';
import { colours } from '@/constants/theme';
import { useViewport } from '@/hooks/useViewport';
import { useMenuText } from '@/i18n/menus/useMenuText';
import { useApp } from '@/store/store';
import { inset } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

import { FLOOR, NightScene } from './components/NightScene';

export function RestScreen(): ReactElement {
  const t = useMenuText();
  const { safe, height, unit } = useViewport();
  const guessed = useApp((state) => state.playTime.guessed);
  const floor = { ...safe, y: FLOOR * height, height: safe.y + safe.height - FLOOR * height };
  return (
    <View testID="screen-rest" role="main" style={StyleSheet.absoluteFill}>
      <StatusBar style="light" />
      <NightScene />
      <View style={placedAt(inset(floor, 18, 0))}>
        <Heading size={26 * unit} style={styles.title}>
          {t('rest.title')}
        </Heading>
        {guessed && (
          <Copy
            testID="rest-notice"
            kind="note"
            centred
            colour={colours.paper}
            maxFontSizeMultiplier={LARGEST_TEXT}
          >
            {t('rest.unreadable')}
          </Copy>
        )}
      </View>
      <GrownupsHold errand="newSession" />
    </View>
  );
}

const styles = StyleSheet.create({ title: { color: colours.paper } });
