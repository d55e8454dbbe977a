/// <reference types="expo/types/metro-require" />
import type { ToyId } from '@/rules/catalogue';
import type { Toy } from '@/toykit/stage/toy';

const folders = require.context('.', true, /\/toy\.ts$/);

/** The toy in the folder of this name. Its code first runs when it is asked for. */
export function toyNamed(id: ToyId): Toy {
  return folders<{ toy: Toy }>(`./${id}/toy.ts`).toy;
}
