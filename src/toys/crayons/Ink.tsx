import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { LivePath, type PathStore } from '@/toykit/motion/LivePath';
import { useStage } from '@/toykit/stage/stage';
import type { Rect } from '@/utils/geometry';

import type { Stretch } from './drawing';

export const THICKNESS = 13;
const INKS = ['#D9624F', '#EE9A55', '#F0C33F', '#5FA565', '#5C8FCB', '#9677BA'];
const FROM_THE_MIDDLE = { position: 'absolute', left: '50%', top: '50%' } as const;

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

const inkOf = (crayon: number): string => INKS[crayon] ?? 'url(#rainbow)';

const Stroke = memo(function Stroke({ crayon, path }: Stretch): ReactElement {
  return <Path d={path} stroke={inkOf(crayon)} />;
});

interface Framing {
  /** The part of the drawing to show. It lies where it belongs, from its parent's middle. */
  part: Rect;
  scale: number;
}

interface FrameProps extends Framing {
  hasRainbow: boolean;
  children: ReactNode;
}

function Frame({ part, scale, hasRainbow, children }: FrameProps): ReactElement {
  const zoom = scale * useStage().unit;
  const { x, y, width, height } = part;
  const place = { marginLeft: x * zoom, marginTop: y * zoom };
  return (
    <View style={[FROM_THE_MIDDLE, place, { width: width * zoom, height: height * zoom }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${x} ${y} ${width} ${height}`}
        fill="none"
        strokeWidth={THICKNESS}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {hasRainbow && RAINBOW}
        {children}
      </Svg>
    </View>
  );
}

export function Ink({
  stretches,
  ...framing
}: Framing & { stretches: Stretch[] }): ReactElement | null {
  if (stretches.length === 0) return null;
  return (
    <Frame {...framing} hasRainbow={stretches.some(({ crayon }) => !INKS[crayon])}>
      {stretches.map(({ crayon, path }, index) => (
        <Stroke key={index} crayon={crayon} path={path} />
      ))}
    </Frame>
  );
}

interface WetInkProps extends Framing {
  crayon: number;
  path: PathStore;
}

/** A mark that is still growing. */
export const WetInk = memo(function WetInk({
  crayon,
  path,
  ...framing
}: WetInkProps): ReactElement {
  return (
    <Frame {...framing} hasRainbow={!INKS[crayon]}>
      <LivePath testID="wet-ink" path={path} stroke={inkOf(crayon)} />
    </Frame>
  );
});
