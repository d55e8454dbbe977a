import { useEffect } from 'react';

import { mixer } from '@/audio/mixer';
import type { AppState } from '@/store/appState';
import { useApp } from '@/store/store';

function feedMixer({ settings }: AppState, previous?: AppState): void {
  if (settings === previous?.settings) return;
  const { narrationVolume, effectsVolume, musicOn } = settings;
  mixer.setLevels({ narration: narrationVolume, effects: effectsVolume, musicOn });
}

/** The mixer hears of a change at once, so a sample played straight after it has the new level. */
export function useSoundLevels(): void {
  useEffect(() => {
    feedMixer(useApp.getState());
    return useApp.subscribe(feedMixer);
  }, []);
}
