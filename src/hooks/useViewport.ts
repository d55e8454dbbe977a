import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Rect } from '@/utils/geometry';

import { useWindowSize } from './useWindowSize';

const TALL = { width: 360, height: 640 };
const WIDE = { width: 720, height: 480 };

export interface Viewport {
  width: number;
  height: number;
  /** The part of the window clear of notches and system bars. */
  safe: Rect;
  wide: boolean;
  /** Points to a unit. The safe area holds at least 360×640 units, or 720×480 when wide. */
  unit: number;
}

export function useViewport(): Viewport {
  const { width, height } = useWindowSize();
  const { left, top, right, bottom } = useSafeAreaInsets();

  return useMemo(() => {
    const safe = { x: left, y: top, width: width - left - right, height: height - top - bottom };
    const wide = safe.width > safe.height;
    const least = wide ? WIDE : TALL;
    const unit = Math.min(safe.width / least.width, safe.height / least.height);
    return { width, height, safe, wide, unit };
  }, [width, height, left, top, right, bottom]);
}
