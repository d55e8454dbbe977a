import { memo, useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import type { LetterCard } from '@/i18n/alphabets/alphabet';
import { orderOf } from '@/toykit/stage/layers';
import { usePlay } from '@/toykit/stage/toy';
import { centreOf, type Point, type Rect } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

import { CardFace } from './CardFace';
import { cardsOf, formsOf, lay, setIndexOf, type Laid, type Reader } from './cards';
import { Choice } from './Choice';
import { Door } from './Door';
import type { Intent } from './Intent';
import { CARD, trayCard, trayEnds } from './layout';
import { shapeOf } from './shapes';
import { cardLines } from './speech';

/** Less than half a card, so that a quick finger still gets the card that it sees. */
const DEALT_FROM = 28;
const TILTS = [-2, 1.5, -1];
/** Once the cards are drawn, each has its sound loaded and its strokes worked out, in turn. */
const READY_EVERY_MS = 80;

interface TrayProps {
  box: Rect;
  reader: Reader;
  intent: Intent;
  /** The card on the board. The tray opens on its set. */
  chosen: LetterCard;
  onLay: (laid: Laid, from: Point) => void;
  onBaskets: (at: Point) => void;
}

interface TrayCardProps extends Pick<TrayProps, 'box' | 'reader' | 'intent' | 'onLay'> {
  card: LetterCard;
  index: number;
  count: number;
  isChosen: boolean;
  onSwipe: (way: number) => void;
}

const TrayCard = memo(function TrayCard(props: TrayCardProps): ReactElement {
  const { card, index, count, isChosen, reader, intent, onLay, onSwipe } = props;
  const { voice } = usePlay();
  const timers = useTimers();
  const box = trayCard(props.box, index, count);
  const laid = useMemo(() => lay(reader, card), [reader, card]);
  const face = useMemo(
    () => <CardFace kind={card.kind} forms={formsOf(reader, card)} width={CARD.width} />,
    [reader, card],
  );
  useEffect(() => {
    timers.after((index + 1) * READY_EVERY_MS, () => {
      voice.warm([laid.card.sound]);
      shapeOf(laid.written);
    });
  }, [index, laid, timers, voice]);

  return (
    <Choice
      name={`letter-${index}`}
      label={card.text}
      tilt={TILTS[index]}
      isRaised={isChosen}
      onTouch={() => voice.say(...cardLines(laid))}
      onChoose={() => isChosen || onLay(laid, centreOf(box))}
      {...{ box, intent, onSwipe }}
    >
      {face}
    </Choice>
  );
});

/** One set of cards. The arrow or a swipe brings another, and the board stays as it is. */
export const Tray = memo(function Tray(props: TrayProps): ReactElement {
  const { box, reader, intent, chosen, onLay, onBaskets } = props;
  const { alphabet } = reader;
  const { voice } = usePlay();
  const [{ set, way }, setShown] = useState({ set: setIndexOf(alphabet, chosen), way: 0 });
  const cards = cardsOf(alphabet, alphabet.sets[set] ?? []);
  const [left, right] = useMemo(() => trayEnds(box), [box]);

  const { length } = alphabet.sets;
  const turn = useCallback(
    (by: number) => setShown((shown) => ({ set: (shown.set + by + length) % length, way: by })),
    [length],
  );
  const onNext = useCallback(() => turn(1), [turn]);
  const onSwipe = useCallback(
    (by: number) => {
      voice.sound('swish');
      turn(by);
    },
    [turn, voice],
  );
  const dealing = useMemo(() => way !== 0 && dealtFrom(way * DEALT_FROM), [way]);

  return (
    <>
      <Door name="baskets" box={left} onChoose={onBaskets} {...{ intent, onSwipe }} />
      <Animated.View key={set} style={[styles.cards, dealing]}>
        {cards.map((card, index) => (
          <TrayCard
            key={card.text}
            count={cards.length}
            isChosen={card === chosen}
            {...{ card, index, box, reader, intent, onLay, onSwipe }}
          />
        ))}
      </Animated.View>
      <Door name="next" box={right} onChoose={onNext} {...{ intent, onSwipe }} />
    </>
  );
});

const styles = StyleSheet.create({
  cards: { ...StyleSheet.absoluteFillObject, zIndex: orderOf('front'), pointerEvents: 'box-none' },
});

function dealtFrom(translateX: number): CSSAnimationProperties {
  return {
    animationName: { from: { opacity: 0, transform: [{ translateX }] } },
    animationDuration: 220,
    animationTimingFunction: 'ease-out',
  };
}
