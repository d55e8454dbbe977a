import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { wordsArt } from '@/assets/art/words';
import { useMenuText } from '@/i18n/menus/useMenuText';
import { spellings } from '@/i18n/spellings';
import { Piece } from '@/toykit/pieces/Piece';
import { TOP_BAR, useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { centreOf, offset } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

import { isWhole, scatter, type Seat } from './building';
import { deal, outlinesFade, wordsFor, type Deck } from './choosing';
import { roomFor } from './layout';
import { Playroom } from './Playroom';
import { Spelling } from './Spelling';
import { CURTAIN_MS, Theatre } from './Theatre';
import { usePeek } from './usePeek';
import { useReading } from './useReading';
import { useShow } from './useShow';

const BUTTON = 96;

interface Turn {
  deck: Deck;
  seats: readonly Seat[];
}

function turnWith(deck: Deck): Turn {
  return { deck, seats: scatter(deck.current.tiles, Math.random()) };
}

/** A movable alphabet: build the word, and its picture comes alive. */
export function Words(): ReactElement {
  const stage = useStage();
  const t = useMenuText();
  const timers = useTimers();
  const { voice, pack, language, ageMonths } = usePlay();
  const words = useMemo(() => wordsFor(spellings[language], ageMonths), [language, ageMonths]);
  const [{ deck, seats }, setTurn] = useState(() => turnWith(deal(words, Math.random())));
  const [curtained, setCurtained] = useState(false);
  const [nudges, setNudges] = useState(0);
  const [peeking, peek] = usePeek();
  const { word, tiles } = deck.current;
  const room = roomFor(stage);
  const reading = useReading(deck.current, isWhole(seats));
  const alive = reading === 'alive' && !curtained;
  const show = useShow(word, alive, room.theatre);

  useEffect(() => {
    voice.warm(tiles.map(({ sound }) => sound));
    voice.say(word);
  }, [word, tiles, voice]);

  const begin = (next: Deck): void => {
    setTurn(turnWith(next));
    setCurtained(false);
    peek();
  };

  const goOn = (): void => {
    if (curtained) return;
    setCurtained(true);
    timers.after(CURTAIN_MS + 60, () => begin(deal(words, Math.random(), deck)), 'curtain');
  };

  const touchPicture = (): void => {
    if (alive) show.encore();
    if (alive || reading === 'building') voice.say(word);
    else voice.sound('tap');
    setNudges((count) => count + 1);
    peek();
  };

  return (
    <>
      <Playroom />
      <Piece
        name="picture-0"
        label={pack.text(word)}
        at={centreOf(room.theatre)}
        size={room.theatre.width}
        height={room.theatre.height}
        gait="instant"
        reaction="none"
        onTouch={touchPicture}
      >
        <Theatre
          word={word}
          shows={show.count}
          width={room.theatre.width}
          {...{ curtained, nudges }}
        />
      </Piece>
      <Spelling
        key={word}
        {...{ tiles, seats, room, reading }}
        leaving={curtained}
        shows={show.count}
        lettered={peeking || !outlinesFade(ageMonths)}
        onChange={(change) => setTurn((turn) => ({ ...turn, seats: change(turn.seats) }))}
        onMiss={peek}
      />
      {alive && (
        <Piece
          name="again"
          label={t('words.again')}
          sound="tumble"
          art={wordsArt.again}
          at={offset(room.rug, -66, 0)}
          size={BUTTON}
          reaction="swell"
          cue
          onTouch={() => begin(deck)}
        />
      )}
      <Piece
        name="next"
        label={t('words.next')}
        sound="swish"
        art={wordsArt.next}
        at={alive ? offset(room.rug, 66, 0) : { x: stage.width - TOP_BAR / 2, y: TOP_BAR / 2 + 2 }}
        size={alive ? BUTTON : 64}
        layer={3}
        reaction="squash"
        onTouch={goOn}
      />
    </>
  );
}
