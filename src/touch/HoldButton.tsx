import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { gapTo, rectAround, type Rect } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';
import { useLatest } from '@/utils/useLatest';

import { assistiveButton } from './assistive';
import { REACH } from './fingers';
import { HoldRing } from './HoldRing';
import { useTarget } from './TouchSurface';

const ABOVE_EVERY_PIECE = 1_000_000;
const WHOLE_SURFACE: Rect = { x: 0, y: 0, width: 1e6, height: 1e6 };
const DRIFT_BOX = 96;

interface HoldButtonProps {
  /**
   * In window points, with a parent that fills the window. Without it the button fills a
   * `TouchSurface` of its own size, which may sit in a scrolling page.
   */
  box?: Rect;
  ms: number;
  label: string;
  hint?: string;
  testID: string;
  onHeld: () => void;
  children: ReactNode;
}

/** Acts once held for `ms`. Lifting, sliding off or leaving the app cancels. */
export function HoldButton(props: HoldButtonProps): ReactElement {
  const { box, ms, label, hint, testID, children } = props;
  const latest = useLatest(props);
  const timer = useRef<ReturnType<typeof setTimeout>>(null);
  const [holding, setHolding] = useState(false);

  const cancel = (): void => {
    if (timer.current) clearTimeout(timer.current);
    timer.current = null;
    setHolding(false);
  };
  const begin = (): void => {
    setHolding(true);
    timer.current = setTimeout(() => {
      cancel();
      latest.current.onHeld();
    }, ms);
  };

  useEffect(() => {
    const listener = AppState.addEventListener('change', cancel);
    return () => {
      listener.remove();
      cancel();
    };
  }, []);

  useTarget({
    box: () => box ?? WHOLE_SURFACE,
    layer: ABOVE_EVERY_PIECE,
    shared: true,
    press: (start) => {
      // The first finger owns the hold; one that brushes past neither restarts nor ends it.
      if (timer.current) return undefined;
      begin();
      const mine = timer.current;
      const end = (): void => {
        if (timer.current === mine) cancel();
      };
      const bounds = box ?? rectAround(start, DRIFT_BOX);
      return { move: (point) => gapTo(bounds, point) > REACH && end(), lift: end, cancel: end };
    },
  });

  // A screen reader cannot keep a finger down: activating runs the full hold, and again cancels.
  const holdHandsFree = (): void => (timer.current ? cancel() : begin());
  return (
    <View
      testID={testID}
      style={[box ? placedAt(box) : styles.filling, styles.onTop]}
      accessibilityHint={hint}
      {...assistiveButton(label, holdHandsFree)}
    >
      {children}
      {holding && <HoldRing ms={ms} />}
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  onTop: { zIndex: 1 },
});
