import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { lettersArt } from '@/assets/art/letters';
import type { LetterCard } from '@/i18n/alphabets/alphabet';
import { useMenuText } from '@/i18n/menus/useMenuText';
import { OWN_LAYER } from '@/toykit/motion/ownLayer';
import { Piece } from '@/toykit/pieces/Piece';
import { useStage } from '@/toykit/stage/stage';
import { useStageTarget } from '@/toykit/stage/useStageTarget';
import { clamp, inset, type Point, type Rect } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';
import { useLatest } from '@/utils/useLatest';

import { CARD_HEIGHT, TrayCard } from './TrayCard';
import { ARROW_WIDTH, cardAt, cardsInView, PITCH } from './trayRules';
import { useTray } from './useTray';

const CARD_TOP = 12;

interface TrayProps {
  box: Rect;
  cards: readonly LetterCard[];
  /** The card on the board. */
  chosen: LetterCard;
  /** On touch-down, which may yet turn into a swipe. */
  onTouch: (card: LetterCard) => void;
  onChoose: (card: LetterCard, from: Point) => void;
}

/** The row of cards. It moves by a swipe or by the arrow at either end. */
export function Tray({ box, cards, chosen, onTouch, onChoose }: TrayProps): ReactElement {
  const stage = useStage();
  const t = useMenuText();
  const inView = cardsInView(box.width);
  const { first, position, slideBy, grip } = useTray(inView);
  const [touched, setTouched] = useState<LetterCard>();
  const left = (box.width - inView * PITCH) / 2;
  const middle = box.y + CARD_TOP + CARD_HEIGHT / 2;
  const cardIn = (slot: number): LetterCard => cards[cardAt(slot, cards.length)] ?? chosen;
  const choose = (slot: number): void =>
    onChoose(cardIn(slot), { x: left + (slot - first + 0.5) * PITCH, y: middle });

  useStageTarget({
    box: () => inset(box, ARROW_WIDTH, 0),
    press: (finger) => {
      const slot = first + clamp(Math.floor((finger.x - left) / PITCH), 0, inView - 1);
      const { move, lift, cancel } = grip(finger, () => choose(slot));
      setTouched(cardIn(slot));
      onTouch(cardIn(slot));
      return {
        move,
        lift: (point) => {
          setTouched(undefined);
          lift?.(point);
        },
        cancel: () => {
          setTouched(undefined);
          cancel?.();
        },
      };
    },
  });

  const activation = useLatest((slot: number): void => {
    onTouch(cardIn(slot));
    choose(slot);
  });
  const activate = useCallback((slot: number) => activation.current(slot), [activation]);

  const pitch = PITCH * stage.unit;
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * pitch }] }));
  const row = stage.toWindow({ x: left, y: box.y + CARD_TOP, width: PITCH, height: CARD_HEIGHT });
  // A trayful waits on either side, ready to slide in.
  const slots = Array.from({ length: 3 * inView + 2 }, (_, place) => first - inView - 1 + place);

  return (
    <>
      <View style={placedAt(row)}>
        <Animated.View style={[placedAt({ ...row, x: 0, y: 0 }), OWN_LAYER, slid]}>
          {slots.map((slot) => (
            <TrayCard
              key={slot}
              card={cardIn(slot)}
              index={cardAt(slot, cards.length)}
              slot={slot}
              isInView={slot >= first && slot < first + inView}
              isRaised={cardIn(slot) === chosen || cardIn(slot) === touched}
              onActivate={activate}
            />
          ))}
        </Animated.View>
      </View>
      {[-1, 1].map((way) => (
        <Piece
          key={way}
          name={way < 0 ? 'previous' : 'next'}
          label={t(way < 0 ? 'letters.previous' : 'letters.next')}
          art={lettersArt.arrow}
          size={ARROW_WIDTH}
          at={{ x: (box.width + way * (box.width - ARROW_WIDTH)) / 2, y: middle }}
          gait="instant"
          flipped={way < 0}
          sound="paper"
          reaction="swell"
          onTouch={() => slideBy(way * inView)}
        />
      ))}
    </>
  );
}
