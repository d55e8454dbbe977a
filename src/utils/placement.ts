import { StyleSheet, type ViewStyle } from 'react-native';

import type { Rect } from './geometry';

/** The style that puts a view at a rectangle, with its content centred. */
export function placedAt({ x, y, width, height }: Rect): ViewStyle[] {
  return [styles.placed, { left: x, top: y, width, height }];
}

const styles = StyleSheet.create({
  placed: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
