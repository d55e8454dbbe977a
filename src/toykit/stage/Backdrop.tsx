import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';

import { Grain } from '@/components/common/Grain';
import { colours } from '@/constants/theme';

import { merged, type Sheet } from './sheets';
import { useStage, type Stage } from './stage';

interface BackdropProps {
  colour: string;
  /** Back to front. Declare it outside the component, so that it is cut once for each window size. */
  sheets?: (stage: Stage) => Sheet[];
}

/** The layered paper behind a toy, cut to fit any window. */
export const Backdrop = memo(function Backdrop({ colour, sheets }: BackdropProps): ReactElement {
  const stage = useStage();
  const { x, y, width, height } = stage.bleed;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colour }]} aria-hidden>
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
        {merged(sheets?.(stage) ?? []).map((sheet, index) => (
          <Fragment key={index}>
            {!sheet.flat && <Path d={sheet.path} {...SHADOW} />}
            <Path d={sheet.path} fill={sheet.colour} />
          </Fragment>
        ))}
      </Svg>
      <Grain />
    </View>
  );
});

const SHADOW = {
  fill: colours.shadow,
  fillOpacity: 0.14,
  stroke: colours.shadow,
  strokeOpacity: 0.07,
  strokeWidth: 3.5,
  strokeLinejoin: 'round',
  // A matrix, as text would need the library's parser.
  transform: [1, 0, 0, 1, 0.4, 1],
} satisfies PathProps;
