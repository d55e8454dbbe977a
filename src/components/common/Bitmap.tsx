import { Image } from 'expo-image';
import type { ReactElement } from 'react';

export interface BitmapProps {
  source: number;
  width: number | '100%';
  height: number | '100%';
  fit: 'contain' | 'fill';
}

export function Bitmap({ source, width, height, fit }: BitmapProps): ReactElement {
  return (
    <Image
      source={source}
      contentFit={fit}
      accessible={false}
      pointerEvents="none"
      style={{ width, height }}
    />
  );
}
