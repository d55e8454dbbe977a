import { defaultPlayTime, withLimitMinutes, withLimitOn } from '@/rules/playTime';
import { DEFAULT_SETTINGS, type Settings, toVolume } from '@/rules/settings';

import type { AppStore, SettingsSlice } from './appState';

export function settingsSlice({ getState: get, setState: set }: AppStore): SettingsSlice {
  function change(changes: Partial<Settings>): void {
    set({ settings: { ...get().settings, ...changes } });
  }

  return {
    settings: DEFAULT_SETTINGS,
    playTime: defaultPlayTime(new Date()),
    setPlayLanguage: (playLanguage) => change({ playLanguage }),
    setNarrationVolume: (volume) => change({ narrationVolume: toVolume(volume) }),
    setEffectsVolume: (volume) => change({ effectsVolume: toVolume(volume) }),
    setMusicOn: (musicOn) => change({ musicOn }),
    setQuiet: (quiet) => change({ quiet }),
    showHoldTip() {
      change({ holdTipDue: true });
      get().goHome();
    },
    dismissHoldTip() {
      if (get().settings.holdTipDue) change({ holdTipDue: false });
    },
    setTimeLimitOn: (on) => set({ playTime: withLimitOn(get().playTime, on, new Date()) }),
    setTimeLimitMinutes: (minutes) => set({ playTime: withLimitMinutes(get().playTime, minutes) }),
  };
}
