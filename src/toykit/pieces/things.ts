import { creaturesArt } from '@/assets/art/creatures';
import { objectsArt } from '@/assets/art/objects';

/** The pictures that all toys share, each named after its play word. */
export const things = { ...creaturesArt, ...objectsArt };

export type Thing = keyof typeof things;
