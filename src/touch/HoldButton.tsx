import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gapTo, rectAround, type Rect } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

import { assistiveButton } from './assistive';
import { REACH } from './fingers';
import { HoldRing } from './HoldRing';
import { useContacts, useTarget } from './TouchSurface';
import { HINT_MS, useHold } from './useHold';

const ABOVE_EVERY_PIECE = Infinity;
const WHOLE_SURFACE: Rect = { x: 0, y: 0, width: 1e6, height: 1e6 };
const DRIFT_BOX = 96;
const FILLING_SIZE = 84;
/** So many fingers, this many points from the button or nearer, are a hand at rest. */
const FINGERS_OF_A_HAND = 3;
const HAND_SPAN = 120;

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

/** Acts once held for `ms`. Lifting, sliding off, a whole hand or leaving the app cancels. */
export function HoldButton(props: HoldButtonProps): ReactElement {
  const { box, ms, label, hint, testID, children } = props;
  const [hold, phase] = useHold(props);
  const contacts = useContacts();

  useTarget({
    box: () => box ?? WHOLE_SURFACE,
    layer: ABOVE_EVERY_PIECE,
    shared: true,
    press: (start) => {
      // The first finger owns the hold; one that brushes past neither restarts nor ends it.
      if (hold.current) return undefined;
      hold.begin();
      const mine = hold.current;
      const bounds = box ?? rectAround(start, DRIFT_BOX);
      const stopWatching = contacts?.watchLandings(() => {
        if (contacts.countWithin(HAND_SPAN, bounds) >= FINGERS_OF_A_HAND) end('cancel');
      });
      const end = (how: 'cancel' | 'letGo'): void => {
        stopWatching?.();
        if (hold.current === mine) hold[how]();
      };
      return {
        move: (point) => gapTo(bounds, point) > REACH && end('cancel'),
        lift: () => end('letGo'),
        cancel: () => end('cancel'),
      };
    },
  });

  // A screen reader cannot keep a finger down: activating runs the full hold, and again cancels.
  const holdHandsFree = (): void => (hold.current ? hold.cancel() : hold.begin());
  const hinting = phase === 'hinting';
  return (
    <View
      testID={testID}
      style={[box ? placedAt(box) : styles.filling, styles.onTop]}
      accessibilityHint={hint}
      {...assistiveButton(label, holdHandsFree)}
    >
      {children}
      {phase !== 'resting' && (
        <HoldRing
          key={phase}
          ms={hinting ? HINT_MS : ms}
          size={box?.width ?? FILLING_SIZE}
          hint={hinting}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  onTop: { zIndex: 1 },
});
