import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { frogBalanceArt, type FrogBalanceArtName } from '@/assets/art/frog_balance';
import { Picture } from '@/components/common/Picture';
import { colours } from '@/constants/theme';
import { useStage } from '@/toykit/stage/stage';
import { rectAround, type Point, type Size } from '@/utils/geometry';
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
  const around = ({ x, y }: Point, width: number): ViewStyle[] =>
    placedAt(rectAround({ x: x * unit, y: y * unit }, width * unit));
  const badge = `weighs_${rider.weight < 0 ? 'less' : rider.weight}` as FrogBalanceArtName;
  const lit = litSpot === undefined ? undefined : spotsOf(rider, size)[litSpot];

  return (
    <View style={{ width: size.width * unit, height: size.height * unit }}>
      {rider.kind !== 'frog' && (
        <View style={around(bellyOf(rider, size), BADGE_SIZE)}>
          <Picture art={frogBalanceArt[badge]} width={BADGE_SIZE * unit} />
        </View>
      )}
      {lit && <View testID="counted-spot" style={[around(lit, LIT_SPOT_SIZE), styles.lit]} />}
    </View>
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
