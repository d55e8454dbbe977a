import { useEffect, useState, type ReactElement } from 'react';

import type { ToyId } from '@/rules/catalogue';
import type { Language } from '@/rules/language';
import { ToyStage } from '@/toykit/host/ToyStage';
import { openMemory, type Keepsake, type Memory } from '@/toykit/memory/memory';
import { loadedPack, loadPack, type LanguagePack } from '@/toykit/speech/languagePack';

import { toyNamed } from './toys';

export interface ToyPlayerProps {
  toyId: ToyId;
  ageMonths: number;
  childName: string;
  language: Language;
  /** Opens one of this child's stored texts. */
  keepsakeFor: (name: string) => Keepsake;
}

interface Loaded {
  pack: LanguagePack;
  memory?: Memory<unknown>;
}

/** Loads what every toy needs. */
export async function prepareToys(language: Language): Promise<void> {
  await loadPack(language);
}

async function load({ toyId, language, keepsakeFor }: ToyPlayerProps): Promise<Loaded> {
  const shape = toyNamed(toyId).memory;
  const name = shape?.forEachLanguage ? `${toyId}/${language}` : toyId;
  const [pack, memory] = await Promise.all([
    loadedPack(language) ?? loadPack(language),
    shape && openMemory(shape, keepsakeFor(name)),
  ]);
  return { pack, memory };
}

/** Opens a toy once its language and its memory are at hand. Its props are read once. */
export function ToyPlayer(props: ToyPlayerProps): ReactElement | null {
  const [opening] = useState(props);
  const [loaded, setLoaded] = useState<Loaded>();

  useEffect(() => {
    // Thrown from a state update, a failure reaches the host's error boundary.
    load(opening).then(setLoaded, (error: unknown) =>
      setLoaded(() => {
        throw error;
      }),
    );
  }, [opening]);

  const { toyId, ageMonths, childName, language } = opening;
  if (!loaded) return null;
  return <ToyStage toy={toyNamed(toyId)} {...{ ageMonths, childName, language }} {...loaded} />;
}
