import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useMotion, type MotionProps } from '@/toykit/motion/useMotion';
import { orderOf, type Layer } from '@/toykit/stage/layers';
import { useStage } from '@/toykit/stage/stage';
import { rectAround, type Point } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

import { Figure } from './Figure';
import { heightOf, lookOf, type Look } from './look';
import { viewFor } from './Moving';

export interface Placing extends Pick<MotionProps, 'at'> {
  /** A higher layer is drawn in front and wins touches. */
  layer?: Layer;
  /** The order within a layer. By default, what stands lower on the stage is in front. */
  depth?: number;
  testID?: string;
}

export type SpriteProps = Look & Placing & MotionProps;

export function stackingOf(props: Look & Placing): number {
  const { layer, at, depth = at.y + heightOf(props) / 2 } = props;
  return orderOf(layer, depth);
}

/** A picture that can travel and react, but not be touched. */
export function Sprite(props: SpriteProps): ReactElement {
  const motion = useMotion(props, heightOf(props));
  const Moving = viewFor(motion);
  return (
    <Moving
      {...lookOf(props)}
      motion={motion}
      sway={props.swayShare ? props.sway : undefined}
      zIndex={stackingOf(props)}
      testID={props.testID}
    />
  );
}

/** A picture that stays where it is. It is much cheaper than a `Sprite`. */
export function Scenery(props: Look & Placing): ReactElement {
  const { at, testID } = props;
  return (
    <Standing {...lookOf(props)} x={at.x} y={at.y} zIndex={stackingOf(props)} testID={testID} />
  );
}

const Standing = memo(function Standing({
  x,
  y,
  zIndex,
  testID,
  ...look
}: Look & Point & { zIndex: number; testID?: string }): ReactElement {
  const box = useStage().toWindow(rectAround({ x, y }, look.size, heightOf(look)));
  return (
    <View testID={testID} style={[placedAt(box), { zIndex }]}>
      <Figure {...look} />
    </View>
  );
});
