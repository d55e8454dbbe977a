import type { ViewProps } from 'react-native';

import type { Fingers } from './fingers';
import { forEachFinger } from './forEachFinger';

/** Not the responder's events: Fabric releases it when any finger lifts, and the rest go unheard. */
export function fingerEvents(fingers: Fingers, idle?: boolean): ViewProps {
  return {
    onTouchStart: idle ? undefined : forEachFinger((finger, point) => fingers.down(finger, point)),
    onTouchMove: forEachFinger((finger, point) => fingers.move(finger, point)),
    onTouchEnd: forEachFinger((finger, point) => fingers.up(finger, point)),
    onTouchCancel: forEachFinger((finger) => fingers.cancel(finger)),
  };
}
