import { useCallback, useDeferredValue, useEffect, useState, type ReactElement } from 'react';

import { wordsArt } from '@/assets/art/words';
import type { BuiltWord } from '@/i18n/spellings/spelling';
import { Scenery } from '@/toykit/pieces/Sprite';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { centreOf, offset } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';
import { useLatest } from '@/utils/useLatest';

import { Buttons } from './Buttons';
import { FURNITURE_WIDTH, type Room } from './layout';
import { wordPutAway, type Session } from './session';
import { Show } from './Show';
import { Spelling } from './Spelling';
import { CURTAIN_MS } from './Theatre';
import { usePencil } from './usePencil';
import { isAlive, isBeingRead, useReading } from './useReading';
import type { Moves } from './useSession';

interface WorkshopProps {
  session: Session;
  moves: Moves;
  room: Room;
}

/** The theatre, the board and the rug, where one word is built. */
export function Workshop({ session, moves, room }: WorkshopProps): ReactElement {
  const { wide } = useStage();
  const { voice, picking } = usePlay();
  const timers = useTimers();
  const { word, tiles } = session.table;
  const [curtained, setCurtained] = useState(false);
  // The word comes first, and its buttons a frame later.
  const hasButtons = useDeferredValue(true, false);
  const [pencil, peek] = usePencil();
  const reading = useReading(session, moves, peek);
  const alive = isAlive(reading);
  const latest = useLatest({ word, curtained, reading });
  const isHushed = useCallback(() => isBeingRead(latest.current.reading), [latest]);

  // Not when the picture turns into a word that the child has spelt: the reading names that.
  useEffect(() => {
    voice.say(latest.current.word.word);
    peek();
    timers.after(0, () => voice.warm(tiles.map(({ sound }) => sound)));
    return () => picking.getState()?.putDown();
  }, [tiles, latest, voice, picking, timers, peek]);

  const turnTo = useCallback(
    (next?: BuiltWord) => {
      if (latest.current.curtained) return;
      setCurtained(true);
      timers.after(CURTAIN_MS + 60, () => {
        moves.open(next);
        setCurtained(false);
      });
    },
    [latest, moves, timers],
  );

  return (
    <>
      {wide && (
        <Scenery
          art={wordsArt.stand}
          at={offset(centreOf(room.theatre), 0, 186)}
          size={room.theatre.width}
          layer="far"
        />
      )}
      <Scenery art={wordsArt.rug} at={centreOf(room.rug)} size={FURNITURE_WIDTH} layer="far" />
      <Scenery art={wordsArt.board} at={room.board} size={FURNITURE_WIDTH} layer="far" />
      <Show
        word={word.word}
        box={room.theatre}
        onTouch={peek}
        {...{ alive, curtained, isHushed }}
      />
      <Spelling
        // The same tiles walk back to the rug when their word is built again.
        key={tiles.map(({ text }) => text).join(' ')}
        {...{ session, room, reading, pencil, isHushed }}
        arrange={moves.arrange}
      />
      {hasButtons && (
        <Buttons
          room={room}
          built={alive ? word : undefined}
          putAway={wordPutAway(session)}
          onTurn={turnTo}
        />
      )}
    </>
  );
}
