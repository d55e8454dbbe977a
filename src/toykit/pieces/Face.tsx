import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Picture, type Art } from '@/components/common/Picture';
import { useStage } from '@/toykit/stage/stage';

const ZOOM = 1.8;

interface FaceProps {
  art: Art;
  /** For an animal, whose head is not at the top. */
  whole?: boolean;
  size: number;
}

/** The head of a standing figure, seen through a round window. */
export function Face({ art, size, whole }: FaceProps): ReactElement {
  const side = size * useStage().unit;
  return (
    <View
      style={{
        width: side,
        height: side,
        borderRadius: side,
        overflow: 'hidden',
        alignItems: 'center',
      }}
    >
      <Picture art={art} width={whole ? side : side * ZOOM} />
    </View>
  );
}
