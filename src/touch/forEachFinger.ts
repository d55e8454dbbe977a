import type { GestureResponderEvent } from 'react-native';

import type { Point } from '@/utils/geometry';

export function forEachFinger(
  handle: (finger: number, point: Point) => void,
): (event: GestureResponderEvent) => void {
  // Android measures locationX from the first finger's view, so only page coordinates are sound.
  return ({ nativeEvent }) =>
    nativeEvent.changedTouches.forEach((touch) =>
      handle(Number(touch.identifier), { x: touch.pageX, y: touch.pageY }),
    );
}
