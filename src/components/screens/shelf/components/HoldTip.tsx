import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Copy } from '@/components/common/Copy';
import { CARD_FRAME, chunky } from '@/components/common/outlines';
import { LARGEST_TEXT } from '@/components/screens/shared/Heading';
import type { Room } from '@/components/screens/shared/shelfLayout';
import { colours, radius, size, space, tints } from '@/constants/theme';
import { useMenuText } from '@/i18n/menus/useMenuText';
import { useApp } from '@/store/store';
import { assistiveButton } from '@/touch/assistive';
import { useTarget } from '@/touch/TouchSurface';
import { centreOf, inset, type Rect } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

const WIDEST = 480;
const POINTER = 18;
const HALO = 3;

interface HoldTipProps {
  room: Room;
  /** Where the card came to lie, once its text has been laid out. */
  box: Rect | null;
  onLaidOut: (box: Rect) => void;
}

/** Teaches the hold. The shelves make room for it, so it covers no toy. A touch on it puts it away. */
export function HoldTip({ room, box, onLaidOut }: HoldTipProps): ReactElement {
  const t = useMenuText();
  const dismiss = useApp((state) => state.dismissHoldTip);
  useTarget({ box: () => box, reach: 0, press: () => void dismiss() });

  const area = inset(room.shelves, 6, room.low ? 4 : POINTER);
  const width = Math.min(area.width, WIDEST);
  const left = area.x + area.width - width;
  const button = centreOf(room.grownups);
  const pointer = room.low
    ? { left: left + width - POINTER / 2 - 1, top: button.y - POINTER / 2 }
    : { left: button.x - POINTER / 2, top: area.y - POINTER / 2 + 1 };
  const capped = { maxFontSizeMultiplier: LARGEST_TEXT };

  return (
    <>
      <View style={[placedAt(inset(room.grownups, -HALO, -HALO)), styles.halo]} />
      <View
        testID="hold-tip"
        onLayout={({ nativeEvent }) => onLaidOut(nativeEvent.layout)}
        style={[styles.card, { left, top: area.y, width }]}
      >
        <View style={styles.words}>
          <Copy kind="heading" {...capped}>
            {t('tip.title')}
          </Copy>
          <Copy kind="note" colour={colours.ink} {...capped}>
            {t('tip.detail')}
          </Copy>
        </View>
        <View
          testID="hold-tip-done"
          style={styles.done}
          {...assistiveButton(t('tip.done'), dismiss)}
        >
          <Copy kind="action" colour={colours.card} {...capped}>
            {t('tip.done')}
          </Copy>
        </View>
      </View>
      <View
        style={[
          styles.pointer,
          pointer,
          { transform: [{ rotate: room.low ? '135deg' : '45deg' }] },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  halo: { borderRadius: 100, backgroundColor: colours.yellow },
  card: {
    ...CARD_FRAME,
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.small,
    gap: 4,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  words: { flexGrow: 1, flexBasis: 260, gap: 2 },
  done: {
    ...chunky(tints.outline, false),
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: 24,
    borderRadius: radius.row,
    backgroundColor: colours.pine,
  },
  pointer: {
    position: 'absolute',
    width: POINTER,
    height: POINTER,
    borderTopWidth: size.outline,
    borderLeftWidth: size.outline,
    borderColor: tints.outline,
    backgroundColor: colours.card,
  },
});
