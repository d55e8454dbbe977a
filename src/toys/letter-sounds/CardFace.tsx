import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { lettersArt } from '@/assets/art/letters';
import { Picture } from '@/components/common/Picture';
import type { LetterKind } from '@/i18n/alphabets/alphabet';
import { Writing } from '@/toykit/pieces/Writing';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';

import { letteringOf } from './lettering';

interface CardFaceProps {
  kind: LetterKind | 'plain';
  forms: readonly string[];
  /** In stage units. */
  width: number;
}

/** A small card. It goes in the middle of a view that centres it. */
export function CardFace({ kind, forms, width }: CardFaceProps): ReactElement {
  const { text, share } = letteringOf(forms, usePlay().pack.script);
  return (
    <>
      <Picture art={lettersArt[`card_${kind}`]} width={width * useStage().unit} />
      <View style={styles.text}>
        <Writing size={share * width}>{text}</Writing>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { ...StyleSheet.absoluteFillObject, bottom: '6%', justifyContent: 'center' },
});
