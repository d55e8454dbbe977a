import { useEffect, useRef, useState, type ReactElement } from 'react';

import { crayonsArt } from '@/assets/art/crayons';
import { colours } from '@/constants/theme';
import type { Grip } from '@/touch/fingers';
import { Ground } from '@/toykit/pieces/Ground';
import { Piece } from '@/toykit/pieces/Piece';
import { things } from '@/toykit/pieces/things';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { cellIn } from '@/toykit/stage/grid';
import { card, type Sheet } from '@/toykit/stage/sheets';
import { TOP_BAR, useStage, type Stage } from '@/toykit/stage/stage';
import { useMemory, usePlay } from '@/toykit/stage/toy';
import { distance, inset, offset, type Point, type Rect } from '@/utils/geometry';

import { CRAYONS, onSheet } from './drawing';
import { Ink } from './Ink';
import { DRAWING, Sketchbook } from './sketchbook';

const RAINBOW = CRAYONS.length;
const SMALLEST_STEP = 4;
/** A long line is cut into marks this long. The rainbow crayon changes colour at each cut. */
const MARK_LENGTH = { plain: 240, rainbow: 44 };

function areasOf({ wide, width, height }: Stage): { sheet: Rect; tray: Rect } {
  return wide
    ? {
        sheet: { x: TOP_BAR + 4, y: 16, width: width - TOP_BAR - 176, height: height - 36 },
        tray: { x: width - 156, y: TOP_BAR, width: 144, height: height - TOP_BAR - 24 },
      }
    : {
        sheet: { x: 12, y: TOP_BAR + 4, width: width - 24, height: height - TOP_BAR - 190 },
        tray: { x: 12, y: height - 172, width: width - 24, height: 152 },
      };
}

function desk(stage: Stage): Sheet[] {
  const { sheet, tray } = areasOf(stage);
  return [card(inset(sheet, -3), colours.card, 4), card(tray, colours.sand, 20)];
}

export function Crayons(): ReactElement {
  const stage = useStage();
  const { voice, sparks, pack } = usePlay();
  const memory = useMemory(DRAWING);
  const [book] = useState(() => new Sketchbook(memory));
  const [chosen, setChosen] = useState(0);
  const [rainbowFound, setRainbowFound] = useState(false);
  const fingers = useRef(0);
  const { sheet, tray } = areasOf(stage);
  const place = (index: number): Point =>
    offset(cellIn(tray, index, RAINBOW + 1, stage.pick(4, 2)), 0, index === chosen ? -8 : 2);
  useEffect(() => () => book.save(), [book]);

  const startLine = (start: Point): Grip => {
    const finger = fingers.current++;
    const isRainbow = chosen === RAINBOW;
    let crayon = isRainbow ? finger % RAINBOW : chosen;
    let mark = [crayon, ...onSheet(start, sheet)];
    let [last, length] = [start, 0];
    book.draw(finger, mark);
    voice.sound('scribble');

    const move = (point: Point): void => {
      if (distance(last, point) < SMALLEST_STEP) return;
      if (length > MARK_LENGTH[isRainbow ? 'rainbow' : 'plain']) {
        book.finish(finger);
        if (isRainbow) crayon = (crayon + 1) % RAINBOW;
        [mark, length] = [[crayon, ...onSheet(last, sheet)], 0];
      }
      [mark, length, last] = [
        [...mark, ...onSheet(point, sheet)],
        length + distance(last, point),
        point,
      ];
      book.draw(finger, mark);
      voice.rub('scribble');
    };
    const end = (): void => book.finish(finger);
    return { move, lift: end, cancel: end };
  };

  return (
    <>
      <Backdrop colour={colours.wood} sheets={desk} />
      <Ground name="paper" label={pack.text('paper')} box={sheet} onPress={startLine}>
        <Ink book={book} width={sheet.width} height={sheet.height} />
      </Ground>
      <Piece
        name="fresh-sheet"
        word="paper"
        sound="paper"
        art={crayonsArt.fresh_sheet}
        at={{ x: stage.width - 44, y: 40 }}
        size={60}
        reaction="nod"
        onTouch={() => book.turnPage()}
      />
      {CRAYONS.map(({ name }, index) => (
        <Piece
          key={name}
          name={`crayon-${name}`}
          word={`colour_${name}`}
          sound="pick"
          art={crayonsArt[name]}
          at={place(index)}
          size={48}
          scale={index === chosen ? 1.2 : 0.92}
          turn={index === chosen ? -14 : 0}
          onTouch={() => setChosen(index)}
        />
      ))}
      <Piece
        name={rainbowFound ? 'crayon-rainbow' : 'rainbow'}
        word="rainbow"
        sound="sparkle"
        art={rainbowFound ? crayonsArt.rainbow : things.rainbow}
        at={place(RAINBOW)}
        size={rainbowFound ? 48 : 58}
        scale={chosen === RAINBOW ? 1.2 : 0.92}
        turn={chosen === RAINBOW ? -14 : 0}
        onTouch={(finger) => {
          setRainbowFound(true);
          setChosen(RAINBOW);
          sparks.burst(finger, { art: things.star, size: 20 });
        }}
      />
    </>
  );
}
