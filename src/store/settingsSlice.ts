import type { Language } from '@/rules/language';
import { defaultPlayTime, type PlayTime, withLimitMinutes, withLimitOn } from '@/rules/playTime';
import { DEFAULT_SETTINGS, type Settings, toVolume } from '@/rules/settings';

import type { AppStore } from './appState';

export interface SettingsSlice {
  settings: Settings;
  playTime: PlayTime;
  /** Null follows the device. */
  setPlayLanguage(language: Language | null): void;
  setNarrationVolume(volume: number): void;
  setEffectsVolume(volume: number): void;
  setMusicOn(on: boolean): void;
  setTimeLimitOn(on: boolean): void;
  setTimeLimitMinutes(minutes: number): void;
}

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
    setTimeLimitOn: (on) => set({ playTime: withLimitOn(get().playTime, on, new Date()) }),
    setTimeLimitMinutes: (minutes) => set({ playTime: withLimitMinutes(get().playTime, minutes) }),
  };
}
