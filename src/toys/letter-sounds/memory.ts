import { text } from '@/rules/shape';
import type { MemoryShape } from '@/toykit/memory/memory';

import type { Laid } from './cards';

/** What the toy remembers of one child in one language. Cards are named by their text. */
export interface LetterMemory {
  /** What was written on the board. */
  last?: string;
  met: string[];
  traced: string[];
  /** The packed colouring of each half-traced letter, by what is written. */
  begun: Record<string, string[]>;
}

function textsIn(stored: unknown): string[] {
  return Array.isArray(stored) ? stored.filter(text) : [];
}

export const LETTER_MEMORY: MemoryShape<LetterMemory> = {
  version: 1,
  forEachLanguage: true,
  read: (stored) => {
    const { last, met, traced, begun }: Record<string, unknown> = Object(stored);
    const colourings = Object.entries(Object(begun)).map(([key, lines]) => [key, textsIn(lines)]);
    return {
      last: text(last) ? last : undefined,
      met: textsIn(met),
      traced: textsIn(traced),
      begun: Object.fromEntries(colourings),
    };
  },
};

export function afterLaying(memory: LetterMemory, { card, written }: Laid): LetterMemory {
  return { ...memory, last: written, met: [...new Set([...memory.met, card.text])] };
}

export function afterColouring(
  memory: LetterMemory,
  written: string,
  packed: string[],
): LetterMemory {
  const { [written]: _before, ...others } = memory.begun;
  const isBare = packed.every((stroke) => !stroke.includes('1'));
  return { ...memory, begun: isBare ? others : { ...others, [written]: packed } };
}

export function afterWaking(memory: LetterMemory, { card, written }: Laid): LetterMemory {
  const traced = [...new Set([...memory.traced, card.text])];
  return { ...afterColouring(memory, written, []), traced };
}
