import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { shellArt } from '@/assets/art/shell';
import { faces } from '@/constants/faces';
import { tints } from '@/constants/theme';
import { TapTarget } from '@/touch/TapTarget';
import type { Rect } from '@/utils/geometry';

import { Sheet } from './Sheet';
import { shelfLayout, type Slot } from './shelfLayout';

/** The longest toy name, in character widths. */
const LONGEST_NAME = 8.3;

export interface ShelfItem {
  testID: string;
  name: string;
  /** For a screen reader. */
  label: string;
  onTouch: () => void;
  /** Given the card's box within the tile. */
  draw: (card: Rect) => ReactNode;
}

function Standing({ item, slot }: { item: ShelfItem; slot: Slot }): ReactElement {
  const { box, card, labelHeight } = slot;
  // Whole points, as some screens round each glyph's width up.
  const fontSize = Math.floor(Math.max(12, Math.min(labelHeight * 0.58, box.width / LONGEST_NAME)));
  return (
    <TapTarget box={box} label={item.label} testID={item.testID} onTouch={item.onTouch}>
      {item.draw({ ...card, x: (box.width - card.width) / 2, y: card.height * 0.04 })}
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={[styles.name, { fontSize, marginTop: card.height }]}
      >
        {item.name}
      </Text>
    </TapTarget>
  );
}

/** Named things on wooden planks, all in view at once. */
export function Shelves({ area, items }: { area: Rect; items: ShelfItem[] }): ReactElement {
  const { planks, slots } = shelfLayout(area, items.length);
  return (
    <>
      {planks.map((plank, row) => (
        <Sheet key={row} art={shellArt.plank} box={plank} />
      ))}
      {items.map((item, index) => (
        <Standing key={item.testID} item={item} slot={slots[index]!} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  name: { maxWidth: '98%', ...faces.button, color: tints.plankText },
});
