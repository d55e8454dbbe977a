import { memo, useCallback, useState, type ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { frogBalanceArt } from '@/assets/art/frog_balance';
import { Picture } from '@/components/common/Picture';
import { OWN_LAYER } from '@/toykit/motion/ownLayer';
import { Piece } from '@/toykit/pieces/Piece';
import { Scenery, stackingOf } from '@/toykit/pieces/Sprite';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { offset, rectAround, type Point } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';
import { useLatest } from '@/utils/useLatest';

import { padCentre, type PondLayout } from './layout';
import { Pad } from './Pad';
import { difference, shownTotal, SIDES, type Pond, type Side } from './pond';
import { restingAngle, swayAt } from './tilt';
import type { Beam } from './useBeam';
import type { Commentary } from './useCommentary';
import type { Gaze } from './useGaze';

/** The beam's drawing is this much longer than the span between its pins. */
const BEAM_OVERHANG = 220 / 194;

interface ScalesProps {
  pond: Pond;
  layout: PondLayout;
  beam: Beam;
  gaze: Gaze;
  commentary: Commentary;
}

const Plank = memo(function Plank({
  layout: { pivot, arm },
  beam: { angle },
}: Pick<ScalesProps, 'layout' | 'beam'>): ReactElement {
  const length = 2 * arm * BEAM_OVERHANG;
  const box = useStage().toWindow(rectAround(pivot, length, (length * 64) / 220));
  const tipped = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  const zIndex = stackingOf({ at: pivot, size: length, layer: -2 });
  return (
    <Animated.View testID="beam" style={[placedAt(box), { zIndex }, OWN_LAYER, tipped]}>
      <Picture art={frogBalanceArt.beam} width={box.width} />
    </Animated.View>
  );
});

/** The beam on its trunk, with a level pad and a total at each end. */
export function Scales({ pond, layout, beam, gaze, commentary }: ScalesProps): ReactElement {
  const { pack, sparks, voice } = usePlay();
  // A new object each time a pad is called the heavier, so that it swells each time.
  const [heavier, setHeavier] = useState<{ side: Side } | null>(null);
  const { pivot, arm } = layout;
  const count = useLatest(commentary.count);
  const onCount = useCallback((side: Side) => count.current(side), [count]);
  const lean = difference(pond);
  const verdict = lean === 0 ? 'the_same' : 'heavier_side';

  const compare = (finger: Point): void => {
    const side = lean > 0 ? 'right' : 'left';
    const pad = offset(padCentre(layout, side), 0, Math.abs(swayAt(restingAngle(lean), arm).y));
    voice.say(verdict);
    beam.nudge(Math.sign(lean) || 1);
    gaze.watch(lean === 0 ? finger : pad);
    setHeavier(lean === 0 ? null : { side });
    if (lean !== 0) sparks.ripple(pad);
  };

  return (
    <>
      <Scenery art={frogBalanceArt.trunk} at={offset(pivot, 0, 50)} size={104} layer={-3} />
      <Plank layout={layout} beam={beam} />
      <Piece
        name="beam"
        label={pack.text(verdict)}
        sound="knock"
        art={frogBalanceArt.hub}
        at={pivot}
        size={2 * arm}
        height={32}
        layer={-1}
        reaction="swell"
        onTouch={compare}
      />
      {SIDES.map((side) => (
        <Pad
          key={side}
          total={shownTotal(pond, side)}
          called={heavier?.side === side && heavier}
          sway={beam.sway}
          {...{ side, layout, onCount }}
        />
      ))}
    </>
  );
}
