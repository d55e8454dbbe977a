import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Picture, type Art } from '@/components/common/Picture';
import { useStage } from '@/toykit/stage/stage';
import { rectAround, type Point } from '@/utils/geometry';

const ZOOM = 1.8;

interface FaceProps {
  art: Art;
  /** The window's centre, from the top left of the sprite that holds it. */
  at?: Point;
  /** For an animal, whose head is not at the top. */
  whole?: boolean;
  size: number;
  /** Defaults to a porthole's. */
  radius?: number;
  testID?: string;
}

/** The head of a standing figure, seen through a window of the sprite it is a child of. */
export function Face({
  art,
  size,
  at = { x: size / 2, y: size / 2 },
  whole,
  radius = size / 2,
  testID,
}: FaceProps): ReactElement {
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
      <Picture art={art} width={whole ? side : side * ZOOM} />
    </View>
  );
}
