import { useMemo, useState } from 'react';

import type { LetterCard } from '@/i18n/alphabets/alphabet';
import { useMemory, usePlay } from '@/toykit/stage/toy';
import type { Point } from '@/utils/geometry';

import { lay, type Laid, type Reader } from './cards';
import type { Intent } from './Intent';
import { afterLaying, LETTER_MEMORY } from './memory';
import { deal, isUnderWay, shuffled, type Round } from './sorting';
import { cardLines } from './speech';

/** How the card came to the board. */
export interface Arrival {
  /** Where the small card was. */
  from: Point;
  /** Counts the cards laid. */
  turn: number;
}

export type Place =
  | { name: 'board'; laid: Laid; arrival?: Arrival }
  | { name: 'alphabet' }
  | { name: 'baskets'; dealt: Round; turn: number };

/** They never change, so a card or button that holds one need not render again. */
export interface Ways {
  lay: (laid: Laid, from: Point) => void;
  takeFromAlphabet: (card: LetterCard, from: Point) => void;
  toBoard: (door: Point) => void;
  toAlphabet: (door: Point) => void;
  toBaskets: (door: Point) => void;
  dealAgain: () => void;
  keepRound: (round: Round) => void;
}

/** Which of the toy's three places is in view, and the ways between them. */
export function useWays(reader: Reader, intent: Intent, opening: Laid): [Place, Ways] {
  const { voice } = usePlay();
  const memory = useMemory(LETTER_MEMORY);
  const [place, setPlace] = useState<Place>({ name: 'board', laid: opening });

  const ways = useMemo((): Ways => {
    let laid = opening;
    let round: Round | undefined;
    let turn = 0;
    const go = (next: Place, door?: Point): void => {
      intent.finished();
      if (door) intent.wentThrough(door);
      setPlace(next);
    };
    const onBoard = (next: Laid, from: Point): Place => {
      laid = next;
      memory.keep(afterLaying(memory.value, laid));
      return { name: 'board', laid, arrival: { from, turn: ++turn } };
    };
    const dealFor = (...first: string[]): Round =>
      deal(reader, [...first, ...shuffled(memory.value.met, Math.random)], Math.random);

    return {
      lay: (next, from) => go(onBoard(next, from)),
      takeFromAlphabet: (card, from) => go(onBoard(lay(reader, card), from), from),
      toBoard: (door) => {
        voice.say(...cardLines(laid));
        go({ name: 'board', laid }, door);
      },
      toAlphabet: (door) => {
        voice.say();
        go({ name: 'alphabet' }, door);
      },
      toBaskets: (door) => {
        const dealt = round && isUnderWay(round) ? round : dealFor(laid.card.text);
        go({ name: 'baskets', dealt, turn: ++turn }, door);
      },
      dealAgain: () => go({ name: 'baskets', dealt: dealFor(), turn: ++turn }),
      keepRound: (next) => (round = next),
    };
  }, [reader, intent, opening, memory, voice]);

  return [place, ways];
}
