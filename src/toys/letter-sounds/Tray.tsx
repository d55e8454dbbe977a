import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { lettersArt } from '@/assets/art/letters';
import type { LetterCard } from '@/i18n/alphabets/alphabet';
import { useMenuText } from '@/i18n/menus/useMenuText';
import { orderOf } from '@/toykit/stage/layers';
import { usePlay } from '@/toykit/stage/toy';
import { centreOf, type Point, type Rect } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

import { CardFace } from './CardFace';
import { cardsOf, formsOf, lay, setIndexOf, type Reader } from './cards';
import { Choice } from './Choice';
import { Door } from './Door';
import type { Intent } from './Intent';
import { CARD, trayCard, trayEnds } from './layout';
import { cardLines } from './speech';

const TILTS = [-2, 1.5, -1];
/** Making players can wait until the cards have been drawn. */
const WARM_AFTER_MS = 100;

interface TrayProps {
  box: Rect;
  reader: Reader;
  intent: Intent;
  /** The card on the board. The tray opens on its set. */
  chosen: LetterCard;
  onChoose: (card: LetterCard, from: Point) => void;
  onBaskets: (at: Point) => void;
}

/** One set of cards. The arrow or a swipe brings another, and the board stays as it is. */
export function Tray({
  box,
  reader,
  intent,
  chosen,
  onChoose,
  onBaskets,
}: TrayProps): ReactElement {
  const { alphabet } = reader;
  const { voice } = usePlay();
  const t = useMenuText();
  const timers = useTimers();
  const [{ set, way }, setShown] = useState({ set: setIndexOf(alphabet, chosen), way: 0 });
  const cards = cardsOf(alphabet, alphabet.sets[set] ?? []);
  const [left, right] = trayEnds(box);
  useEffect(() => {
    const sounds = cardsOf(alphabet, alphabet.sets[set] ?? []).map(({ sound }) => sound);
    timers.after(WARM_AFTER_MS, () => voice.warm(sounds), 'warm');
  }, [alphabet, set, timers, voice]);

  const { length } = alphabet.sets;
  const turn = (by: number): void =>
    setShown((shown) => ({ set: (shown.set + by + length) % length, way: by }));
  const onSwipe = (by: number): void => {
    voice.sound('swish');
    turn(by);
  };
  const dealing = way !== 0 && (way > 0 ? animations.fromRight : animations.fromLeft);

  return (
    <>
      <Door
        name="baskets"
        label={t('letters.baskets')}
        art={lettersArt.to_baskets}
        box={left}
        onChoose={onBaskets}
        {...{ intent, onSwipe }}
      />
      <Animated.View key={set} style={[styles.cards, dealing]}>
        {cards.map((card, index) => {
          const place = trayCard(box, index, cards.length);
          return (
            <Choice
              key={card.text}
              name={`letter-${index}`}
              label={card.text}
              box={place}
              tilt={TILTS[index]}
              isRaised={card === chosen}
              onTouch={() => voice.say(...cardLines(lay(reader, card)))}
              onChoose={() => onChoose(card, centreOf(place))}
              {...{ intent, onSwipe }}
            >
              <CardFace kind={card.kind} forms={formsOf(reader, card)} width={CARD.width} />
            </Choice>
          );
        })}
      </Animated.View>
      <Door
        name="next"
        label={t('letters.next')}
        art={lettersArt.arrow}
        box={right}
        onChoose={() => turn(1)}
        {...{ intent, onSwipe }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cards: { ...StyleSheet.absoluteFillObject, zIndex: orderOf('front') },
});

// Less than half a card, so that a quick finger still gets the card that it sees.
const dealtFrom = (translateX: number) =>
  ({
    animationName: { from: { opacity: 0, transform: [{ translateX }] } },
    animationDuration: 220,
    animationTimingFunction: 'ease-out',
  }) as const;

const animations = css.create({ fromRight: dealtFrom(28), fromLeft: dealtFrom(-28) });
