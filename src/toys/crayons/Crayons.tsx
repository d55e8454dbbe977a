import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import { crayonsArt } from '@/assets/art/crayons';
import { colours } from '@/constants/theme';
import { Piece } from '@/toykit/pieces/Piece';
import { Sprite } from '@/toykit/pieces/Sprite';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { cellIn } from '@/toykit/stage/grid';
import { card, type Sheet } from '@/toykit/stage/sheets';
import { TOP_BAR, useStage, type Stage } from '@/toykit/stage/stage';
import { useMemory, usePlay } from '@/toykit/stage/toy';
import { centreOf, inset, rectAround, type Point, type Rect } from '@/utils/geometry';

import { CRAYONS, merged, type Drawing } from './drawing';
import { DrawingSheet } from './DrawingSheet';
import { Ink } from './Ink';
import { drawnOn, opened, SKETCHBOOK, turned, type Sketchbook } from './sketchbook';

const IN_VIEW = 3;

function areasOf({ pick, width, height }: Stage): Record<'line' | 'paper' | 'tray', Rect> {
  const box = (x: number, y: number, right: number, bottom: number): Rect => ({
    x,
    y,
    width: width - x - right,
    height: height - y - bottom,
  });
  return {
    line: pick(box(6, TOP_BAR - 4, 6, height - 152), box(8, TOP_BAR, width - 84, 24)),
    paper: pick(box(12, 160, 12, 180), box(96, 16, 172, 20)),
    tray: pick(box(12, height - 168, 12, 16), box(width - 156, TOP_BAR, 12, 24)),
  };
}

function desk(stage: Stage): Sheet[] {
  const { line, paper, tray } = areasOf(stage);
  const string = stage.pick({ ...line, y: line.y + 6, height: 4 }, inset(line, 36, 0));
  return [
    card(string, colours.paper, 2),
    card(inset(paper, -3), colours.card, 4),
    card(tray, colours.sand, 20),
  ];
}

const Miniature = memo(function Miniature({ sheet }: { sheet: Drawing }): ReactElement {
  const side = Math.max(sheet.width, sheet.height, 160) + 24;
  const stretches = merged(sheet.stretches, CRAYONS.length);
  return <Ink stretches={stretches} part={rectAround({ x: 0, y: 0 }, side)} scale={52 / side} />;
});

function pegAt(stage: Stage, index: number): Point {
  return cellIn(areasOf(stage).line, index, IN_VIEW + 1, stage.pick(IN_VIEW + 1, 1));
}

interface KeptSheetProps {
  sheet: Sketchbook['line'][0];
  /** Its place on the whole line, and among those in view. */
  index: number;
  peg: number;
  takeDown: (id: number) => void;
}

const KeptSheet = memo(function KeptSheet(props: KeptSheetProps): ReactElement {
  const { sheet, index, peg, takeDown } = props;
  const stage = useStage();
  const miniature = useMemo(() => <Miniature sheet={sheet} />, [sheet]);
  return (
    <Piece
      name={`sheet-${index}`}
      word="drawing"
      art={crayonsArt.kept_sheet}
      from={index === 0 ? centreOf(areasOf(stage).paper) : pegAt(stage, IN_VIEW)}
      at={pegAt(stage, peg)}
      size={72}
      onTouch={() => takeDown(sheet.id)}
    >
      {miniature}
    </Piece>
  );
});

interface CrayonProps {
  name: (typeof CRAYONS)[number];
  chosen: boolean;
  choose: (crayon: number) => void;
}

const Crayon = memo(function Crayon({ name, chosen, choose }: CrayonProps): ReactElement {
  const stage = useStage();
  const index = CRAYONS.indexOf(name);
  return (
    <Piece
      name={`crayon-${name}`}
      word={name === 'rainbow' ? name : `colour_${name}`}
      sound="pick"
      art={crayonsArt[name]}
      at={cellIn(areasOf(stage).tray, index, CRAYONS.length, stage.pick(4, 2))}
      size={chosen ? 60 : 40}
      onTouch={() => choose(index)}
    />
  );
});

export function Crayons(): ReactElement {
  const stage = useStage();
  const { voice, pack } = usePlay();
  const memory = useMemory(SKETCHBOOK);
  const [book, setBook] = useState(() => {
    const { width, height } = stage;
    const formerPaper = stage.pick(
      { width: width - 24, height: height - 274 },
      { width: width - 260, height: height - 36 },
    );
    memory.keep(opened(memory.value, formerPaper));
    return memory.value;
  });
  const [crayon, setCrayon] = useState(0);
  const [first, setFirst] = useState(0);
  const [leaving, setLeaving] = useState<Sketchbook['line'][0]>();
  // A frame late, so that the paper never waits for the line.
  const kept = useDeferredValue(book.line, []);

  const change = useCallback(
    (next: Sketchbook): void => {
      const before = memory.value.line;
      memory.keep(next);
      setBook(next);
      if (next.line === before) return;
      voice.sound('paper');
      setFirst(0);
      setLeaving(before.find((sheet) => sheet !== next.desk && !next.line.includes(sheet)));
    },
    [memory, voice],
  );
  const takeDown = useCallback((id?: number) => change(turned(memory.value, id)), [change, memory]);

  return (
    <>
      <Backdrop colour={colours.wood} sheets={desk} />
      <DrawingSheet
        box={areasOf(stage).paper}
        drawing={book.desk}
        crayon={crayon}
        onMark={(mark) => change(drawnOn(memory.value, mark))}
      />
      <Piece
        name="fresh-sheet"
        word="paper"
        art={crayonsArt.fresh_sheet}
        at={{ x: stage.width - 44, y: 40 }}
        size={60}
        onTouch={() => takeDown()}
      />
      {kept.slice(first, first + IN_VIEW).map((sheet, peg) => (
        <KeptSheet key={sheet.id} index={first + peg} {...{ sheet, peg, takeDown }} />
      ))}
      {kept.length > IN_VIEW && (
        <Piece
          name="more-sheets"
          label={pack.text('drawing')}
          sound="swish"
          art={crayonsArt.more_sheets}
          at={pegAt(stage, IN_VIEW)}
          size={72}
          onTouch={() => setFirst(first + IN_VIEW < kept.length ? first + IN_VIEW : 0)}
        />
      )}
      {leaving && (
        <Sprite
          key={leaving.id}
          testID="leaving-sheet"
          art={crayonsArt.kept_sheet}
          from={pegAt(stage, IN_VIEW)}
          at={stage.at(1.3, -0.2)}
          size={72}
          gait="drift"
        >
          <Miniature sheet={leaving} />
        </Sprite>
      )}
      {CRAYONS.map((name, index) => (
        <Crayon key={name} name={name} chosen={index === crayon} choose={setCrayon} />
      ))}
    </>
  );
}
