import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GuardedWindow } from '@/components/screens/shared/GuardedWindow';
import { colours } from '@/constants/theme';
import { startLoading, useAppLifecycle } from '@/hooks/useAppLifecycle';
import { listenAheadOfRouter, useBackButton } from '@/hooks/useBackButton';
import { useDocumentLabels } from '@/hooks/useDocumentLabels';
import { useSoundLevels } from '@/hooks/useSoundLevels';
import { Screens } from '@/navigation/Screens';
import { isForAdults } from '@/store/screens';
import { useApp } from '@/store/store';
import { TouchSurface } from '@/touch/TouchSurface';

listenAheadOfRouter();
startLoading();

export default function ToyRoomWindow(): ReactElement | null {
  const screen = useApp((state) => state.screen);
  useAppLifecycle();
  useBackButton();
  useDocumentLabels();
  useSoundLevels();
  if (!screen) return null;
  // One surface outlives a child's screens: on Android a resting palm keeps sending every other
  // finger to the view that it first touched.
  return (
    <GuardedWindow>
      <TouchSurface idle={isForAdults(screen)} style={styles.paper}>
        <StatusBar style="dark" />
        <Screens inFront={screen} />
      </TouchSurface>
    </GuardedWindow>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1, overflow: 'hidden', backgroundColor: colours.paper },
});
