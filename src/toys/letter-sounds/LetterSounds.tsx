import { Fragment, useEffect, useMemo, useState, type ReactElement } from 'react';

import { lettersArt } from '@/assets/art/letters';
import { colours } from '@/constants/theme';
import { alphabets } from '@/i18n/alphabets';
import type { LetterCard } from '@/i18n/alphabets/alphabet';
import { Scenery } from '@/toykit/pieces/Sprite';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { band, type Sheet } from '@/toykit/stage/sheets';
import { useStage, type Stage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { afterFrame } from '@/utils/afterFrame';
import { centreOf, type Point } from '@/utils/geometry';

import { Board } from './Board';
import { layoutFor } from './layout';
import { Pictures } from './Pictures';
import { linesFor } from './speech';
import { Tray } from './Tray';

/** Their sounds are loaded before the first touch. */
const FIRST_CARDS = 6;

interface Laying {
  card?: LetterCard;
  from?: Point;
  /** Laying the same card again starts it afresh. */
  turn: number;
}

function table(stage: Stage): Sheet[] {
  return [band(stage, layoutFor(stage).tray.y, colours.sand)];
}

export function LetterSounds(): ReactElement | null {
  const stage = useStage();
  const { language, voice } = usePlay();
  const { cards } = alphabets[language];
  const layout = useMemo(() => layoutFor(stage), [stage]);
  const [{ card, from, turn }, setLaying] = useState<Laying>({ card: cards[0], turn: 0 });
  const [cheers, setCheers] = useState(0);
  useEffect(() => {
    voice.warm(cards.slice(0, FIRST_CARDS).map(({ sound }) => sound));
  }, [cards, voice]);
  if (!card) return null;

  const lay = (next: LetterCard, place: Point): void =>
    afterFrame(() => {
      setLaying((last) => ({ card: next, from: place, turn: last.turn + 1 }));
      setCheers(0);
    });

  return (
    <>
      <Backdrop colour={colours.paper} sheets={table} />
      <Scenery
        art={lettersArt.frame}
        at={centreOf(layout.board)}
        size={layout.board.width}
        layer={1}
      />
      <Fragment key={turn}>
        <Board {...{ card, from, layout }} onWake={() => setCheers((count) => count + 1)} />
        <Pictures {...{ card, layout, cheers }} />
      </Fragment>
      <Tray
        box={layout.tray}
        cards={cards}
        chosen={card}
        onTouch={(touched) => voice.say(...linesFor(touched))}
        onChoose={lay}
      />
    </>
  );
}
