import Animated, { css, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { runOnUI } from 'react-native-worklets';

import type { ToyId } from '@/rules/catalogue';
import type { Language } from '@/rules/language';
import { ToyStage } from '@/toykit/host/ToyStage';
import { Piece } from '@/toykit/pieces/Piece';
import { prepareToys } from '@/toys/ToyPlayer';
import { toys } from '@/toys/toys';

import { ToyScreen } from './ToyScreen';

/** A module runs when it is first named, so naming one is all that a step has to do. */
export function warmingSteps(language: Language, shelf: ToyId[]): (() => unknown)[] {
  return [
    () => runOnUI,
    () => css,
    () => [useSharedValue, useAnimatedStyle],
    () => Animated.View,
    () => Svg,
    () => prepareToys(language),
    () => [ToyScreen, ToyStage, Piece],
    ...shelf.map((id) => toys[id]),
  ];
}
