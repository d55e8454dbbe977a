import { useEffect, useReducer, useState, type Dispatch } from 'react';

import { useMemory, usePlay } from '@/toykit/stage/toy';

import { play, type Move, type Pond } from './pond';
import { dayOf, LAST_VISIT, leftAs, pondAt, visitOn } from './visits';

/** Today's pond, kept for this child as it changes. `cast` is the pond as it opened. */
export function usePond(): { cast: Pond; pond: Pond; dispatch: Dispatch<Move> } {
  const { ageMonths } = usePlay();
  const memory = useMemory(LAST_VISIT);
  const [visit] = useState(() => visitOn(dayOf(new Date()), ageMonths, memory.value));
  const [cast] = useState(() => pondAt(visit, ageMonths));
  const [pond, dispatch] = useReducer(play, cast);

  useEffect(() => {
    memory.keep(leftAs({ ...visit, best: memory.value?.best ?? 0 }, pond));
  }, [memory, visit, pond]);

  return { cast, pond, dispatch };
}
