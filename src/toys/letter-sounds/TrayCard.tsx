import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { lettersArt } from '@/assets/art/letters';
import { Picture } from '@/components/common/Picture';
import type { LetterCard } from '@/i18n/alphabets/alphabet';
import { assistiveButton } from '@/touch/assistive';
import { Writing } from '@/toykit/pieces/Writing';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { placedAt } from '@/utils/placement';

import { PITCH } from './trayRules';

export const CARD_HEIGHT = 88;
const TILTS = [-2, 1.5, -0.5, 2, -1.5];
const SIZE_BY_LENGTH = [54, 42, 33];
const SIZE_OF_A_SQUARE_CHARACTER = 48;

interface TrayCardProps {
  card: LetterCard;
  index: number;
  slot: number;
  isInView: boolean;
  isRaised: boolean;
  onActivate: (slot: number) => void;
}

export const TrayCard = memo(function TrayCard(props: TrayCardProps): ReactElement {
  const { card, index, slot, isInView, isRaised, onActivate } = props;
  const { unit } = useStage();
  const size = { width: PITCH * unit, height: CARD_HEIGHT * unit };
  const reachable = {
    testID: `piece-letter-${index}`,
    ...assistiveButton(card.text, () => onActivate(slot)),
  };
  const { script } = usePlay().pack;
  const fillsItsSquare = script === 'zh' || script === 'ja';
  const textSize = fillsItsSquare
    ? SIZE_OF_A_SQUARE_CHARACTER
    : SIZE_BY_LENGTH[card.text.length - 1];
  const pose = [
    { translateY: isRaised ? -10 * unit : 0 },
    { rotate: `${isRaised ? 0 : TILTS[index % TILTS.length]}deg` },
    { scale: isRaised ? 1.07 : 1 },
  ];

  return (
    <View
      style={placedAt({ x: slot * size.width, y: 0, ...size })}
      {...(isInView ? reachable : { 'aria-hidden': true })}
    >
      <Animated.View
        style={{ transform: pose, transitionProperty: 'transform', transitionDuration: 140 }}
      >
        <Picture art={lettersArt[`card_${card.kind}`]} {...size} />
        <View style={styles.text}>
          <Writing size={textSize ?? 26}>{card.text}</Writing>
        </View>
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  text: { ...StyleSheet.absoluteFillObject, bottom: '6%', justifyContent: 'center' },
});
