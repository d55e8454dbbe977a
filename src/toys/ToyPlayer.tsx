import { useEffect, useState, type ReactElement } from 'react';

import type { ToyId } from '@/rules/catalogue';
import type { Language } from '@/rules/language';
import { Rehearsal } from '@/toykit/host/Rehearsal';
import { ToyStage } from '@/toykit/host/ToyStage';
import { loadedPack, loadPack } from '@/toykit/speech/languagePack';
import type { Keepsake } from '@/toykit/stage/toy';

import { toys } from './toys';

export interface ToyPlayerProps {
  toyId: ToyId;
  ageMonths: number;
  language: Language;
  keepsake: Keepsake;
}

/** Loads what every toy needs. Mount the result, and the first toy opens nearly as fast as the rest. */
export async function prepareToys(language: Language): Promise<ReactElement> {
  return <Rehearsal pack={await loadPack(language)} />;
}

export function ToyPlayer({ toyId, language, ...child }: ToyPlayerProps): ReactElement | null {
  const [pack, setPack] = useState(() => loadedPack(language));

  useEffect(() => {
    if (pack) return;
    // Thrown from a state update, a failure reaches the host's error boundary.
    loadPack(language).then(setPack, (error: unknown) =>
      setPack(() => {
        throw error;
      }),
    );
  }, [pack, language]);

  const toy = toys[toyId]();
  return pack ? (
    <ToyStage key={toyId} toy={toy} language={language} pack={pack} {...child} />
  ) : null;
}
