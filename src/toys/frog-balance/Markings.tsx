import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { frogBalanceArt, type FrogBalanceArtName } from '@/assets/art/frog_balance';
import { Picture } from '@/components/common/Picture';
import { colours } from '@/constants/theme';
import { useStage } from '@/toykit/stage/stage';
import { rectAround, type Point, type Rect, type Size } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

import type { Rider } from './pond';
import { BADGE_SIZE, bellyOf, spotsOf } from './spots';

const LIT_SPOT_SIZE = 18;

interface MarkingsProps extends Size {
  rider: Rider;
  litSpot?: number;
}

/** What is drawn over a rider: a weighed thing's badge, and the spot that is being counted. */
export function Markings({ rider, litSpot, ...size }: MarkingsProps): ReactElement {
  const { unit } = useStage();
  const around = ({ x, y }: Point, width: number): Rect =>
    rectAround({ x: x * unit, y: y * unit }, width * unit);
  const { x: left, y: top, width } = around(bellyOf(rider, size), BADGE_SIZE);
  const badge = `weighs_${rider.weight < 0 ? 'less' : rider.weight}` as FrogBalanceArtName;
  const lit = litSpot === undefined ? undefined : spotsOf(rider, size)[litSpot];

  return (
    <>
      {rider.kind !== 'frog' && (
        <Picture
          art={frogBalanceArt[badge]}
          width={width}
          placing={{ position: 'absolute', left, top }}
        />
      )}
      {lit && (
        <View testID="counted-spot" style={[placedAt(around(lit, LIT_SPOT_SIZE)), styles.lit]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lit: {
    borderRadius: 99,
    borderWidth: 2,
    borderColor: colours.ink,
    backgroundColor: colours.yellow,
  },
});
