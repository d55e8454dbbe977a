import { Slot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { colours } from '@/constants/theme';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { listenAheadOfRouter, useBackButton } from '@/hooks/useBackButton';
import { useDocumentLabels } from '@/hooks/useDocumentLabels';
import { useSoundLevels } from '@/hooks/useSoundLevels';
import { isForAdults } from '@/store/screens';
import { useApp } from '@/store/store';
import { TouchSurface } from '@/touch/TouchSurface';

listenAheadOfRouter();

export default function RootLayout(): ReactElement {
  useAppLifecycle();
  useBackButton();
  useDocumentLabels();
  useSoundLevels();
  const forAdults = useApp((state) => isForAdults(state.screen));
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      {/* One surface outlives a child's screens: on Android a resting palm keeps sending every
          other finger to the view that it first touched. */}
      <TouchSurface idle={forAdults} style={styles.paper}>
        <Slot />
      </TouchSurface>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1, overflow: 'hidden', backgroundColor: colours.paper },
});
