import Animated, { css, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { runOnUI } from 'react-native-worklets';

import type { ToyId } from '@/rules/catalogue';
import type { Language } from '@/rules/language';
import { KIT_PARTS } from '@/toykit/host/kitParts';
import { prepareToys } from '@/toys/ToyPlayer';
import { toyNamed } from '@/toys/toys';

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
    () => ToyScreen,
    ...KIT_PARTS,
    ...shelf.map((id) => () => toyNamed(id)),
  ];
}
