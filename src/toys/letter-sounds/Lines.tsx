import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';

import type { Point } from '@/utils/geometry';

import { pathOf } from './strokes/curve';
import { BOARD } from './strokes/glyph';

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

interface LinesProps extends Pick<PathProps, 'opacity' | 'transform' | 'testID'> {
  lines: readonly (readonly Point[])[];
  colour: string;
  width: number;
}

export function Lines({ lines, colour, width, ...rest }: LinesProps): ReactElement {
  return (
    <Path
      d={lines.map(pathOf).join('')}
      fill="none"
      stroke={colour}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...rest}
    />
  );
}
