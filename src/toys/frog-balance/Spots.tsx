import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colours } from '@/constants/theme';
import { rectAround, type Point } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

interface SpotsProps {
  count: number;
  /** The one being counted aloud. */
  lit?: number;
  /** In points, within the parent. */
  centre: Point;
  radius: number;
}

/** One spot for each unit of weight, in a ring as on a die. */
export function Spots({ count, lit, centre, radius }: SpotsProps): ReactElement[] {
  const ring = count === 1 ? 0 : radius * (count > 3 ? 0.62 : 0.52);
  const size = radius * (count === 1 ? 0.9 : count > 3 ? 0.56 : 0.68);
  const start = count === 2 ? 0 : -Math.PI / 2;

  return Array.from({ length: count }, (_, spot) => {
    const angle = start + (2 * Math.PI * spot) / count;
    const at = { x: centre.x + ring * Math.cos(angle), y: centre.y + ring * Math.sin(angle) };
    const isLit = spot === lit;
    return (
      <View
        key={spot}
        testID={isLit ? 'counted-spot' : undefined}
        style={[
          placedAt(rectAround(at, isLit ? size * 1.7 : size)),
          { borderRadius: radius, backgroundColor: isLit ? colours.coral : colours.pine },
        ]}
      />
    );
  });
}
