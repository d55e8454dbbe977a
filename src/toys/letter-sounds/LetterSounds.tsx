import { Fragment, useEffect, useMemo, useState, type ReactElement } from 'react';

import { lettersArt } from '@/assets/art/letters';
import { alphabets } from '@/i18n/alphabets';
import type { Card } from '@/i18n/alphabets/alphabet';
import { centreOf, type Point } from '@/touch/geometry';
import { Backdrop } from '@/toykit/Backdrop';
import { band, type Sheet } from '@/toykit/sheets';
import { Scenery } from '@/toykit/Sprite';
import { useStage, type Stage } from '@/toykit/stage';
import { usePlay } from '@/toykit/toy';
import { unhurried } from '@/toykit/unhurried';
import { colours } from '@/ui/tokens';

import { Board } from './Board';
import { layoutFor } from './layout';
import { Pictures } from './Pictures';
import { linesFor } from './speech';
import { Tray } from './Tray';

/** Their sounds are loaded before the first touch. */
const FIRST_CARDS = 6;

interface Laying {
  card?: Card;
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

  const lay = (next: Card, place: Point): void =>
    unhurried(() => {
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
