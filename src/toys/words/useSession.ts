import { useEffect, useMemo, useState } from 'react';

import { spellings } from '@/i18n/spellings';
import type { BuiltWord } from '@/i18n/spellings/spelling';
import { useMemory, usePlay } from '@/toykit/stage/toy';

import type { Table } from './building';
import { PROGRESS } from './progress';
import { resume, withTable, withWord, wordAfter, type Session } from './session';

/** These never change while the toy is open. */
export interface Moves {
  arrange: (change: (table: Table) => Table) => void;
  /** With no word, the next. */
  open: (word?: BuiltWord) => void;
}

export function useSession(): [Session, Moves] {
  const { language, ageMonths } = usePlay();
  const memory = useMemory(PROGRESS);
  const [session, setSession] = useState(() =>
    resume(spellings[language], ageMonths, memory.value, Math.random()),
  );

  useEffect(() => memory.keep(session.progress), [memory, session.progress]);

  const moves = useMemo(
    (): Moves => ({
      arrange: (change) =>
        setSession((before) => {
          const table = change(before.table);
          return table === before.table ? before : withTable(before, table);
        }),
      open: (word) => {
        const chance = Math.random();
        setSession((before) =>
          withWord(before, word ?? wordAfter(before, before.table.word), chance),
        );
      },
    }),
    [],
  );
  return [session, moves];
}
