import { memo, type ReactElement } from 'react';

import { wordsArt } from '@/assets/art/words';
import { Picture } from '@/components/common/Picture';
import { useMenuText } from '@/i18n/menus/useMenuText';
import type { BuiltWord } from '@/i18n/spellings/spelling';
import { Piece } from '@/toykit/pieces/Piece';
import { things, type Thing } from '@/toykit/pieces/things';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';

import { BUTTON, type Room } from './layout';

interface ButtonsProps {
  room: Room;
  /** The word that is performing, which can be built again. */
  built?: BuiltWord;
  /** The word that was put away unfinished. */
  putAway?: BuiltWord;
  /** Changes the word behind the curtain. With none, to the next. */
  onTurn: (word?: BuiltWord) => void;
}

/** Onward on the theatre's right. On its left, the same word again or the one left unfinished. */
export const Buttons = memo(function Buttons({
  room,
  built,
  putAway,
  onTurn,
}: ButtonsProps): ReactElement {
  const t = useMenuText();
  const { unit } = useStage();
  const { pack } = usePlay();
  const back = {
    at: room.back,
    size: BUTTON,
    layer: 'over',
    reaction: 'swell',
    cue: true,
  } as const;
  return (
    <>
      {built && (
        <Piece
          {...back}
          name="again"
          label={t('words.again')}
          sound="tumble"
          art={wordsArt.again}
          onTouch={() => onTurn(built)}
        />
      )}
      {!built && putAway && (
        <Piece
          {...back}
          name="unfinished"
          label={pack.text(putAway.word)}
          sound="swish"
          art={wordsArt.card_new}
          onTouch={() => onTurn(putAway)}
        >
          <Picture art={things[putAway.word as Thing]} width={BUTTON * 0.72 * unit} />
        </Piece>
      )}
      <Piece
        name="next"
        label={t('words.next')}
        sound="swish"
        art={wordsArt.next}
        at={room.next}
        size={BUTTON}
        layer="over"
        reaction="squash"
        onTouch={() => onTurn()}
      />
    </>
  );
});
