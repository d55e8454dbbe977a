import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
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

const STILL = loop(1, { opacity: 1 });
/** Loops start from rest at different moments, so that neighbours are out of step. */
const LATEST_START_MS = 2500;

/** A browser pays for each loop on every frame, so a toy pauses them during a larger movement. */
export const IdlePaused = createContext(false);

interface IdleProps {
  kind: IdleKind;
  children: ReactNode;
}

/** A slow loop that costs the JavaScript thread nothing. Reduce Motion stills it. */
export function Idle({ kind, children }: IdleProps): ReactElement {
  const paused = useContext(IdlePaused);
  // A breath is small enough to end unseen, which frees its layer too. The rest wait where they are.
  const ended = paused && kind === 'breathe';
  const { ms, frames, origin } = ended ? STILL : LOOPS[kind];
  const [phase] = useState(Math.random);
  if (useReducedMotion()) return <>{children}</>;

  return (
    <Animated.View
      style={{
        transformOrigin: origin,
        animationName: frames,
        animationDuration: ms,
        animationDelay: ended ? 0 : Math.round(phase * LATEST_START_MS),
        animationIterationCount: ended ? 1 : 'infinite',
        animationPlayState: paused && !ended ? 'paused' : 'running',
        animationTimingFunction: 'ease-in-out',
      }}
    >
      {children}
    </Animated.View>
  );
}
