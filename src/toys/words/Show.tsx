import { memo, type ReactElement } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { REACTION_MS } from '@/toykit/motion/reaction';
import { Ground } from '@/toykit/pieces/Ground';
import { usePlay } from '@/toykit/stage/toy';
import { afterFrame } from '@/utils/afterFrame';
import type { Rect } from '@/utils/geometry';

import { Theatre } from './Theatre';
import { useShow } from './useShow';

const NUDGE = { duration: REACTION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

interface ShowProps {
  word: string;
  box: Rect;
  alive: boolean;
  curtained: boolean;
  isHushed: () => boolean;
  onTouch: () => void;
}

/** The picture in its theatre. It says its word when touched, and performs once that is built. */
export const Show = memo(function Show({
  word,
  box,
  alive,
  curtained,
  isHushed,
  onTouch,
}: ShowProps): ReactElement {
  const { voice, pack } = usePlay();
  const nudge = useSharedValue(1);
  const show = useShow(word, alive, box);

  const answer = (): void => {
    if (alive) show.encore();
    if (isHushed()) voice.sound('tap');
    else voice.say(word);
    nudge.set(0);
    nudge.set(withTiming(1, NUDGE));
    onTouch();
  };

  return (
    <Ground
      name="picture-0"
      label={pack.text(word)}
      box={box}
      onPress={() => voice.withoutSilence(() => afterFrame(answer))}
    >
      <Theatre shows={show.count} width={box.width} {...{ word, curtained, nudge }} />
    </Ground>
  );
});
