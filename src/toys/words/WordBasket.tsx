import { memo, useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';

import { wordsArt } from '@/assets/art/words';
import { useMenuText } from '@/i18n/menus/useMenuText';
import type { BuiltWord } from '@/i18n/spellings/spelling';
import { Piece } from '@/toykit/pieces/Piece';
import { Scenery } from '@/toykit/pieces/Sprite';
import { useStage } from '@/toykit/stage/stage';
import { centreOf } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

import { BUTTON, CARDS_IN_VIEW, hamperFor, type Hamper } from './layout';
import type { Session } from './session';
import { WordCard } from './WordCard';

/** Long enough that the second half of a double tap still lands in the basket. */
const LIFT_MS = 450;
/** A page is dealt a few cards at a time, since all twelve would cost a slow phone several frames. */
const DEAL_MS = 24;
const DEALT_AT_ONCE = 2;
const ARROWS = [
  { name: 'earlier', art: 'earlier', step: -1 },
  { name: 'more', art: 'next', step: 1 },
] as const;

interface ArrowsProps {
  hamper: Hamper;
  onTurn: (step: number) => void;
}

const Arrows = memo(function Arrows({ hamper, onTurn }: ArrowsProps): ReactElement[] {
  const t = useMenuText();
  return ARROWS.map(({ name, art, step }) => (
    <Piece
      key={name}
      name={`${name}-words`}
      label={t(`words.${name}`)}
      sound="paper"
      art={wordsArt[art]}
      at={hamper[name]}
      size={BUTTON}
      reaction="squash"
      onTouch={() => onTurn(step)}
    />
  ));
});

interface WordBasketProps {
  session: Session;
  onChoose: (word: BuiltWord) => void;
}

/** Every word's picture, from simple to hard. Those that the child has built are named, and stir. */
export function WordBasket({ session, onChoose }: WordBasketProps): ReactElement {
  const { words, table, progress } = session;
  const stage = useStage();
  const timers = useTimers();
  const hamper = useMemo(() => hamperFor(stage), [stage]);
  const pages = Math.ceil(words.length / CARDS_IN_VIEW);
  const [{ page, dealt }, setDeal] = useState({
    page: Math.floor(words.indexOf(table.word) / CARDS_IN_VIEW),
    dealt: 0,
  });
  const [chosen, setChosen] = useState<BuiltWord>();
  const first = page * CARDS_IN_VIEW;

  useEffect(() => {
    const deal = (): void =>
      setDeal((now) => ({ ...now, dealt: Math.min(now.dealt + DEALT_AT_ONCE, CARDS_IN_VIEW) }));
    if (dealt < CARDS_IN_VIEW) timers.after(DEAL_MS, deal, 'deal');
  }, [dealt, timers]);

  const turn = useCallback(
    (step: number) => setDeal((now) => ({ page: (now.page + step + pages) % pages, dealt: 0 })),
    [pages],
  );

  const choose = useCallback(
    (word: BuiltWord) => {
      setChosen(word);
      timers.after(LIFT_MS, () => onChoose(word), 'lift');
    },
    [timers, onChoose],
  );

  return (
    <>
      <Scenery
        art={stage.wide ? wordsArt.hamper_wide : wordsArt.hamper_tall}
        at={centreOf(hamper.box)}
        size={hamper.box.width}
        layer="far"
      />
      {words.slice(first, first + dealt).map((word, index) => (
        <WordCard
          key={word.word}
          {...{ ...hamper.card(index), index, word }}
          built={progress.built.includes(word.word)}
          chosen={word === chosen}
          onChoose={choose}
        />
      ))}
      {pages > 1 && <Arrows hamper={hamper} onTurn={turn} />}
    </>
  );
}
