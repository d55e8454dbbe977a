import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useStage } from '@/toykit/stage/stage';
import type { Rect } from '@/utils/geometry';

import type { Stretch } from './drawing';

export const THICKNESS = 13;
const INKS = ['#D9624F', '#EE9A55', '#F0C33F', '#5FA565', '#5C8FCB', '#9677BA'];
const FROM_THE_MIDDLE = { position: 'absolute', left: '50%', top: '50%' } as const;
const ROUND = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

const RAINBOW = (
  <Defs>
    <LinearGradient
      id="rainbow"
      gradientUnits="userSpaceOnUse"
      x1={-190}
      y1={-130}
      x2={220}
      y2={150}
    >
      {[...INKS, ...INKS].map((ink, index, { length }) => (
        <Stop key={index} offset={index / length} stopColor={ink} />
      ))}
    </LinearGradient>
  </Defs>
);

const Stroke = memo(function Stroke({ crayon, path }: Stretch): ReactElement {
  return (
    <Path d={path} stroke={INKS[crayon] ?? 'url(#rainbow)'} strokeWidth={THICKNESS} {...ROUND} />
  );
});

interface InkProps {
  stretches: Stretch[];
  /** The part of the drawing to show. It lies where it belongs, from its parent's middle. */
  part: Rect;
  scale: number;
}

export function Ink({ stretches, part, scale }: InkProps): ReactElement | null {
  const zoom = scale * useStage().unit;
  if (stretches.length === 0) return null;
  const { x, y, width, height } = part;
  const place = { marginLeft: x * zoom, marginTop: y * zoom };
  return (
    <View style={[FROM_THE_MIDDLE, place, { width: width * zoom, height: height * zoom }]}>
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
        {stretches.some(({ crayon }) => !INKS[crayon]) && RAINBOW}
        {stretches.map((stretch, index) => (
          <Stroke key={index} {...stretch} />
        ))}
      </Svg>
    </View>
  );
}
