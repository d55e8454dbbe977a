import type { GestureResponderEvent, ViewProps } from 'react-native';

import type { Fingers } from './fingers';
import { forEachFinger } from './forEachFinger';

/** In a browser the responder lasts until the last finger lifts, and it follows a mouse too. */
export function fingerEvents(fingers: Fingers): ViewProps {
  // A cancelled touch also reports an end, just before it terminates, and must not count as a lift.
  // So the last finger lifts on release instead.
  const liftFingers = forEachFinger((finger, point) => fingers.up(finger, point));
  const endFingers = (event: GestureResponderEvent): void => {
    if (event.nativeEvent.touches.length > 0) liftFingers(event);
  };
  return {
    onResponderStart: forEachFinger((finger, point) => fingers.down(finger, point)),
    onResponderMove: forEachFinger((finger, point) => fingers.move(finger, point)),
    onResponderEnd: endFingers,
    onResponderRelease: liftFingers,
    onResponderTerminate: () => fingers.cancelAll(),
  };
}
