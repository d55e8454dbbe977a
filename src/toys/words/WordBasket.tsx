import { useCallback, useState, type ReactElement } from 'react';

import { wordsArt } from '@/assets/art/words';
import { useMenuText } from '@/i18n/menus/useMenuText';
import type { BuiltWord } from '@/i18n/spellings/spelling';
import { Piece } from '@/toykit/pieces/Piece';
import { Scenery } from '@/toykit/pieces/Sprite';
import { useStage } from '@/toykit/stage/stage';
import { centreOf } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

import { BUTTON, CARDS_IN_VIEW, hamperFor } from './layout';
import type { Session } from './session';
import { WordCard } from './WordCard';

/** Long enough that the second half of a double tap still lands in the basket. */
const LIFT_MS = 450;
const ARROWS = [
  { name: 'earlier', art: 'earlier', step: -1 },
  { name: 'more', art: 'next', step: 1 },
] as const;

interface WordBasketProps {
  session: Session;
  onChoose: (word: BuiltWord) => void;
}

/** Every word's picture, from simple to hard. Those that the child has built are named, and stir. */
export function WordBasket({ session, onChoose }: WordBasketProps): ReactElement {
  const { words, table, progress } = session;
  const t = useMenuText();
  const stage = useStage();
  const timers = useTimers();
  const hamper = hamperFor(stage);
  const pages = Math.ceil(words.length / CARDS_IN_VIEW);
  const [page, setPage] = useState(Math.floor(words.indexOf(table.word) / CARDS_IN_VIEW));
  const [chosen, setChosen] = useState<BuiltWord>();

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
      {words.slice(page * CARDS_IN_VIEW, (page + 1) * CARDS_IN_VIEW).map((word, index) => (
        <WordCard
          key={index}
          {...{ ...hamper.card(index), index, word }}
          built={progress.built.includes(word.word)}
          chosen={word === chosen}
          onChoose={choose}
        />
      ))}
      {pages > 1 &&
        ARROWS.map(({ name, art, step }) => (
          <Piece
            key={name}
            name={`${name}-words`}
            label={t(`words.${name}`)}
            sound="paper"
            art={wordsArt[art]}
            at={hamper[name]}
            size={BUTTON}
            reaction="squash"
            onTouch={() => setPage((shown) => (shown + step + pages) % pages)}
          />
        ))}
    </>
  );
}
