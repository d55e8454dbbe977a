import { memo, type ReactElement } from 'react';
import Svg, { LinearGradient, Path, Stop } from 'react-native-svg';

import { useStage } from '@/toykit/stage/stage';
import type { Rect } from '@/utils/geometry';

import type { Stretch } from './drawing';

export const THICKNESS = 13;
const INKS = ['#D9624F', '#EE9A55', '#F0C33F', '#5FA565', '#5C8FCB', '#9677BA'];
const RAINBOW = [...INKS, ...INKS, ...INKS, ...INKS];
const SLANT = { gradientUnits: 'userSpaceOnUse', x1: -300, y1: -200, x2: 300, y2: 200 } as const;
const ROUND = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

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

export function Ink({ stretches, part, scale }: InkProps): ReactElement {
  const zoom = scale * useStage().unit;
  const { x, y, width, height } = part;
  const transform = [
    { translateX: (x + width / 2) * zoom },
    { translateY: (y + height / 2) * zoom },
  ];
  return (
    <Svg
      width={width * zoom}
      height={height * zoom}
      viewBox={`${x} ${y} ${width} ${height}`}
      style={{ position: 'absolute', transform }}
    >
      {stretches.some(({ crayon }) => !INKS[crayon]) && (
        <LinearGradient id="rainbow" {...SLANT}>
          {RAINBOW.map((ink, index) => (
            <Stop key={index} offset={index / (RAINBOW.length - 1)} stopColor={ink} />
          ))}
        </LinearGradient>
      )}
      {stretches.map((stretch, index) => (
        <Stroke key={index} {...stretch} />
      ))}
    </Svg>
  );
}
