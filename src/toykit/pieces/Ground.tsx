import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { assistiveButton } from '@/touch/assistive';
import type { Grip } from '@/touch/fingers';
import { orderOf, type Layer } from '@/toykit/stage/layers';
import { useStage } from '@/toykit/stage/stage';
import { useStageTarget } from '@/toykit/stage/useStageTarget';
import { centreOf, type Point, type Rect } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

interface GroundProps {
  /** Its test id is `piece-<name>`. */
  name: string;
  label: string;
  box: Rect;
  /** The higher wins where two grounds overlap. */
  layer?: Layer;
  /** Called for each finger. Return a grip to follow it. */
  onPress: (finger: Point) => Grip | void;
  /** Drawn behind every sprite. */
  children?: ReactNode;
}

/** A surface for many fingers at once, such as water, sand or paper. Pieces near a touch win it. */
export function Ground({ name, label, box, layer, onPress, children }: GroundProps): ReactElement {
  const stage = useStage();
  useStageTarget({
    box: () => box,
    press: onPress,
    layer: orderOf(layer),
    ground: true,
    shared: true,
  });
  const activate = (): void => onPress(centreOf(box))?.lift?.(centreOf(box));

  return (
    <View
      testID={`piece-${name}`}
      style={placedAt(stage.toWindow(box))}
      {...assistiveButton(label, activate)}
    >
      {children}
    </View>
  );
}
