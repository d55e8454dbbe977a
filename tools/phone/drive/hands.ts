// Fingers. `phone.down`, `move`, `up` and `cancel` work one at a time; these are whole gestures.
import type { Point } from '@/utils/geometry';

import type { Finger } from '../host/touches';

import { nodeOf, pointOf } from './eyes';
import { FRAME_MS, phone, wait } from './phone';

/** A `testID`, or a point in the window. */
export type Where = string | Point;

export const HOLD_MS = 2050;

function pointAt(where: Where): Point {
  if (typeof where !== 'string') return where;
  phone.scrollTo(nodeOf(where).tag);
  return pointOf(where);
}

export function land(where: Where): Finger {
  return phone.down(pointAt(where));
}

export function press(where: Where, ms = 80): void {
  const finger = land(where);
  wait(ms);
  phone.up(finger);
  wait(FRAME_MS);
}

/** A step a frame. */
export function slide(finger: Finger, to: Where, steps = 12): void {
  const [from, end] = [{ ...finger }, pointAt(to)];
  for (let step = 1; step <= steps; step += 1) {
    const share = step / steps;
    phone.move(finger, {
      x: from.x + (end.x - from.x) * share,
      y: from.y + (end.y - from.y) * share,
    });
    wait(FRAME_MS);
  }
}

export function drag(from: Where, to: Where): void {
  const finger = land(from);
  wait(100);
  slide(finger, to);
  phone.up(finger);
  wait(FRAME_MS);
}

/** Fingers land together, and after `ms` leave one by one. */
export function slap(points: Point[], ms = 0): void {
  const hand = points.map((point) => phone.down(point));
  wait(ms);
  for (const finger of hand) {
    wait(30);
    phone.up(finger);
  }
}

/** A native slider follows the finger by itself, and tells the app only where it ends up. */
export function setSlider(id: string, value: number): void {
  phone.emit(nodeOf(id), 'topChange', { value, fromUser: true });
  wait(FRAME_MS);
}

/** The keyboard sends the field's whole text after each key. */
export function type(id: string, text: string): void {
  phone.emit(nodeOf(id), 'topFocus', {});
  [...text].forEach((_, index, keys) => {
    const typed = keys.slice(0, index + 1).join('');
    phone.emit(nodeOf(id), 'topChange', { text: typed, eventCount: index + 1 });
    wait(100);
  });
}
