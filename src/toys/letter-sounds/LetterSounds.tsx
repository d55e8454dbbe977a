import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { colours } from '@/constants/theme';
import { alphabets } from '@/i18n/alphabets';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { band, type Sheet } from '@/toykit/stage/sheets';
import { useStage, type Stage } from '@/toykit/stage/stage';
import { useMemory, usePlay } from '@/toykit/stage/toy';

import { Baskets } from './Baskets';
import { initialOf, openingOf, type Reader } from './cards';
import { Door } from './Door';
import { Intent } from './Intent';
import { cornerButton, tableTop } from './layout';
import { Lesson } from './Lesson';
import { afterLaying, LETTER_MEMORY } from './memory';
import { cardLines } from './speech';
import { useWays } from './useWays';
import { WholeAlphabet } from './WholeAlphabet';

/** The toy is seen before it is heard. */
const GREETING_AFTER_MS = 300;
const WALLS = { board: colours.paper, alphabet: colours.sand, baskets: colours.mint };

function table(stage: Stage): Sheet[] {
  return [band(stage, tableTop(stage), colours.sand)];
}

export function LetterSounds(): ReactElement {
  const stage = useStage();
  const { language, voice, ageMonths, childName } = usePlay();
  const memory = useMemory(LETTER_MEMORY);
  const [{ reader, intent, opening }] = useState(() => {
    const alphabet = alphabets[language];
    const child: Reader = { alphabet, ageMonths, initial: initialOf(alphabet, childName) };
    return { reader: child, intent: new Intent(), opening: openingOf(child, memory.value.last) };
  });
  const [place, ways] = useWays(reader, intent, opening);
  const corner = useMemo(() => cornerButton(stage), [stage]);

  useEffect(() => {
    memory.keep(afterLaying(memory.value, opening));
    voice.say({ ms: GREETING_AFTER_MS }, ...cardLines(opening));
  }, [memory, opening, voice]);

  const isOpen = place.name === 'alphabet';
  return (
    <>
      <Backdrop colour={WALLS[place.name]} sheets={isOpen ? undefined : table} />
      <Door
        name={isOpen ? 'back' : 'alphabet'}
        box={corner}
        intent={intent}
        onChoose={isOpen ? ways.toBoard : ways.toAlphabet}
      />
      {place.name === 'board' && (
        <Lesson laid={place.laid} arrival={place.arrival} {...{ reader, intent, ways }} />
      )}
      {isOpen && (
        <WholeAlphabet
          reader={reader}
          traced={memory.value.traced}
          onChoose={ways.takeFromAlphabet}
        />
      )}
      {place.name === 'baskets' && (
        <Baskets
          key={place.turn}
          dealt={place.dealt}
          onChange={ways.keepRound}
          onDeal={ways.dealAgain}
          onBack={ways.toBoard}
          {...{ reader, intent }}
        />
      )}
    </>
  );
}
