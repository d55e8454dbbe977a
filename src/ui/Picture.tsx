import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';

/** A baked drawing, with the size of its view box. */
export interface Art {
  source: number;
  width: number;
  height: number;
}

interface PictureProps {
  art: Art;
  width: number;
  /** Defaults to the drawing's own proportions. */
  height?: number;
}

export const Picture = memo(function Picture({ art, width, height }: PictureProps): ReactElement {
  return (
    <Image
      source={art.source}
      contentFit="contain"
      accessible={false}
      accessibilityLabel=""
      pointerEvents="none"
      style={{ width, height: height ?? (width * art.height) / art.width }}
    />
  );
});
