import { useEffect } from 'react';

import { mixer } from '@/audio/mixer';
import type { AppState } from '@/store/appState';
import { useApp } from '@/store/store';

const SILENCE = { narration: 0, effects: 0, musicOn: false };

function feedMixer({ settings }: AppState, previous?: AppState): void {
  if (settings === previous?.settings) return;
  const { narrationVolume, effectsVolume, musicOn, quiet } = settings;
  mixer.setLevels(
    quiet ? SILENCE : { narration: narrationVolume, effects: effectsVolume, musicOn },
  );
}

/** The mixer hears of a change at once, so a sample played straight after it has the new level. */
export function useSoundLevels(): void {
  useEffect(() => {
    feedMixer(useApp.getState());
    return useApp.subscribe(feedMixer);
  }, []);
}
