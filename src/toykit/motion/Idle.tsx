import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { css, useReducedMotion, type CSSKeyframesRule } from 'react-native-reanimated';

import { AnimatedBox } from './AnimatedBox';

export type IdleKind = keyof typeof LOOPS;

interface Loop {
  ms: number;
  frames: CSSKeyframesRule;
  origin: ViewStyle;
}

function loop(
  ms: number,
  halfway: Pick<ViewStyle, 'opacity' | 'transform'>,
  origin: ViewStyle = {},
): Loop {
  return { ms, origin, frames: css.keyframes({ '50%': halfway }) };
}

const STANDING: ViewStyle = { transformOrigin: ['50%', '100%', 0] };

const LOOPS = {
  breathe: loop(3400, { transform: [{ scaleY: 1.035 }] }, STANDING),
  float: loop(3800, { transform: [{ translateY: -6 }] }),
  drift: loop(16000, { transform: [{ translateX: 22 }] }),
  sway: loop(4600, { transform: [{ rotate: '4deg' }] }, STANDING),
  twinkle: loop(3000, { opacity: 0.5, transform: [{ scale: 0.85 }] }),
};

/** Loops start from rest at different moments, so that neighbours are out of step. */
const LATEST_START_MS = 2500;

interface IdleProps {
  kind: IdleKind;
  style?: ViewStyle;
  children: ReactNode;
}

/** A slow loop that costs the JavaScript thread nothing. Reduce Motion stills it. */
export function Idle({ kind, style, children }: IdleProps): ReactElement {
  const { ms, frames, origin } = LOOPS[kind];
  const [phase] = useState(Math.random);
  if (useReducedMotion()) return <View style={style}>{children}</View>;

  return (
    <AnimatedBox
      still={[style, origin]}
      style={{
        animationName: frames,
        animationDuration: ms,
        animationDelay: Math.round(phase * LATEST_START_MS),
        animationIterationCount: 'infinite',
        animationTimingFunction: 'ease-in-out',
      }}
    >
      {children}
    </AnimatedBox>
  );
}
