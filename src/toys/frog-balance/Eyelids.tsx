import { memo, useState, type ReactElement } from 'react';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { frogBalanceArt } from '@/assets/art/frog_balance';
import { useStage } from '@/toykit/stage/stage';

import type { FrogWeight } from './weights';

/** Each frog has its own pace between these, so that no two stay in step. */
const QUICKEST_MS = 3600;
const SLOWEST_MS = 5600;

const BLINK = css.keyframes({
  '0%': { opacity: 0 },
  '1%': { opacity: 1 },
  '4%': { opacity: 1 },
  '5%': { opacity: 0 },
  '100%': { opacity: 0 },
});

interface EyelidsProps {
  weight: FrogWeight;
  /** The frog's, in stage units. */
  width: number;
}

/** Shut eyes over a seated frog's open ones, shown by a loop that costs the JavaScript thread nothing. */
export const Eyelids = memo(function Eyelids({ weight, width }: EyelidsProps): ReactElement | null {
  const { unit } = useStage();
  const [pace] = useState(Math.random);
  const [phase] = useState(Math.random);
  if (useReducedMotion()) return null;

  const lids = frogBalanceArt[`lids_${weight}`];
  const everyMs = Math.round(QUICKEST_MS + pace * (SLOWEST_MS - QUICKEST_MS));
  // A `Picture` would need a second native view round it to animate.
  return (
    <Animated.Image
      testID="eyelids"
      aria-hidden
      source={lids.source}
      style={{
        position: 'absolute',
        left: 0,
        top: 0,
        width: width * unit,
        height: (width * unit * lids.height) / lids.width,
        opacity: 0,
        animationName: BLINK,
        animationDuration: everyMs,
        animationDelay: Math.round(phase * everyMs),
        animationIterationCount: 'infinite',
      }}
    />
  );
});
