import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import { useApp } from '@/state/store';

/** Android's back goes up a level for a grown-up, and does nothing for a child. */
export function useBackButton(): void {
  const started = useApp((state) => state.screen !== null);

  // The last listener added wins, so this one waits until the router has added its own.
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      const { screen, back } = useApp.getState();
      back();
      return screen !== 'setup';
    });
    return () => listener.remove();
  }, [started]);
}
