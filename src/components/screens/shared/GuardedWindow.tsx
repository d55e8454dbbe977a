import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type NativeTouchEvent } from 'react-native';

import { useApp } from '@/store/store';
import { WindowShield } from '@/touch/doubleTap';
import { useLatest } from '@/utils/useLatest';

type TouchListener = (touch: NativeTouchEvent) => void;

const listeners = new Set<{ current: TouchListener }>();

/** Hears every finger that lands. Android sends each to the first one's view, wherever that is. */
export function useWindowTouches(listener: TouchListener): void {
  const latest = useLatest(listener);
  useEffect(() => {
    listeners.add(latest);
    return () => void listeners.delete(latest);
  }, [latest]);
}

const noteUse = (): void => useApp.getState().noteUse();

function onTouchStart({ nativeEvent }: GestureResponderEvent): void {
  noteUse();
  listeners.forEach((listener) => listener.current(nativeEvent));
}

const SIGNS_OF_USE = {
  onTouchStart,
  onMouseDown: noteUse,
  onWheel: noteUse,
  // A key that moves the focus into the page goes down outside it.
  onKeyUpCapture: noteUse,
};

/** Round the whole app: it keeps a pass alive while it is used, and stops a double tap's second half. */
export function GuardedWindow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.window} {...SIGNS_OF_USE}>
      {children}
      <WindowShield />
    </View>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } });
