/** An answer needs this long with no new touch, both before it and after it. */
export const GATE_CALM_MS = 500;
/** A grown-up may tap twice. A third touch in a row is poking. */
const LONGEST_CALM_RUN = 2;

/** The latest run of touches, each soon after the one before. */
export interface GateTouches {
  lastAt: number;
  run: number;
  /** Whether another finger was down when the last one landed. */
  crowded: boolean;
}

export type GateObjection = 'oneFinger' | 'slowly';

/** A new question begins a run, as a touch would: nobody reads that fast. */
export function touchesAt(askedAt: number): GateTouches {
  return { lastAt: askedAt, run: 1, crowded: false };
}

/** `fingers` counts all that are down, the new one included. */
export function afterTouch({ lastAt, run }: GateTouches, at: number, fingers: number): GateTouches {
  return { lastAt: at, run: at - lastAt < GATE_CALM_MS ? run + 1 : 1, crowded: fingers > 1 };
}

/** Why the last touch cannot be an answer, if it cannot. */
export function objectionTo({ run, crowded }: GateTouches): GateObjection | null {
  if (crowded) return 'oneFinger';
  return run > 1 ? 'slowly' : null;
}

export function isPoking({ run, crowded }: GateTouches): boolean {
  return crowded || run > LONGEST_CALM_RUN;
}
