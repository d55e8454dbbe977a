import { memo, type ReactElement } from 'react';
import Animated from 'react-native-reanimated';

import { frogBalanceArt } from '@/assets/art/frog_balance';
import { Picture } from '@/components/common/Picture';
import { OWN_LAYER } from '@/toykit/motion/ownLayer';
import { Piece } from '@/toykit/pieces/Piece';
import { orderOf } from '@/toykit/stage/layers';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { offset, rectAround } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

import { SWAY_SHARE, type PondLayout } from './layout';
import type { Side } from './pond';
import type { Beam } from './useBeam';
import type { Speaker } from './useCommentary';

// In the drawings' units: past each pin of the beam, and from the top of the trunk.
const BEAM_OVERHANG = 14;
const TRUNK_PIVOT = 12;
const TRUNK_ISLAND = 148;

interface ScalesProps {
  layout: PondLayout;
  beam: Beam;
  heavier: Side | null;
  speaker: Speaker;
}

const Frame = memo(function Frame({
  layout: { pivot, arm, trunk },
  beam: { tipped },
}: Pick<ScalesProps, 'layout' | 'beam'>): ReactElement {
  const stage = useStage();
  const plank = stage.pick(frogBalanceArt.beam, frogBalanceArt.beam_long);
  const stretch = arm / (plank.width / 2 - BEAM_OVERHANG);
  const box = stage.toWindow(rectAround(pivot, plank.width * stretch, plank.height * stretch));
  const post = frogBalanceArt.trunk;
  const growth = trunk / (TRUNK_ISLAND - TRUNK_PIVOT);
  const middle = offset(pivot, 0, (post.height / 2 - TRUNK_PIVOT) * growth);
  const stem = stage.toWindow(rectAround(middle, post.width * growth, post.height * growth));
  const zIndex = orderOf('back');
  return (
    <>
      <Picture
        art={post}
        width={stem.width}
        placing={{ position: 'absolute', left: stem.x, top: stem.y, zIndex }}
      />
      <Animated.View
        testID="beam"
        style={[placedAt(box), { zIndex: orderOf('ground') }, OWN_LAYER, tipped]}
      >
        <Picture art={plank} width={box.width} />
      </Animated.View>
    </>
  );
});

/** The beam on its trunk. Touched, it rocks and says which side is which. */
export const Scales = memo(function Scales(props: ScalesProps): ReactElement {
  const { layout, beam, heavier, speaker } = props;
  const { pack } = usePlay();
  return (
    <>
      <Frame layout={layout} beam={beam} />
      <Piece
        name="beam"
        label={pack.text(heavier ? 'heavier_side' : 'the_same')}
        sound="knock"
        art={frogBalanceArt.hub}
        at={layout.pivot}
        size={2 * layout.arm - 64}
        height={36}
        layer="ground"
        depth={1}
        reaction="swell"
        onTouch={() => {
          speaker.compare();
          beam.nudge(SWAY_SHARE[heavier ?? 'right']);
        }}
      />
    </>
  );
});
