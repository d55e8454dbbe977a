import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMenuText } from '@/i18n/menus/useMenuText';
import { GrownupsHold } from '@/screens/shelf/GrownupsHold';
import { Heading } from '@/screens/shelf/Heading';
import { inset } from '@/touch/geometry';
import { placedAt } from '@/touch/placement';
import { colours } from '@/ui/tokens';
import { useViewport } from '@/ui/useViewport';

import { FLOOR, NightScene } from './NightScene';

export function RestScreen(): ReactElement {
  const t = useMenuText();
  const { safe, height, unit } = useViewport();
  const floor = { ...safe, y: FLOOR * height, height: safe.y + safe.height - FLOOR * height };
  return (
    <View testID="screen-rest" role="main" style={StyleSheet.absoluteFill}>
      <StatusBar style="light" />
      <NightScene />
      <View style={placedAt(inset(floor, 18, 0))}>
        <Heading size={26 * unit} style={styles.title}>
          {t('rest.title')}
        </Heading>
      </View>
      <GrownupsHold errand="newSession" />
    </View>
  );
}

const styles = StyleSheet.create({ title: { color: colours.paper } });
