import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { frogBalanceArt } from '@/assets/art/frog_balance';
import { Picture } from '@/components/common/Picture';
import { colours } from '@/constants/theme';
import { useStage } from '@/toykit/stage/stage';
import { rectAround, type Point } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

import { Eyes } from './Eyes';
import { Spots } from './Spots';

const SKINS = [
  ['green', colours.grass],
  ['yellow', colours.yellow],
  ['blue', colours.blue],
  ['orange', colours.orange],
  ['purple', colours.purple],
  ['pink', colours.pink],
] as const;

export type Mood = 'awake' | 'asleep' | 'singing' | 'dangling';

interface FrogLookProps {
  /** Which of the pond's frogs it is, which decides its colour. */
  index: number;
  weight: number;
  size: number;
  mood: Mood;
  litSpot?: number;
  x: number;
  y: number;
  gaze: SharedValue<Point | null>;
}

export const FrogLook = memo(function FrogLook(props: FrogLookProps): ReactElement {
  const { index, weight, size, mood, litSpot, x, y, gaze } = props;
  const scale = (size * useStage().unit) / 100;
  const [colour, skin] = SKINS[index % SKINS.length] ?? SKINS[0];
  const art = frogBalanceArt[`${mood === 'dangling' ? 'dangling' : 'sitting'}_${colour}`];
  const mouth = placedAt(rectAround({ x: 50 * scale, y: 44 * scale }, 17 * scale, 15 * scale));

  return (
    <View style={{ width: 100 * scale, height: 96 * scale }}>
      <View style={styles.body}>
        <Picture art={art} width={100 * scale} />
      </View>
      <Spots
        count={weight}
        lit={litSpot}
        centre={{ x: 50 * scale, y: 69 * scale }}
        radius={17 * scale}
      />
      {mood === 'singing' && <View testID="singing" style={[mouth, styles.mouth]} />}
      <Eyes scale={scale} skin={skin} closed={mood === 'asleep'} x={x} y={y} gaze={gaze} />
    </View>
  );
});

const styles = StyleSheet.create({
  // Dangling legs hang below the frog's box.
  body: { position: 'absolute', left: 0, top: 0 },
  mouth: { borderRadius: 99, backgroundColor: colours.ink },
});
