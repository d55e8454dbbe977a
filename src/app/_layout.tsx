import { Slot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useAppLifecycle } from '@/screens/useAppLifecycle';
import { listenAheadOfRouter, useBackButton } from '@/screens/useBackButton';
import { useDocumentLabels } from '@/screens/useDocumentLabels';
import { useSoundLevels } from '@/screens/useSoundLevels';
import { colours } from '@/ui/tokens';

listenAheadOfRouter();

export default function RootLayout(): ReactElement {
  useAppLifecycle();
  useBackButton();
  useDocumentLabels();
  useSoundLevels();
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <View style={styles.paper}>
        <Slot />
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ paper: { flex: 1, backgroundColor: colours.paper } });
