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
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { Point } from '@/utils/geometry';
import { useLatest } from '@/utils/useLatest';

import { claimTouches } from './claimTouches';
import { Fingers, type Target } from './fingers';

const FingersContext = createContext<Fingers | null>(null);

/** Makes something touchable for as long as it is mounted inside a `TouchSurface`. */
export function useTarget(target: Target): void {
  const fingers = useContext(FingersContext);
  const latest = useLatest(target);
  useLayoutEffect(() => fingers?.add(latest), [fingers, latest]);
}

function forEachFinger(
  handle: (finger: number, point: Point) => void,
): (event: GestureResponderEvent) => void {
  // Android measures locationX from the first finger's view, so only page coordinates are sound.
  return ({ nativeEvent }) =>
    nativeEvent.changedTouches.forEach((touch) =>
      handle(Number(touch.identifier), { x: touch.pageX, y: touch.pageY }),
    );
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
  const [fingers] = useState(() => new Fingers());
  const { width, height } = useWindowDimensions();
  const view = useRef<View>(null);

  useLayoutEffect(() => (idle ? undefined : claimTouches(view.current)), [idle]);
  // After a resize, what a finger held is no longer under it.
  useEffect(() => fingers.cancelAll(), [fingers, width, height]);
  useEffect(() => {
    const listener = AppState.addEventListener('change', () => fingers.cancelAll());
    return () => listener.remove();
  }, [fingers]);

  // A cancelled touch also reports an end, just before it terminates, and must not count as a lift.
  // So the last finger lifts on release instead.
  const liftFingers = forEachFinger((finger, point) => fingers.up(finger, point));
  const endFingers = (event: GestureResponderEvent): void => {
    if (event.nativeEvent.touches.length > 0) liftFingers(event);
  };
  return (
    <View
      ref={view}
      testID="touch-surface"
      style={[style ?? styles.fill, !idle && styles.surface]}
      onStartShouldSetResponder={() => !idle}
      onResponderTerminationRequest={() => false}
      onResponderStart={forEachFinger((finger, point) => fingers.down(finger, point))}
      onResponderMove={forEachFinger((finger, point) => fingers.move(finger, point))}
      onResponderEnd={endFingers}
      onResponderRelease={liftFingers}
      onResponderTerminate={() => fingers.cancelAll()}
    >
      <FingersContext value={fingers}>{children}</FingersContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  surface: { pointerEvents: 'box-only' },
});
