import type { Point } from '@/utils/geometry';

const SOFT_STOP_DEGREES = 17;
const HALFWAY_DIFFERENCE = 2.4;

/** Clockwise degrees. Every extra unit tips it further, by a little less each time. */
export function restingAngle(difference: number): number {
  return (SOFT_STOP_DEGREES * difference) / (Math.abs(difference) + HALFWAY_DIFFERENCE);
}

/** How far the right end of the beam is from where it lies when level. The left end mirrors it. */
export function swayAt(degrees: number, arm: number): Point {
  'worklet';
  const radians = (degrees * Math.PI) / 180;
  return { x: arm * (Math.cos(radians) - 1), y: arm * Math.sin(radians) };
}
