import { memo, type ReactElement } from 'react';

import { Bitmap, type BitmapProps } from './Bitmap';

/** A baked drawing, with the size of its view box. */
export interface Art {
  source: number;
  width: number;
  height: number;
  /** Where it has paper, for `hasPaperAt`. */
  silhouette: string;
}

interface PictureProps extends Pick<BitmapProps, 'placing' | 'flipped'> {
  art: Art;
  width: number;
  /** Defaults to the drawing's own proportions. */
  height?: number;
}

export const Picture = memo(function Picture({
  art,
  width,
  height,
  flipped,
  placing,
}: PictureProps): ReactElement {
  return (
    <Bitmap
      fit="contain"
      flipped={flipped}
      placing={placing}
      source={art.source}
      width={width}
      height={height ?? (width * art.height) / art.width}
    />
  );
});
