import { useState, type ReactElement, type ReactNode } from 'react';
import Animated, { useReducedMotion, type CSSAnimationKeyframes } from 'react-native-reanimated';

export type IdleKind = keyof typeof LOOPS;

interface Loop {
  ms: number;
  frames: CSSAnimationKeyframes;
  origin?: string;
}

const LOOPS = {
  breathe: { ms: 3400, origin: 'bottom', frames: { '50%': { transform: [{ scaleY: 1.035 }] } } },
  float: { ms: 3800, frames: { '50%': { transform: [{ translateY: -6 }] } } },
  drift: { ms: 16000, frames: { '50%': { transform: [{ translateX: 22 }] } } },
  sway: { ms: 4600, origin: 'bottom', frames: { '50%': { transform: [{ rotate: '4deg' }] } } },
  twinkle: { ms: 3000, frames: { '50%': { opacity: 0.5, transform: [{ scale: 0.85 }] } } },
} satisfies Record<string, Loop>;

interface IdleProps {
  kind: IdleKind;
  children: ReactNode;
}

/** A slow loop that costs the JavaScript thread nothing. Reduce Motion stills it. */
export function Idle({ kind, children }: IdleProps): ReactElement {
  const { ms, frames, origin }: Loop = LOOPS[kind];
  const [phase] = useState(Math.random);
  if (useReducedMotion()) return <>{children}</>;

  return (
    <Animated.View
      style={{
        transformOrigin: origin ?? 'center',
        animationName: frames,
        animationDuration: ms,
        animationDelay: -Math.round(phase * ms),
        animationIterationCount: 'infinite',
        animationTimingFunction: 'ease-in-out',
      }}
    >
      {children}
    </Animated.View>
  );
}
