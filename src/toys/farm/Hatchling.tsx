import { useEffect, useState, type ReactElement } from 'react';

import { colours } from '@/constants/theme';
import { Piece } from '@/toykit/pieces/Piece';
import { things } from '@/toykit/pieces/things';
import { usePlay } from '@/toykit/stage/toy';
import { nearestPointIn, offset, type Point, type Rect } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

const HATCHES_AFTER_MS = 6000;
const BESIDE_THE_HEN = [
  [4, 66],
  [-58, 60],
  [62, 52],
] as const;

interface HatchlingProps {
  slot: number;
  hen: Point;
  field: Rect;
}

/** An egg that hatches when touched, or in its own time, and then follows the hen. */
export function Hatchling({ slot, hen, field }: HatchlingProps): ReactElement {
  const { voice, sparks } = usePlay();
  const timers = useTimers();
  const [hatched, setHatched] = useState(false);
  const [across, down] = BESIDE_THE_HEN[slot] ?? BESIDE_THE_HEN[0];
  const at = nearestPointIn({ ...field, height: field.height + 24 }, offset(hen, across, down));

  useEffect(() => timers.after(HATCHES_AFTER_MS, () => setHatched(true)), [timers]);

  const kind = hatched ? 'chick' : 'egg';
  return (
    <Piece
      name={`${kind}-${slot}`}
      word={kind}
      sound={hatched ? 'chick' : 'crack'}
      art={things[kind]}
      at={at}
      from={hen}
      size={hatched ? 52 : 40}
      gait="walk"
      cue={hatched}
      onTouch={() => {
        if (hatched) return;
        setHatched(true);
        sparks.burst(at, { colour: colours.card, size: 10 });
        voice.call('chick', 'chick');
      }}
    />
  );
}
