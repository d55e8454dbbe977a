import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';

import { LivePath, type PathStore } from '@/toykit/motion/LivePath';

import { BOARD } from './strokes/glyph';

const PEN = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** A layer of the board. Android redraws a changed SVG whole, so what changes gets its own. */
export function Layer({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${BOARD} ${BOARD}`}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}

interface LinesProps<Data> extends Pick<PathProps, 'opacity' | 'transform' | 'testID'> {
  path: Data;
  colour: string;
  width: number;
}

export function Lines({ path, colour, width, ...rest }: LinesProps<string>): ReactElement {
  return <Path d={path} stroke={colour} strokeWidth={width} {...PEN} {...rest} />;
}

/** Lines that change with no render. */
export function LiveLines({ colour, width, ...rest }: LinesProps<PathStore>): ReactElement {
  return <LivePath stroke={colour} strokeWidth={width} {...PEN} {...rest} />;
}
