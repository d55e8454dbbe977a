import type { ReactElement } from 'react';
import { View } from 'react-native';

import { REACH } from '@/touch/fingers';
import { useStage } from '@/toykit/stage/stage';
import { gapTo, least, type Point, type Rect } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

/** The name of the place that a piece was let go on, or nearly on. */
export function spotAt<Name extends string>(
  spots: Record<Name, Rect>,
  point: Point,
): Name | undefined {
  const gap = (name: Name): number => gapTo(spots[name], point);
  const near = (Object.keys(spots) as Name[]).filter((name) => gap(name) <= REACH);
  return least(near, gap);
}

/** Marks a place to drop things as `spot-<name>`. It draws nothing. */
export function Spot({ name, box }: { name: string; box: Rect }): ReactElement {
  return <View testID={`spot-${name}`} style={placedAt(useStage().toWindow(box))} />;
}
