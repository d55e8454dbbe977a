import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { matchLanguage, type Language } from '@/rules/language';

import { preferredLanguages } from './preferredLanguages';

function deviceLanguage(): Language {
  return matchLanguage(preferredLanguages());
}

// Android changes language without restarting the app, so it is read again on return.
function onReturn(reread: () => void): () => void {
  const subscription = AppState.addEventListener('change', reread);
  return () => subscription.remove();
}

/** The language of menus and toy names. It is English while a static page hydrates. */
export function useDeviceLanguage(): Language {
  return useSyncExternalStore(onReturn, deviceLanguage, () => 'en');
}
