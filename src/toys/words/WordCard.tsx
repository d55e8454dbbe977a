import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { wordsArt } from '@/assets/art/words';
import { Picture } from '@/components/common/Picture';
import type { BuiltWord } from '@/i18n/spellings/spelling';
import { assistiveButton } from '@/touch/assistive';
import { Idle } from '@/toykit/motion/Idle';
import { things, type Thing } from '@/toykit/pieces/things';
import { Writing } from '@/toykit/pieces/Writing';
import { orderOf } from '@/toykit/stage/layers';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { useStageTarget } from '@/toykit/stage/useStageTarget';
import { afterFrame } from '@/utils/afterFrame';
import { rectAround, type Point } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

import { CARD } from './layout';

/** `x` and `y` are its centre. */
interface WordCardProps extends Point {
  index: number;
  word: BuiltWord;
  built: boolean;
  chosen: boolean;
  onChoose: (word: BuiltWord) => void;
}

/** A picture in the basket. It never travels, so it does without the cost of a `Piece`. */
export const WordCard = memo(function WordCard({
  index,
  word,
  x,
  y,
  built,
  chosen,
  onChoose,
}: WordCardProps): ReactElement {
  const { toWindow, unit } = useStage();
  const { voice, pack } = usePlay();
  const box = rectAround({ x, y }, CARD);
  const text = pack.text(word.word);
  const choose = (): void =>
    afterFrame(() => {
      voice.sound('pick');
      onChoose(word);
    });
  useStageTarget({ box: () => box, layer: orderOf('ground'), press: choose });
  const picture = <Picture art={things[word.word as Thing]} width={(built ? 62 : 74) * unit} />;

  return (
    <View
      testID={`piece-word-${index}`}
      style={[placedAt(toWindow(box)), chosen ? styles.chosen : styles.lying]}
      {...assistiveButton(text, choose)}
    >
      <Picture
        art={built ? wordsArt.card_built : wordsArt.card_new}
        width={CARD * unit}
        placing={styles.paper}
      />
      {built ? <Idle kind={index % 2 ? 'float' : 'sway'}>{picture}</Idle> : picture}
      {built && <Writing size={text.length > 8 ? 14 : text.length > 4 ? 16 : 18}>{text}</Writing>}
    </View>
  );
});

const styles = StyleSheet.create({
  lying: { zIndex: orderOf('ground') },
  chosen: { zIndex: orderOf('front'), transform: [{ scale: 1.18 }, { rotate: '-4deg' }] },
  paper: { position: 'absolute', zIndex: -1 },
});
