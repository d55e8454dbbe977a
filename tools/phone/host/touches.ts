// Fingers as each phone reports them, after RCTSurfaceTouchHandler.mm, JSTouchDispatcher.kt and
// TouchesHelper.kt.
import { gapTo, type Point } from '@/utils/geometry';

import { clock } from './clock';
import { IOS } from './device';
import { emit } from './fabric';
import { layout, placedView, type PlacedView } from './layout';
import { isModal, nodes } from './tree';

export interface Finger extends Point {
  identifier: number;
  view: PlacedView;
}

let fingers: Finger[] = [];

function frontWindow(): PlacedView {
  const modal = nodes().findLast(isModal);
  return (modal && placedView(modal.tag)) ?? layout();
}

export function viewAt(point: Point, view = frontWindow()): PlacedView | undefined {
  const { pointerEvents, overflow, display } = view.props;
  const inside = gapTo(view.rect, point) === 0;
  if (display === 'none' || pointerEvents === 'none') return undefined;
  if (!inside && (overflow === 'hidden' || overflow === 'scroll')) return undefined;
  const frontFirst = (pointerEvents === 'box-only' ? [] : view.children)
    .map((child, order) => ({ child, order, z: Number(child.props.zIndex ?? 0) }))
    .sort((a, b) => b.z - a.z || b.order - a.order);
  for (const { child } of frontFirst) {
    const hit = viewAt(point, child);
    if (hit) return hit;
  }
  return inside && pointerEvents !== 'box-none' ? view : undefined;
}

function touchOf({ identifier, view, x, y }: Finger): object {
  return {
    identifier,
    target: view.tag,
    pageX: x,
    pageY: y,
    locationX: x - view.rect.x,
    locationY: y - view.rect.y,
    timestamp: clock.now,
  };
}

/** Android sends an event for each changed finger, and no `targetTouches`. */
function send(type: string, changed: Finger[], before = fingers): void {
  for (const finger of changed) {
    const sameView = before.filter(({ view }) => view.tag === finger.view.tag);
    emit(finger.view, type, {
      ...touchOf(finger),
      touches: fingers.map(touchOf),
      changedTouches: changed.map(touchOf),
      ...(IOS && { targetTouches: sameView.map(touchOf) }),
    });
  }
}

function end(type: string, finger: Finger): void {
  const before = fingers;
  fingers = fingers.filter((other) => other !== finger);
  if (before.includes(finger)) send(type, [finger], before);
}

export function down({ x, y }: Point): Finger {
  const taken = fingers.map((finger) => finger.identifier);
  let identifier = 0;
  while (taken.includes(identifier)) identifier += 1;
  // Android gives every finger to the view that the first one landed on.
  const view = (IOS ? undefined : fingers[0]?.view) ?? viewAt({ x, y }) ?? layout();
  const finger = { identifier, view, x, y };
  fingers = [...fingers, finger];
  send('topTouchStart', [finger]);
  return finger;
}

export function move(finger: Finger, { x, y }: Point): void {
  Object.assign(finger, { x, y });
  if (fingers.includes(finger)) send('topTouchMove', IOS ? [finger] : fingers);
}

export function up(finger: Finger): void {
  end('topTouchEnd', finger);
}

/** Android cannot cancel one finger of several: a rejected palm reaches the app as a lift. */
export function cancel(finger: Finger): void {
  end(IOS || fingers.length === 1 ? 'topTouchCancel' : 'topTouchEnd', finger);
}

/** The system takes every touch, as for one of its own gestures. */
export function cancelAll(): void {
  const before = fingers;
  fingers = [];
  send('topTouchCancel', before, before);
}
