import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';

import type { Art } from '@/ui/Picture';

/** A plain piece of paper, stretched to whatever shape it is given. */
export function Sheet({ art, style }: { art: Art; style: StyleProp<ImageStyle> }): ReactElement {
  return (
    <Image
      source={art.source}
      contentFit="fill"
      accessible={false}
      accessibilityLabel=""
      pointerEvents="none"
      style={style}
    />
  );
}
