import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { lettersArt } from '@/assets/art/letters';
import { useMenuText } from '@/i18n/menus/useMenuText';
import { Piece } from '@/toykit/pieces/Piece';
import { Spot, spotAt } from '@/toykit/pieces/Spot';
import { useStage } from '@/toykit/stage/stage';
import { centreOf, offset, type Point } from '@/utils/geometry';

import { basketLayoutFor, PEEKING, seatIn } from './basketLayout';
import { CardFace } from './CardFace';
import { formsOf, type Reader } from './cards';
import { Door } from './Door';
import type { Intent } from './Intent';
import { trayEnds } from './layout';
import { pictureOf } from './pictureOf';
import { isSorted, type Find, type Round } from './sorting';
import { cardLines, pictureLines } from './speech';
import { useSorting } from './useSorting';

const LABEL_SHARE = 0.46;

interface BasketsProps {
  reader: Reader;
  intent: Intent;
  dealt: Round;
  onChange: (round: Round) => void;
  onDeal: () => void;
  onBack: (at: Point) => void;
}

/** Letters that stand as baskets, and the pictures to put in them. Give each deal its own key. */
export function Baskets(props: BasketsProps): ReactElement {
  const { reader, intent, dealt, onChange, onDeal, onBack } = props;
  const stage = useStage();
  const t = useMenuText();
  const { baskets, finds } = dealt;
  const layout = useMemo(
    () => basketLayoutFor(stage, baskets.length, finds.length),
    [stage, baskets, finds],
  );
  const { round, visits, cues, say, place } = useSorting(dealt, layout.baskets, onChange);
  const [left, right] = trayEnds(layout.tray);
  const labels = useMemo(
    () =>
      baskets.map((card, index) => (
        <View key={index} style={styles.label}>
          <CardFace
            kind={card.kind}
            forms={formsOf(reader, card)}
            width={LABEL_SHARE * (layout.baskets[index]?.width ?? 0)}
          />
        </View>
      )),
    [baskets, layout, reader],
  );

  const whereIs = ({ basket }: Find, index: number): Point | undefined => {
    const own = layout.baskets[basket];
    const inside = round.sorted.filter((other) => finds[other]?.basket === basket);
    if (own && inside.includes(index)) return seatIn(own, inside.indexOf(index), inside.length);
    const visited = layout.baskets[visits[index] ?? -1];
    if (!visited) return layout.homes[index];
    return offset(centreOf(visited), 0, -(visited.height + PEEKING) / 2);
  };
  const drop = (index: number, point: Point): void => {
    const basket = spotAt(Object.fromEntries(layout.spots.entries()), point);
    if (basket !== undefined) place(index, Number(basket));
  };

  return (
    <>
      {finds.map((find, index) => {
        const isIn = round.sorted.includes(index);
        const isAway = isIn || visits[index] !== undefined;
        return (
          <Piece
            key={index}
            name={`picture-${index}`}
            label={find.said.caption.join('')}
            art={pictureOf(find.art)}
            at={whereIs(find, index) ?? stage.at(0.5, 0.5)}
            size={isAway ? PEEKING : layout.size}
            layer={isIn ? 'back' : 'front'}
            gait={isAway ? 'leap' : 'walk'}
            cue={cues[`find-${index}`]}
            onTouch={() => say(pictureLines(find.said))}
            {...(!isIn && {
              picks: true,
              onDrop: (point: Point) => drop(index, point),
              onTap: () => place(index, find.basket, true),
            })}
          />
        );
      })}
      {layout.baskets.flatMap((box, index) => {
        const card = baskets[index];
        const name = `basket-${index}`;
        if (!card) return [];
        return [
          <Piece
            key={name}
            name={name}
            label={card.text}
            art={lettersArt.basket}
            at={centreOf(box)}
            size={box.width}
            reaction="squash"
            cue={cues[name]}
            onTouch={() => say(cardLines({ card, written: card.text }))}
          >
            {labels[index]}
          </Piece>,
          <Spot key={index} name={name} label={card.text} box={layout.spots[index] ?? box} />,
        ];
      })}
      <Door
        name="back"
        label={t('letters.board')}
        art={lettersArt.to_board}
        box={left}
        intent={intent}
        onChoose={onBack}
      />
      {isSorted(round) && (
        <Door
          name="next"
          label={t('letters.next')}
          art={lettersArt.arrow}
          box={right}
          intent={intent}
          onChoose={onDeal}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ label: { marginTop: '10%' } });
