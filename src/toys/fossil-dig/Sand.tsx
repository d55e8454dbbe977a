import { memo, useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import Svg from 'react-native-svg';
import type { StoreApi } from 'zustand';

import { colours } from '@/constants/theme';
import { createPathStore, LivePath } from '@/toykit/motion/LivePath';
import { Scenery } from '@/toykit/pieces/Sprite';
import { centreOf, inset, offset, type Point, type Rect } from '@/utils/geometry';

import { heapRadius, heapsIn, type Dig } from './dig';

const dotAt = ({ x, y }: Point): string => `M${x | 0} ${y | 0}h.1`;
const grainOn = (at: Point, heap: number): string =>
  dotAt(offset(at, ((heap * 37) % 29) - 14, ((heap * heap) % 31) - 15));

function pathOf(dots: string[], { heaps }: Dig): string {
  return heaps.map((heap) => dots[heap]).join('');
}

interface SandProps {
  dig: StoreApi<Dig>;
  pit: Rect;
}

/** Every heap in one path, where a picture for each would be a hundred views. */
export const Sand = memo(function Sand({ dig, pit }: SandProps): ReactElement {
  const dots = useMemo(() => {
    const heaps = heapsIn(pit);
    return { mounds: heaps.map(dotAt), grains: heaps.map(grainOn) };
  }, [pit]);
  const [mounds] = useState(() => createPathStore(pathOf(dots.mounds, dig.getState())));
  const [grains] = useState(() => createPathStore(pathOf(dots.grains, dig.getState())));
  useLayoutEffect(() => {
    const draw = (now: Dig): void => {
      mounds.setState(pathOf(dots.mounds, now), true);
      grains.setState(pathOf(dots.grains, now), true);
    };
    draw(dig.getState());
    return dig.subscribe(draw);
  }, [dig, dots, mounds, grains]);

  const [box, wide] = [inset(pit, -16), 2 * heapRadius(pit)];
  return (
    <Scenery testID="sand" at={centreOf(box)} size={box.width} height={box.height} layer="back">
      <Svg
        width="100%"
        height="100%"
        viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}
        strokeLinecap="round"
      >
        <LivePath path={mounds} stroke="#DCC291" strokeWidth={wide + 6} />
        <LivePath path={mounds} stroke={colours.sand} strokeWidth={wide} />
        <LivePath testID="grains" path={grains} stroke={colours.wood} strokeWidth={3} />
      </Svg>
    </Scenery>
  );
});
