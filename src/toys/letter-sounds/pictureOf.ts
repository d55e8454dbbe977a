import { lettersArt } from '@/assets/art/letters';
import type { Art } from '@/components/common/Picture';
import { things } from '@/toykit/pieces/things';

type Drawings = Partial<Record<string, Art>>;

/** A word's picture: the shared one, or this toy's own for a word that only a card needs. */
export function pictureOf(word: string): Art | undefined {
  return (things as Drawings)[word] ?? (lettersArt as Drawings)[word];
}
