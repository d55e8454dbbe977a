import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours } from '@/constants/theme';
import { assistiveButton } from '@/touch/assistive';
import { REACH } from '@/touch/fingers';
import { orderOf } from '@/toykit/stage/layers';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { useStageTarget } from '@/toykit/stage/useStageTarget';
import { centreOf, gapTo, least, type Point, type Rect } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';
import { useDeferredStore } from '@/utils/useDeferredStore';

/** The name of the place that a piece was let go on, or nearly on. */
export function spotAt<Name extends string>(
  spots: Record<Name, Rect>,
  point: Point,
): Name | undefined {
  const gap = (name: Name): number => gapTo(spots[name], point);
  const near = (Object.keys(spots) as Name[]).filter((name) => gap(name) <= REACH);
  return least(near, gap);
}

interface SpotProps {
  /** Its test id is `spot-<name>`. */
  name: string;
  box: Rect;
  /** For a screen reader. */
  label?: string;
  /** The part that glows while a piece is picked, if not all of `box`. Null for none. */
  glow?: Rect | null;
}

/** A place to drop things. While a piece is picked it glows, and a touch drops that piece on it. */
export function Spot({ name, box, label = name, glow = box }: SpotProps): ReactElement {
  const { picking } = usePlay();
  const { toWindow, unit } = useStage();
  const picked = useDeferredStore(picking);
  const place = (): void => picking.getState()?.placeAt(centreOf(box));
  useStageTarget({ box: () => picking.getState() && box, layer: orderOf('hand'), press: place });

  return (
    <>
      <View
        testID={`spot-${name}`}
        style={placedAt(toWindow(box))}
        {...(picked && assistiveButton(label, place))}
      />
      {picked && glow && (
        <View style={[placedAt(toWindow(glow)), styles.glow, { borderWidth: 3 * unit }]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  glow: {
    zIndex: orderOf('air'),
    borderRadius: 28,
    borderStyle: 'dashed',
    borderColor: '#E5B04C',
    backgroundColor: `${colours.yellow}28`,
  },
});
