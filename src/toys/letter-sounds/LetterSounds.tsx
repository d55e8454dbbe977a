import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';

import { lettersArt } from '@/assets/art/letters';
import { colours } from '@/constants/theme';
import { alphabets } from '@/i18n/alphabets';
import type { LetterCard } from '@/i18n/alphabets/alphabet';
import { useMenuText } from '@/i18n/menus/useMenuText';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { band, type Sheet } from '@/toykit/stage/sheets';
import { useStage, type Stage } from '@/toykit/stage/stage';
import { useMemory, usePlay } from '@/toykit/stage/toy';
import type { Point } from '@/utils/geometry';

import { Baskets } from './Baskets';
import { initialOf, lay, openingOf, type Laid, type Reader } from './cards';
import { Door } from './Door';
import { Intent } from './Intent';
import { cornerButton, tableTop } from './layout';
import { Lesson } from './Lesson';
import { afterLaying, LETTER_MEMORY } from './memory';
import { deal, isUnderWay, shuffled, type Round } from './sorting';
import { cardLines } from './speech';
import { WholeAlphabet } from './WholeAlphabet';

/** The toy is seen before it is heard. */
const GREETING_AFTER_MS = 300;
const WALLS = { board: colours.paper, alphabet: colours.sand, baskets: colours.mint };

type Place =
  | { name: 'board'; from?: Point }
  | { name: 'alphabet' }
  | { name: 'baskets'; dealt: Round; turn: number };

function table(stage: Stage): Sheet[] {
  return [band(stage, tableTop(stage), colours.sand)];
}

/** The three places of the toy, and the ways between them. */
export function LetterSounds(): ReactElement | null {
  const stage = useStage();
  const t = useMenuText();
  const { language, voice, ageMonths, childName } = usePlay();
  const memory = useMemory(LETTER_MEMORY);
  const [{ reader, intent, opening }] = useState(() => {
    const alphabet = alphabets[language];
    const child: Reader = { alphabet, ageMonths, initial: initialOf(alphabet, childName) };
    return { reader: child, intent: new Intent(), opening: openingOf(child, memory.value.last) };
  });
  const [laid, setLaid] = useState(opening);
  const [place, setPlace] = useState<Place>({ name: 'board' });
  const lastRound = useRef<Round>(undefined);

  useEffect(() => {
    if (opening) voice.say({ ms: GREETING_AFTER_MS }, ...cardLines(opening));
  }, [opening, voice]);
  useEffect(() => {
    intent.finished();
    if (laid) memory.keep(afterLaying(memory.value, laid));
  }, [laid, intent, memory]);

  const onLay = useCallback((next: Laid, from: Point) => {
    setLaid(next);
    setPlace({ name: 'board', from });
  }, []);
  const takeFromAlphabet = useCallback(
    (card: LetterCard, from: Point) => {
      intent.wentThrough(from);
      onLay(lay(reader, card), from);
    },
    [intent, onLay, reader],
  );
  if (!laid) return null;

  const go = (next: Place, door: Point): void => {
    intent.wentThrough(door);
    setPlace(next);
  };
  const toBoard = (door: Point): void => {
    voice.say(...cardLines(laid));
    go({ name: 'board' }, door);
  };
  const toAlphabet = (door: Point): void => {
    voice.say();
    go({ name: 'alphabet' }, door);
  };
  const dealFor = (...first: string[]): Round =>
    deal(reader, [...first, ...shuffled(memory.value.met, Math.random)], Math.random);
  const toBaskets = (door: Point): void => {
    const left = lastRound.current;
    const dealt = left && isUnderWay(left) ? left : dealFor(laid.card.text);
    go({ name: 'baskets', dealt, turn: 0 }, door);
  };

  const isOpen = place.name === 'alphabet';
  return (
    <>
      <Backdrop colour={WALLS[place.name]} sheets={isOpen ? undefined : table} />
      <Door
        name={isOpen ? 'back' : 'alphabet'}
        label={t(isOpen ? 'letters.board' : 'letters.alphabet')}
        art={isOpen ? lettersArt.to_board : lettersArt.to_alphabet}
        box={cornerButton(stage)}
        intent={intent}
        onChoose={isOpen ? toBoard : toAlphabet}
      />
      {place.name === 'board' && (
        <Lesson from={place.from} onBaskets={toBaskets} {...{ reader, intent, laid, onLay }} />
      )}
      {isOpen && (
        <WholeAlphabet reader={reader} traced={memory.value.traced} onChoose={takeFromAlphabet} />
      )}
      {place.name === 'baskets' && (
        <Baskets
          key={place.turn}
          dealt={place.dealt}
          onChange={(round) => (lastRound.current = round)}
          onDeal={() => setPlace({ name: 'baskets', dealt: dealFor(), turn: place.turn + 1 })}
          onBack={toBoard}
          {...{ reader, intent }}
        />
      )}
    </>
  );
}
