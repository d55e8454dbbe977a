import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { CardPicture } from '@/i18n/alphabets/alphabet';
import { Writing } from '@/toykit/pieces/Writing';
import { usePlay } from '@/toykit/stage/toy';

const LARGEST_TEXT = 26;
const LATIN_LETTER_WIDTH = 0.58;
const SQUARE_CHARACTER_WIDTH = 1.05;

interface MarkedWordProps extends Pick<CardPicture, 'caption'> {
  /** The width that it must fit, in stage units. */
  room: number;
}

/** A word with the card's letter picked out. */
export function MarkedWord({ caption, room }: MarkedWordProps): ReactElement {
  const [before, marked, after] = caption;
  const each = usePlay().pack.script === 'latin' ? LATIN_LETTER_WIDTH : SQUARE_CHARACTER_WIDTH;
  return (
    <Writing size={Math.min(LARGEST_TEXT, room / (caption.join('').length * each))}>
      {before}
      <Text testID="marked-letter" style={styles.marked}>
        {marked}
      </Text>
      {after}
    </Writing>
  );
}

// Coral, darkened until it can be read on paper.
const styles = StyleSheet.create({ marked: { color: '#B8402B' } });
