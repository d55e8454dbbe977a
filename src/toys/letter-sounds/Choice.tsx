import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { assistiveButton } from '@/touch/assistive';
import { orderOf } from '@/toykit/stage/layers';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { useStageTarget } from '@/toykit/stage/useStageTarget';
import { afterFrame } from '@/utils/afterFrame';
import { centreOf, type Point, type Rect } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

import type { Intent } from './Intent';

const SWIPE = 48;
const RISE = 8;

export interface ChoiceProps {
  /** Its test id is `piece-<name>`. */
  name: string;
  label: string;
  box: Rect;
  intent: Intent;
  isRaised?: boolean;
  /** In degrees, while it lies flat. */
  tilt?: number;
  /** On touch-down. Without it, paper rustles. */
  onTouch?: () => void;
  /** On lifting, unless the touch was a swipe or a resting hand. */
  onChoose: (at: Point) => void;
  /** 1 for a swipe to the left, which brings what lies to the right, and -1 for the other. */
  onSwipe?: (way: number) => void;
  children: ReactNode;
}

/** A card or button that changes what is on the board. It answers at once, and acts on lifting. */
export function Choice(props: ChoiceProps): ReactElement {
  const { name, label, box, intent, isRaised, tilt = 0, onTouch, onChoose, onSwipe } = props;
  const { voice } = usePlay();
  const { toWindow, unit } = useStage();
  const [fingers, setFingers] = useState(0);
  const answer = (): void => (onTouch ? voice.withoutSilence(onTouch) : voice.sound('paper'));

  useStageTarget({
    box: () => box,
    layer: orderOf('over'),
    shared: true,
    press: (start) => {
      const touch = intent.touch(start);
      let isOpen = true;
      const end = (act?: () => void): void => {
        if (!isOpen) return;
        isOpen = false;
        afterFrame(() => {
          setFingers((count) => count - 1);
          if (touch.isMeant()) act?.();
        });
      };
      afterFrame(() => {
        setFingers((count) => count + 1);
        if (touch.isStray) voice.sound('tap');
        else answer();
      });
      return {
        move: ({ x, y }) => {
          const across = start.x - x;
          if (Math.abs(across) > Math.max(SWIPE, Math.abs(start.y - y)))
            end(() => onSwipe?.(Math.sign(across)));
        },
        lift: () => end(() => onChoose(start)),
        cancel: () => end(),
      };
    },
  });

  const activate = (): void => {
    answer();
    onChoose(centreOf(box));
  };
  const transform = [
    { translateY: isRaised ? -RISE * unit : 0 },
    { rotate: `${isRaised ? 0 : tilt}deg` },
    { scale: (isRaised ? 1.06 : 1) * (fingers > 0 ? 1.1 : 1) },
  ];
  return (
    <View
      testID={`piece-${name}`}
      style={[placedAt(toWindow(box)), { zIndex: orderOf('over'), transform }]}
      {...assistiveButton(label, activate)}
    >
      {props.children}
    </View>
  );
}
