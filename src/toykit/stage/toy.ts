import { createContext, useContext, type ComponentType } from 'react';

import type { SoundName } from '@/assets/sounds';
import type { ToyWord } from '@/i18n/playWords';
import type { Language } from '@/rules/language';
import type { LanguagePack } from '@/toykit/speech/languagePack';
import type { Voice } from '@/toykit/speech/voice';

import type { Sparks } from './sparks';

export interface Toy {
  View: ComponentType;
  /** What a child hears first. Up to eleven clips are loaded before the first touch. */
  sounds: readonly SoundName[];
  words?: readonly ToyWord[];
  /** For toys from birth: a touch anywhere is answered by the nearest piece. */
  answersSlaps?: boolean;
  /** For toys whose own sounds the room's music would spoil. */
  withoutMusic?: boolean;
}

/** Text that one toy keeps for one child. */
export interface Keepsake {
  load: () => Promise<string | null>;
  save: (text: string) => void;
}

/** Never changes while a toy is open, so reading it costs no renders. */
export interface Play {
  toy: Toy;
  ageMonths: number;
  language: Language;
  pack: LanguagePack;
  keepsake: Keepsake;
  voice: Voice;
  sparks: Sparks;
}

export const PlayContext = createContext<Play | null>(null);

export function usePlay(): Play {
  const play = useContext(PlayContext);
  if (!play) throw new Error('A toy must be inside a ToyStage.');
  return play;
}
