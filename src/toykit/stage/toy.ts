import { createContext, useContext, type ComponentType } from 'react';

import type { SoundName } from '@/assets/sounds';
import type { ToyWord } from '@/i18n/playWords';
import type { Language } from '@/rules/language';
import type { Memory, MemoryShape } from '@/toykit/memory/memory';
import type { LanguagePack } from '@/toykit/speech/languagePack';
import type { Voice } from '@/toykit/speech/voice';

import type { Picking } from './choosing';
import type { Sparks } from './sparks';

export interface Toy {
  View: ComponentType;
  /** What a child hears first. Up to eleven clips are loaded before the first touch. */
  sounds: readonly SoundName[];
  words?: readonly ToyWord[];
  /** What it remembers for each child. The view gets it from `useMemory`. */
  memory?: MemoryShape<unknown>;
  /** For toys from birth: a touch anywhere is answered by the nearest piece. */
  answersSlaps?: boolean;
  /** For toys whose own sounds the room's music would spoil. */
  withoutMusic?: boolean;
}

/** Never changes while a toy is open, so reading it costs no renders. */
export interface Play {
  toy: Toy;
  ageMonths: number;
  childName: string;
  language: Language;
  pack: LanguagePack;
  memory?: Memory<unknown>;
  picking: Picking;
  voice: Voice;
  sparks: Sparks;
}

export const PlayContext = createContext<Play | null>(null);

export function usePlay(): Play {
  const play = useContext(PlayContext);
  if (!play) throw new Error('A toy must be inside a ToyStage.');
  return play;
}

/** The open toy's memory, already read. `shape` is the one that its `Toy` names. */
export function useMemory<Value>(shape: MemoryShape<Value>): Memory<Value> {
  const { toy, memory } = usePlay();
  if (toy.memory !== shape) throw new Error('A toy can use only the memory that it names.');
  return memory as Memory<Value>;
}
