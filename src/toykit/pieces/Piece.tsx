import { useImperativeHandle, useLayoutEffect, useState, type ReactElement } from 'react';

import { useMotion, type Hand } from '@/toykit/motion/useMotion';
import { wakeSoon } from '@/toykit/motion/waking';
import { orderOf } from '@/toykit/stage/layers';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { useStageTarget } from '@/toykit/stage/useStageTarget';

import { Handler, SMALLEST_TARGET } from './Handler';
import { heightOf, lookOf } from './look';
import { viewFor } from './Moving';
import type { PieceProps } from './pieceProps';
import { stackingOf } from './Sprite';

/** Above every spot, so that a picked piece can always be touched again. */
const IN_HAND = orderOf('hand', 1);
const UNTOUCHED: Hand = { held: false };
const CARRIED: Hand = { held: true };

/** A thing to touch. It answers on touch-down with its reaction, sound and word. */
export function Piece(props: PieceProps): ReactElement {
  const { name, word, disabled } = props;
  const play = usePlay();
  const { unit } = useStage();
  const [hand, setHand] = useState(UNTOUCHED);
  const [picked, setPicked] = useState(false);
  const motion = useMotion(props, heightOf(props), props.carried ? CARRIED : hand);
  const [handler] = useState(() => new Handler(props, play, motion, setHand, setPicked));
  const lifted = picked ? 'picked' : hand.held ? 'held' : undefined;
  const order = lifted ? IN_HAND : stackingOf(props);

  useImperativeHandle(props.motionRef, () => motion, [motion]);
  useLayoutEffect(() => {
    handler.update(props, order, unit);
    motion.setLifted(!!lifted);
  });
  useLayoutEffect(() => {
    const stopWaiting = wakeSoon(motion);
    return () => {
      stopWaiting();
      handler.putDown();
    };
  }, [motion, handler]);
  useStageTarget(handler);

  const Moving = viewFor(motion);
  return (
    <Moving
      {...lookOf(props)}
      motion={motion}
      zIndex={order}
      smallest={SMALLEST_TARGET}
      lifted={lifted}
      sway={props.swayShare ? props.sway : undefined}
      testID={disabled ? undefined : `piece-${name}`}
      label={props.label ?? play.pack.text(word ?? '')}
      onActivate={disabled ? undefined : handler.activate}
    />
  );
}
