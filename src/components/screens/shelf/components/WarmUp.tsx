import { useEffect } from 'react';

import { sounds } from '@/assets/sounds';
import { mixer } from '@/audio/mixer';
import { toyChunk } from '@/components/screens/toy/toyChunk';
import { usePlayLanguage } from '@/hooks/usePlayLanguage';

/** Long enough for the shelf to be drawn, and shorter than a child takes to choose. */
const WARM_AFTER_MS = 250;

/** Readies whatever the first touch on a tile will need. It shows nothing. */
export function WarmUp({ unlocked }: { unlocked: boolean }): null {
  const language = usePlayLanguage();

  useEffect(() => {
    const timer = setTimeout(() => {
      mixer.warm([unlocked ? sounds.tap : sounds.lock_chime]);
      // What fails here is tried again when a toy is opened.
      if (unlocked)
        toyChunk
          .warm()
          .then((toys) => toys?.prepareToys(language))
          .catch(() => undefined);
    }, WARM_AFTER_MS);
    return () => clearTimeout(timer);
  }, [unlocked, language]);

  return null;
}
