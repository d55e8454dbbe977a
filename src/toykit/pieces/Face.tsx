import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Picture, type Art } from '@/components/common/Picture';
import { useStage } from '@/toykit/stage/stage';
import { rectAround, type Point } from '@/utils/geometry';

const ZOOM = 1.8;

interface FaceProps {
  art: Art;
  /** The window's centre, from the top left of the sprite that holds it. */
  at: Point;
  size: number;
  /** Defaults to a porthole's. */
  radius?: number;
  testID?: string;
}

/** The head of a standing figure, seen through a window of the sprite it is a child of. */
export function Face({ art, at, size, radius = size / 2, testID }: FaceProps): ReactElement {
  const { unit } = useStage();
  const { x, y } = rectAround(at, size);
  const side = size * unit;
  return (
    <View
      testID={testID}
      style={{
        position: 'absolute',
        left: x * unit,
        top: y * unit,
        width: side,
        height: side,
        borderRadius: radius * unit,
        overflow: 'hidden',
        alignItems: 'center',
      }}
    >
      <Picture art={art} width={side * ZOOM} />
    </View>
  );
}
