import { useRef, type RefObject } from 'react';
import type { GestureResponderEvent, View, ViewProps } from 'react-native';

import { gapTo } from '@/utils/geometry';

interface LoneFinger {
  /** For a view that holds the card and everything round it. */
  watch: Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;
  /** False from the moment a second finger lands until all have lifted. */
  isAlone: () => boolean;
}

/** Tells a grown-up's one finger from a child's whole hand. */
export function useLoneFinger(card: RefObject<View | null>, onOutside: () => void): LoneFinger {
  const crowded = useRef(false);

  const onTouchStart = ({ nativeEvent }: GestureResponderEvent): void => {
    crowded.current = nativeEvent.touches.length > 1;
    if (!crowded.current) return;
    // Android sends later fingers to the first one's view, so the backdrop never sees them.
    const points = Array.from(nativeEvent.changedTouches, (at) => ({ x: at.pageX, y: at.pageY }));
    card.current?.measure((_x, _y, width, height, x, y) => {
      if (points.some((point) => gapTo({ x, y, width, height }, point) > 0)) onOutside();
    });
  };
  const onTouchEnd = ({ nativeEvent }: GestureResponderEvent): void => {
    if (nativeEvent.touches.length === 0) crowded.current = false;
  };

  return {
    watch: { onTouchStart, onTouchEnd, onTouchCancel: onTouchEnd },
    isAlone: () => !crowded.current,
  };
}
