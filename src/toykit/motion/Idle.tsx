import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion, type CSSKeyframesRule } from 'react-native-reanimated';

export type IdleKind = keyof typeof LOOPS;

interface Loop {
  ms: number;
  frames: CSSKeyframesRule;
  origin: string;
}

function loop(
  ms: number,
  halfway: Pick<ViewStyle, 'opacity' | 'transform'>,
  origin = 'center',
): Loop {
  return { ms, origin, frames: css.keyframes({ '50%': halfway }) };
}

const LOOPS = {
  breathe: loop(3400, { transform: [{ scaleY: 1.035 }] }, 'bottom'),
  float: loop(3800, { transform: [{ translateY: -6 }] }),
  drift: loop(16000, { transform: [{ translateX: 22 }] }),
  sway: loop(4600, { transform: [{ rotate: '4deg' }] }, 'bottom'),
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
    <Animated.View
      style={{
        ...style,
        transformOrigin: origin,
        animationName: frames,
        animationDuration: ms,
        animationDelay: Math.round(phase * LATEST_START_MS),
        animationIterationCount: 'infinite',
        animationTimingFunction: 'ease-in-out',
      }}
    >
      {children}
    </Animated.View>
  );
}
