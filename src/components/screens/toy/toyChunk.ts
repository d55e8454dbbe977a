import { lazyChunk } from '@/components/screens/shared/lazyChunk';

/** The toys, the toykit and the animation library: none of it is needed to show the shelf. */
export const toyChunk = lazyChunk(() => import('@/toys/ToyPlayer'));
