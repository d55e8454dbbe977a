import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

import { gapTo, rectAround, type Point, type Rect } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

import { claimTouches } from './claimTouches';

const DOUBLE_TAP_MS = 450;
/** How far from the first tap the second may land, as the side of a square. */
const DOUBLE_TAP_BOX = 64;
/** What appears later than this after a tap is past the reach of its double. */
const LATEST_EFFECT_MS = 1000;

interface FirstTap {
  box: Rect;
  at: number;
  control: unknown;
}

let lastTap: FirstTap | null = null;
const useShielded = create<{ tap: FirstTap | null }>(() => ({ tap: null }));

function noteTap(point: Point, control: unknown): void {
  lastTap = { box: rectAround(point, DOUBLE_TAP_BOX), at: performance.now(), control };
}

function tapWithin(ms: number): FirstTap | null {
  return lastTap && performance.now() - lastTap.at < ms ? lastTap : null;
}

/** For a child's buttons: whether this touch doubles one that put another button under it. */
export function isSecondTap(point: Point, control: unknown): boolean {
  const first = tapWithin(DOUBLE_TAP_MS);
  if (first && first.control !== control && gapTo(first.box, point) === 0) return true;
  noteTap(point, control);
  return false;
}

/** Gives the function to tell of each tap on a control. If one removes it, its place is shielded. */
export function useShieldOnRemoval(): (point: Point) => void {
  const control = useRef(null);
  useLayoutEffect(
    () => () => {
      const tap = tapWithin(LATEST_EFFECT_MS);
      if (tap?.control === control) useShielded.setState({ tap });
    },
    [],
  );
  return (point) => noteTap(point, control);
}

/** The same for a grown-up's button, as a wrapper of its `onPress`. */
export function useShieldedPress(onPress: () => void): (event?: GestureResponderEvent) => void {
  const tapped = useShieldOnRemoval();
  return (event) => {
    // A key or a screen reader presses at no place.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (x && y) tapped({ x, y });
    else lastTap = null;
    onPress();
  };
}

/** Takes the touches in one small place, for as long as a second tap may come. */
function Shield({ box }: { box: Rect }): ReactElement | null {
  const [up, setUp] = useState(true);
  const view = useRef<View>(null);
  useLayoutEffect(() => claimTouches(view.current), []);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!up) return null;
  return (
    <View
      ref={view}
      testID="double-tap-shield"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[placedAt(box), styles.onTop]}
    />
  );
}

/** Goes last in the window, over whatever took the place of a pressed button. */
export function WindowShield(): ReactElement | null {
  const tap = useShielded((state) => state.tap);
  return tap && <Shield key={tap.at} box={tap.box} />;
}

/** Goes last in a modal, over the place of the tap that opened it. */
export function ModalShield(): ReactElement | null {
  const [tap] = useState(() => tapWithin(LATEST_EFFECT_MS));
  return tap && <Shield box={tap.box} />;
}

const styles = StyleSheet.create({ onTop: { zIndex: 1 } });
