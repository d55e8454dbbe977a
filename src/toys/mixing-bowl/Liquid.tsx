import type { ReactElement } from 'react';
import Svg, { Ellipse, Path } from 'react-native-svg';

import type { Item } from '@/toykit/world/world';

import { mix, STIRRED } from './mixing';

const BLOBS = 7;

/** What lies in the bowl: the stirred colour, and a blob for each helping added since. */
export function Batter({ item: { contents = [] } }: { item: Item }): ReactElement {
  const stirred = contents.slice(0, contents.indexOf(STIRRED) + 1);
  return (
    <Svg width="100%" height="100%" viewBox="-120 -55 240 170">
      {stirred.length > 0 && <Ellipse testID="batter" rx={94} ry={32} fill={mix(stirred).colour} />}
      {contents
        .slice(stirred.length)
        .slice(-BLOBS)
        .map((food, index) => {
          const [cx, cy] = [52 * Math.cos(index * 2.7), 16 * Math.sin(index * 2.7)];
          return <Ellipse key={index} cx={cx} cy={cy} rx={30} ry={14} fill={mix([food]).colour} />;
        })}
    </Svg>
  );
}

export function Drink({ item: { contents } }: { item: Item }): ReactElement | null {
  if (!contents?.length) return null;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 70 96">
      <Path testID="drink" d="M12 35h46v45q0 8-8 8H20q-8 0-8-8Z" fill={mix(contents).colour} />
    </Svg>
  );
}
