import { Image } from 'expo-image';
import type { ReactElement } from 'react';

export interface BitmapProps {
  source: number;
  width: number | '100%';
  height: number | '100%';
  fit: 'contain' | 'fill';
  flipped?: boolean;
  /** Places or fades it with no view round it. */
  placing?: Partial<Record<'left' | 'top' | 'right' | 'bottom' | 'opacity' | 'zIndex', number>> & {
    position?: 'absolute';
  };
}

const FLIPPED = { transform: [{ scaleX: -1 }] };

export function Bitmap({
  source,
  width,
  height,
  fit,
  flipped,
  placing,
}: BitmapProps): ReactElement {
  return (
    <Image
      source={source}
      contentFit={fit}
      // The default keeps it on disk only, and decodes it again on each mount.
      cachePolicy="memory"
      accessible={false}
      pointerEvents="none"
      style={{ width, height, ...placing, ...(flipped && FLIPPED) }}
    />
  );
}
