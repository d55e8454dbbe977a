import { Image } from 'expo-image';
import type { ReactElement } from 'react';

export interface BitmapProps {
  source: number;
  width: number;
  height: number;
}

export function Bitmap({ source, width, height }: BitmapProps): ReactElement {
  return (
    <Image
      source={source}
      contentFit="contain"
      accessible={false}
      pointerEvents="none"
      style={{ width, height }}
    />
  );
}
