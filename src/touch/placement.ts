import type { ViewStyle } from 'react-native';

import type { Rect } from './geometry';

/** The style that puts a view at a rectangle, with its content centred. */
export function placedAt({ x, y, width, height }: Rect): ViewStyle {
  return {
    position: 'absolute',
    left: x,
    top: y,
    width,
    height,
    alignItems: 'center',
    justifyContent: 'center',
  };
}
