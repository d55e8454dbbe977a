import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Rect } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

import { assistiveButton } from './assistive';
import { isSecondTap } from './doubleTap';
import { useTarget } from './TouchSurface';

interface TapTargetProps {
  /** In window points. Its parent must fill the window. */
  box: Rect;
  label: string;
  testID: string;
  onTouch: () => void;
  children: ReactNode;
}

/** A child's button. It answers on touch-down, however long or wobbly the tap. */
export function TapTarget({ box, label, testID, onTouch, children }: TapTargetProps): ReactElement {
  const [pressed, setPressed] = useState(false);
  useTarget({
    box: () => box,
    press: (point) => {
      if (isSecondTap(point, testID)) return undefined;
      const release = (): void => setPressed(false);
      setPressed(true);
      onTouch();
      return { lift: release, cancel: release };
    },
  });

  return (
    <View
      testID={testID}
      style={[placedAt(box), pressed && styles.pressed]}
      {...assistiveButton(label, onTouch)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ pressed: { transform: [{ scale: 0.94 }] } });
