import { useEffect } from 'react';

import { sounds } from '@/assets/sounds';
import { mixer } from '@/audio/mixer';
import { usePlayLanguage } from '@/hooks/usePlayLanguage';
import { activeChild } from '@/store/appState';
import { useApp } from '@/store/store';

import { loadLaterCode } from './later';

/** Long enough for the shelf to be drawn, and far shorter than a child takes to choose. */
const FIRST_STEP_MS = 100;
/** More than a frame, so that a touch never waits for two steps. */
const BETWEEN_STEPS_MS = 20;

/** While a child chooses, readies what the first touch on a tile will need, a little at a time. */
export function useWarmUp(choosing: boolean): void {
  const language = usePlayLanguage();
  const unlocked = useApp((state) => state.unlocked);

  useEffect(() => {
    if (!choosing) return undefined;
    let timer: ReturnType<typeof setTimeout>;
    let stopped = false;
    const pause = (ms: number): Promise<void> =>
      new Promise((done) => {
        if (!stopped) timer = setTimeout(done, ms);
      });

    async function warmUp(): Promise<void> {
      await pause(FIRST_STEP_MS);
      mixer.warm([unlocked ? sounds.tap : sounds.lock_chime]);
      if (!unlocked) return;
      const { warmingSteps } = await loadLaterCode();
      const shelf = activeChild(useApp.getState())?.rotation.lastShownIds ?? [];
      for (const step of warmingSteps(language, shelf)) {
        await pause(BETWEEN_STEPS_MS);
        await step();
      }
    }
    // Whatever fails here fails again, and is dealt with, when a toy is opened.
    warmUp().catch(() => undefined);
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [choosing, unlocked, language]);
}
