import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';
import Svg, { Ellipse } from 'react-native-svg';

import { useStage } from '@/toykit/stage/stage';

import { mix, type Food } from './mixing';

const BLOBS = [
  [120, 56],
  [76, 52],
  [164, 54],
  [102, 38],
  [142, 70],
  [146, 36],
  [94, 72],
] as const;

interface BatterProps {
  stirred: Food[];
  unstirred: Food[];
  width: number;
}

/** What lies in the bowl: the stirred colour, and a blob for each helping added since. */
export function Batter({ stirred, unstirred, width }: BatterProps): ReactElement {
  const points = width * useStage().unit;
  return (
    <Svg width={points} height={(points * 170) / 240} viewBox="0 0 240 170">
      {stirred.length > 0 && (
        <Ellipse testID="batter" cx={120} cy={56} rx={94} ry={32} fill={mix(stirred).colour} />
      )}
      {unstirred.map((food, index) => {
        const [cx, cy] = BLOBS[index % BLOBS.length] ?? BLOBS[0];
        return <Ellipse key={index} cx={cx} cy={cy} rx={27} ry={13} fill={mix([food]).colour} />;
      })}
    </Svg>
  );
}

/** The level in a glass, which rises and sinks. */
export function Drink({ colour, full }: { colour: string; full: boolean }): ReactElement {
  const { unit } = useStage();
  return (
    <Animated.View
      testID={full ? 'drink' : undefined}
      style={{
        width: 45 * unit,
        height: 52 * unit,
        marginTop: 27 * unit,
        borderBottomLeftRadius: 8 * unit,
        borderBottomRightRadius: 8 * unit,
        backgroundColor: colour,
        transformOrigin: 'bottom',
        transform: [{ scaleY: full ? 1 : 0 }],
        transitionProperty: 'transform',
        transitionDuration: 700,
      }}
    />
  );
}
