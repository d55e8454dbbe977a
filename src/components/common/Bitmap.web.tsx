import type { ReactElement } from 'react';

import type { BitmapProps } from './Bitmap';

/** One element and one render, where expo-image takes three of each. */
export function Bitmap({
  source,
  width,
  height,
  fit,
  flipped,
  placing,
}: BitmapProps): ReactElement {
  const style = {
    width,
    height,
    objectFit: fit,
    pointerEvents: 'none',
    flexShrink: 0,
    transform: flipped ? 'scaleX(-1)' : undefined,
    ...placing,
  } as const;
  // In a browser a bundled picture is its address and size, not a number.
  const { uri } = source as unknown as { uri: string };
  return <img src={uri} alt="" draggable={false} style={style} />;
}
