import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours } from '@/constants/theme';
import { Writing } from '@/toykit/pieces/Writing';
import { TOP_BAR, useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { placedAt } from '@/utils/placement';
import { useDeferredStore } from '@/utils/useDeferredStore';

const LONG_TEXT = 12;

/** What was just said, beside the home button. */
export function Caption(): ReactElement {
  const stage = useStage();
  const text = useDeferredStore(usePlay().voice.caption);
  const isLong = typeof text === 'string' && text.length > LONG_TEXT;
  const right = isLong && !stage.wide ? 8 : TOP_BAR;
  const strip = { x: TOP_BAR, y: 4, width: stage.width - TOP_BAR - right, height: TOP_BAR - 4 };

  return (
    <View style={placedAt(stage.toWindow(strip))}>
      <View
        style={[styles.card, { paddingHorizontal: 16 * stage.unit, opacity: text ? 1 : 0 }]}
        aria-hidden={!text}
      >
        <Writing testID="caption" size={isLong ? 20 : 26}>
          {text}
        </Writing>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: '100%',
    paddingVertical: 4,
    borderRadius: 20,
    backgroundColor: colours.card,
    boxShadow: `0 2px 3px ${colours.shadow}40`,
  },
});
