import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Layer } from '@/toykit/stage/layers';
import { centreOf, type Rect } from '@/utils/geometry';

import { Scenery } from './Sprite';

interface ShadeProps {
  box: Rect;
  dark: boolean;
  /** What is on a higher layer stays bright. */
  layer: Layer;
}

/** Dusk that falls over part of the stage. It takes no touch. */
export function Shade({ box, dark, layer }: ShadeProps): ReactElement {
  return (
    <Scenery
      testID={dark ? 'shade-dark' : 'shade-light'}
      at={centreOf(box)}
      size={box.width}
      height={box.height}
      layer={layer}
      opacity={dark ? 0.46 : 0}
      easeMs={600}
    >
      <View style={styles.dusk} />
    </Scenery>
  );
}

const styles = StyleSheet.create({
  dusk: { ...StyleSheet.absoluteFillObject, backgroundColor: '#232A5C' },
});
