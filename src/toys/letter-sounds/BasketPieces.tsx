import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { lettersArt } from '@/assets/art/letters';
import type { LetterCard } from '@/i18n/alphabets/alphabet';
import { Piece } from '@/toykit/pieces/Piece';
import { spotAt } from '@/toykit/pieces/Spot';
import { centreOf, type Point, type Rect } from '@/utils/geometry';

import { PEEKING, type BasketLayout } from './basketLayout';
import { CardFace } from './CardFace';
import { formsOf, type Reader } from './cards';
import { pictureOf } from './pictureOf';
import type { Find } from './sorting';
import { cardLines, pictureLines } from './speech';
import type { SortingActs } from './useSorting';

const LABEL_SHARE = 0.46;

interface Sorted {
  index: number;
  acts: SortingActs;
  /** It moves whenever this changes. */
  cue?: number;
}

interface FindPieceProps extends Sorted, Point {
  find: Find;
  layout: BasketLayout;
  stay: 'waiting' | 'visiting' | 'inside';
}

/** A picture to put away. Under 36 months a tap sends it to its own basket. */
export const FindPiece = memo(function FindPiece(props: FindPieceProps): ReactElement {
  const { find, index, x, y, layout, stay, acts, cue } = props;
  const drop = (point: Point): void => {
    const basket = spotAt(Object.fromEntries(layout.spots.entries()), point);
    if (basket !== undefined) acts.place(index, Number(basket));
  };
  return (
    <Piece
      name={`picture-${index}`}
      label={find.said.caption.join('')}
      art={pictureOf(find.art)}
      at={{ x, y }}
      size={stay === 'waiting' ? layout.size : PEEKING}
      layer={stay === 'inside' ? 'back' : 'front'}
      gait={stay === 'waiting' ? 'walk' : 'leap'}
      cue={cue}
      onTouch={() => acts.say(pictureLines(find.said))}
      {...(stay !== 'inside' && {
        picks: true,
        onDrop: drop,
        onTap: () => acts.place(index, find.basket, true),
      })}
    />
  );
});

const Label = memo(function Label(
  props: Pick<BasketPieceProps, 'card' | 'box' | 'reader'>,
): ReactElement {
  const { card, box, reader } = props;
  return (
    <View style={styles.label}>
      <CardFace kind={card.kind} forms={formsOf(reader, card)} width={LABEL_SHARE * box.width} />
    </View>
  );
});

interface BasketPieceProps extends Sorted {
  card: LetterCard;
  box: Rect;
  reader: Reader;
}

export const BasketPiece = memo(function BasketPiece(props: BasketPieceProps): ReactElement {
  const { card, index, box, reader, acts, cue } = props;
  return (
    <Piece
      name={`basket-${index}`}
      label={card.text}
      art={lettersArt.basket}
      at={centreOf(box)}
      size={box.width}
      reaction="squash"
      cue={cue}
      onTouch={() => acts.say(cardLines({ card, written: card.text }))}
    >
      <Label {...{ card, box, reader }} />
    </Piece>
  );
});

const styles = StyleSheet.create({ label: { marginTop: '10%' } });
