import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { Backdrop } from './Backdrop';
import { Piece } from './Piece';
import { SparkLayer } from './SparkLayer';
import { things } from './things';

/** A module runs when it is first named, so this runs what every toy needs before one opens. */
export function warmUp(): unknown[] {
  return [
    Animated.View,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
    Path,
    Backdrop,
    Piece,
    SparkLayer,
    things,
  ];
}
