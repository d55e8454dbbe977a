import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { OWN_LAYER } from '@/toykit/motion/ownLayer';
import { useStage } from '@/toykit/stage/stage';
import type { Size } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

import { inkOf, pathOf, pointsOf, type Mark } from './drawing';
import type { Sketchbook } from './sketchbook';

const THICKNESS = 13;
const CRAYON = {
  fill: 'none',
  strokeWidth: THICKNESS,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

// A mark keeps its key when older ones go, so only new marks are rendered.
const keys = new WeakMap<Mark, number>();
let nextKey = 0;
function keyOf(mark: Mark): number | undefined {
  if (!keys.has(mark)) keys.set(mark, nextKey++);
  return keys.get(mark);
}

const Line = memo(function Line({ mark, ...sheet }: Size & { mark: Mark }): ReactElement {
  return <Path d={pathOf(pointsOf(mark, sheet))} stroke={inkOf(mark)} {...CRAYON} />;
});

const Tier = memo(function Tier({ marks, width, height }: Size & { marks: Mark[] }): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, OWN_LAYER]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {marks.map((mark) => (
          <Line key={keyOf(mark)} mark={mark} width={width} height={height} />
        ))}
      </Svg>
    </View>
  );
});

// Android redraws a changed SVG whole, so a growing mark gets one just big enough.
const LiveMark = memo(function LiveMark({ mark, ...sheet }: Size & { mark: Mark }): ReactElement {
  const { unit } = useStage();
  const points = pointsOf(mark, sheet);
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs) - THICKNESS, Math.min(...ys) - THICKNESS];
  const [width, height] = [Math.max(...xs) + THICKNESS - x, Math.max(...ys) + THICKNESS - y];
  return (
    <View
      style={placedAt({ x: x * unit, y: y * unit, width: width * unit, height: height * unit })}
    >
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
        <Line mark={mark} {...sheet} />
      </Svg>
    </View>
  );
});

export function Ink({ book, ...sheet }: Size & { book: Sketchbook }): ReactElement {
  const { settled, recent, live } = useStore(book.page);
  return (
    <View testID="drawing" style={styles.sheet}>
      <Tier marks={settled} {...sheet} />
      <Tier marks={recent} {...sheet} />
      {[...live].map(([finger, mark]) => (
        <LiveMark key={finger} mark={mark} {...sheet} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { ...StyleSheet.absoluteFillObject, overflow: 'hidden' },
});
