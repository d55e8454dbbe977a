import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { CardPicture } from '@/i18n/alphabets/alphabet';

/** A word with the card's letter picked out. It goes inside other text. */
export function MarkedWord({ caption }: Pick<CardPicture, 'caption'>): ReactElement {
  const [before, marked, after] = caption;
  return (
    <>
      {before}
      <Text testID="marked-letter" style={styles.marked}>
        {marked}
      </Text>
      {after}
    </>
  );
}

// Coral, darkened until it can be read on paper.
const styles = StyleSheet.create({ marked: { color: '#B8402B' } });
