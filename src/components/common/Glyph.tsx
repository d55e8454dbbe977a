import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { tints } from '@/constants/theme';

const STROKES = {
  back: 'M14.5 5.5 8 12l6.5 6.5',
  forward: 'M9.5 6l6 6-6 6',
  tick: 'M5.5 12.5l4.5 4.5 8.5-9.5',
  plus: 'M12 5.5v13M5.5 12h13',
  minus: 'M5.5 12h13',
  outside: 'M10 6H5v13h13v-5M14 4h6v6M20 4l-9 9',
  bin: 'M4.5 7h15M9.5 7V4.5h5V7M6.5 7l1 12.5h9l1-12.5',
  help: 'M8.3 8.8a3.8 3.8 0 1 1 5.7 3.3c-1.3.8-2 1.3-2 2.6M12 19.2v.1',
  sound: 'M3 10h3l4.5-4v12L6 14H3ZM15 9.5q1.8 2.5 0 5M18.5 6.5q4.5 5.5 0 11',
  quiet: 'M3 10h3l4.5-4v12L6 14H3ZM15.5 9l6 6M21.5 9l-6 6',
} as const;

export type GlyphName = keyof typeof STROKES;

interface GlyphProps {
  name: GlyphName;
  colour?: string;
  size?: number;
}

export function Glyph({ name, colour = tints.outline, size = 22 }: GlyphProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={STROKES[name]}
          fill="none"
          stroke={colour}
          strokeWidth={2.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
