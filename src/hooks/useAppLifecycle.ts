import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useApp } from '@/store/store';

/** Reads storage while the router is still starting, behind the splash screen. */
export function startLoading(): void {
  // The static export runs this with no window.
  if (typeof window === 'undefined') return;
  void preventAutoHideAsync();
  void useApp.getState().start();
}

export function useAppLifecycle(): void {
  const loaded = useApp((state) => state.screen !== null);
  useEffect(() => {
    if (loaded) hide();
  }, [loaded]);

  useEffect(() => {
    const { enterBackground, returnToApp } = useApp.getState();
    // `inactive` is left alone: iOS reports it under its own purchase sheet.
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'background') enterBackground();
      if (state === 'active') returnToApp();
    });
    return () => listener.remove();
  }, []);
}
