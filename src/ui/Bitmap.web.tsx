import { Asset } from 'expo-asset';
import type { ReactElement } from 'react';

import type { BitmapProps } from './Bitmap';

/** One element and one render, where expo-image takes three of each. */
export function Bitmap({ source, width, height, fit }: BitmapProps): ReactElement {
  const style = {
    width,
    height,
    objectFit: fit,
    pointerEvents: 'none',
    flexShrink: 0,
  } as const;
  return <img src={Asset.fromModule(source).uri} alt="" draggable={false} style={style} />;
}
