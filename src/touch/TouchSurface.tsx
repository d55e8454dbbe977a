import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  AppState,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useLatest } from '@/utils/useLatest';

import { claimTouches } from './claimTouches';
import { Contacts } from './contacts';
import { fingerEvents } from './fingerEvents';
import type { Target } from './fingers';
import { useExploring } from './useExploring';

const FingersContext = createContext<Contacts | null>(null);

/** The fingers on the nearest `TouchSurface`. */
export function useContacts(): Contacts | null {
  return useContext(FingersContext);
}

/** Makes something touchable for as long as it is mounted inside a `TouchSurface`. */
export function useTarget(target: Target): void {
  const fingers = useContacts();
  const latest = useLatest(target);
  useLayoutEffect(() => fingers?.add(latest), [fingers, latest]);
}

interface TouchSurfaceProps {
  children: ReactNode;
  /** Fills its parent unless told otherwise. */
  style?: StyleProp<ViewStyle>;
  /** Lets touches through to the views inside it. */
  idle?: boolean;
}

/** The one view that receives a child's touches. Android gives every finger to the first one's view. */
export function TouchSurface({ children, style, idle }: TouchSurfaceProps): ReactElement {
  const [fingers] = useState(() => new Contacts());
  const { width, height } = useWindowDimensions();
  const view = useRef<View>(null);
  const exploring = useExploring();

  useLayoutEffect(() => (idle ? undefined : claimTouches(view.current)), [idle]);
  // After a resize, what a finger held is no longer under it.
  useEffect(() => fingers.cancelAll(), [fingers, width, height]);
  useEffect(() => {
    const listener = AppState.addEventListener('change', () => fingers.cancelAll());
    return () => listener.remove();
  }, [fingers]);

  return (
    <View
      ref={view}
      testID="touch-surface"
      style={[style ?? styles.fill, !idle && !exploring && styles.surface]}
      onStartShouldSetResponder={() => !idle}
      onResponderTerminationRequest={() => false}
      {...fingerEvents(fingers, idle)}
    >
      <FingersContext value={fingers}>{children}</FingersContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  // A piece that goes mid-touch would take its finger's events along. TalkBack cannot see past this.
  surface: { pointerEvents: 'box-only' },
});
