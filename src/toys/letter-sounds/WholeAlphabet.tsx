import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colours } from '@/constants/theme';
import type { LetterCard } from '@/i18n/alphabets/alphabet';
import { assistiveButton } from '@/touch/assistive';
import { fontFamilyOf, type Script } from '@/toykit/speech/languagePack';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { useStageTarget } from '@/toykit/stage/useStageTarget';
import { afterFrame } from '@/utils/afterFrame';
import { centreOf, gapTo, inset, least, type Point, type Rect } from '@/utils/geometry';

import { cellsFor, type Cell } from './alphabetLayout';
import { formsOf, lay, type Reader } from './cards';
import { letteringOf } from './lettering';
import { cardLines } from './speech';
import { boundsOf } from './strokes/glyph';

/** As the drawn cards are. */
const FILLS = { vowel: '#A9C4E4', consonant: colours.pink, syllable: '#B4D5A2' };
const GAP = 3;
/** How far a finger goes into another card before it is taken to mean that one. */
const WOBBLE = 16;

interface CellViewProps {
  cell: Cell;
  index: number;
  /** In window points. */
  box: Rect;
  reader: Reader;
  script: Script;
  isTraced: boolean;
  isTouched: boolean;
  onActivate: (cell: Cell) => void;
}

// One view a card, as there are up to 46.
const CellView = memo(function CellView(props: CellViewProps): ReactElement {
  const { cell, index, box, reader, script, isTraced, isTouched, onActivate } = props;
  const { text, share } = letteringOf(formsOf(reader, cell.card), script);
  const lines = text.includes('\n') ? 2 : 1;
  const breadth = Math.min(box.width, box.height);
  const lineHeight = lines > 1 ? 0.42 * box.height : box.height;
  const look = {
    left: box.x,
    top: box.y,
    width: box.width,
    height: box.height,
    paddingTop: (box.height - lines * lineHeight) / 2,
    borderRadius: 0.18 * breadth,
    fontFamily: fontFamilyOf(script),
    fontSize: share * breadth,
    lineHeight,
    backgroundColor: isTraced ? FILLS[cell.card.kind] : colours.card,
  };
  return (
    <Text
      testID={`piece-letter-${index}`}
      allowFontScaling={false}
      aria-selected={isTraced}
      style={[styles.cell, look, isTouched && styles.touched]}
      {...assistiveButton(cell.card.text, () => onActivate(cell))}
    >
      {text}
    </Text>
  );
});

interface WholeAlphabetProps {
  reader: Reader;
  traced: readonly string[];
  onChoose: (card: LetterCard, from: Point) => void;
}

/** Every card, coloured once it has been traced. A finger hears each that it passes, and takes the last. */
export function WholeAlphabet({ reader, traced, onChoose }: WholeAlphabetProps): ReactElement {
  const stage = useStage();
  const { voice, pack } = usePlay();
  const cells = useMemo(() => cellsFor(stage, reader.alphabet), [stage, reader]);
  const boxes = useMemo(
    () => cells.map(({ box }) => stage.toWindow(inset(box, GAP))),
    [cells, stage],
  );
  const [touched, setTouched] = useState<Cell>();

  const touch = (cell?: Cell): void =>
    afterFrame(() => {
      setTouched(cell);
      if (cell) voice.withoutSilence(() => voice.say(...cardLines(lay(reader, cell.card))));
    });
  const cellAt = (finger: Point): Cell | undefined => least(cells, ({ box }) => gapTo(box, finger));

  useStageTarget({
    box: () =>
      boundsOf(cells.flatMap(({ box }) => [box, { x: box.x + box.width, y: box.y + box.height }])),
    shared: true,
    press: (start) => {
      let cell = cellAt(start);
      touch(cell);
      return {
        move: (finger) => {
          if (cell && gapTo(cell.box, finger) <= WOBBLE) return;
          const next = cellAt(finger);
          if (next !== cell) touch((cell = next));
        },
        lift: () => afterFrame(() => cell && onChoose(cell.card, centreOf(cell.box))),
        cancel: () => touch(undefined),
      };
    },
  });

  const activate = useCallback(
    ({ card, box }: Cell) => {
      voice.say(...cardLines(lay(reader, card)));
      onChoose(card, centreOf(box));
    },
    [voice, reader, onChoose],
  );

  return (
    <View testID="alphabet" style={StyleSheet.absoluteFill}>
      {cells.map((cell, index) => (
        <CellView
          key={index}
          {...{ cell, index, reader }}
          box={boxes[index] ?? cell.box}
          script={pack.script}
          isTraced={traced.includes(cell.card.text)}
          isTouched={cell === touched}
          onActivate={activate}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    color: colours.ink,
    position: 'absolute',
    overflow: 'hidden',
    textAlign: 'center',
    includeFontPadding: false,
  },
  touched: { zIndex: 1, backgroundColor: colours.yellow, transform: [{ scale: 1.15 }] },
});
