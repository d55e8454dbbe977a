import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useApp } from '@/store/store';

export function useAppLifecycle(): void {
  useEffect(() => {
    const { start, enterBackground, returnToApp } = useApp.getState();
    void start();
    // `inactive` is left alone: iOS reports it under its own purchase sheet.
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'background') enterBackground();
      if (state === 'active') returnToApp();
    });
    return () => listener.remove();
  }, []);
}
