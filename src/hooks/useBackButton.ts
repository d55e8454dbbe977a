import { useEffect } from 'react';
import { BackHandler, type NativeEventSubscription } from 'react-native';

import { useApp } from '@/store/store';

/** Only a browser asks its first listener first. */
export function listenAheadOfRouter(): void {}

function goBack(): boolean {
  const { screen, back } = useApp.getState();
  back();
  // During setup the phone is in a grown-up's hands, and back may leave the app.
  return screen !== 'setup';
}

/** Android's back goes up a level for a grown-up, and does nothing for a child. */
export function useBackButton(): void {
  useEffect(() => {
    let listener: NativeEventSubscription | undefined;
    // The last listener added wins, so this one waits until the router has added its own.
    const timer = setTimeout(() => {
      listener = BackHandler.addEventListener('hardwareBackPress', goBack);
    });
    return () => {
      clearTimeout(timer);
      listener?.remove();
    };
  }, []);
}
