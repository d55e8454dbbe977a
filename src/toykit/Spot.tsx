import type { ReactElement } from 'react';
import { View } from 'react-native';

import { REACH } from '@/touch/fingers';
import { gapTo, least, type Point, type Rect } from '@/touch/geometry';
import { placedAt } from '@/touch/placement';

import { useStage } from './stage';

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
