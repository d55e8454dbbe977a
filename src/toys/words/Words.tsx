import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { wordsArt } from '@/assets/art/words';
import { useMenuText } from '@/i18n/menus/useMenuText';
import type { BuiltWord } from '@/i18n/spellings/spelling';
import { Piece } from '@/toykit/pieces/Piece';
import { useStage } from '@/toykit/stage/stage';
import { useTimers } from '@/utils/timers';

import { BUTTON, roomFor } from './layout';
import { Playroom } from './Playroom';
import { useSession } from './useSession';
import { WordBasket } from './WordBasket';
import { Workshop } from './Workshop';

/** The basket shakes before it opens or shuts, which also makes a double tap count once. */
const SHAKE_MS = 280;

/** A movable alphabet: build the word, and its picture comes alive. */
export function Words(): ReactElement {
  const stage = useStage();
  const t = useMenuText();
  const timers = useTimers();
  const room = useMemo(() => roomFor(stage), [stage]);
  const [session, moves] = useSession();
  const [choosing, setChoosing] = useState(false);

  const choose = useCallback(
    (word: BuiltWord) => {
      moves.open(word);
      setChoosing(false);
    },
    [moves],
  );

  return (
    <>
      <Playroom />
      {choosing ? (
        <WordBasket session={session} onChoose={choose} />
      ) : (
        <Workshop {...{ session, moves, room }} />
      )}
      <Piece
        name="word-basket"
        label={t('words.basket')}
        sound="paper"
        art={wordsArt.basket}
        at={room.basket}
        size={BUTTON + 8}
        layer="over"
        reaction="wiggle"
        onTouch={() => timers.after(SHAKE_MS, () => setChoosing(!choosing), 'basket')}
      />
    </>
  );
}
