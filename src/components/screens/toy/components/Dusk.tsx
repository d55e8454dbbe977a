import type { ReactElement } from 'react';

import { fadeLevel } from '@/rules/playTime';
import { useApp } from '@/store/store';

// In a file of its own, so that opening a toy does not load React Native's Animated.
import { Nightfall } from './Nightfall';

/** Light and sound sink into Rest's night as the allowance ends, with no countdown. */
export function Dusk(): ReactElement | null {
  const level = useApp((state) => fadeLevel(state.playTime));
  return level < 1 ? <Nightfall level={level} /> : null;
}
