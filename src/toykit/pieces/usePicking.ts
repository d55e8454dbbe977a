import { useLayoutEffect, useMemo, useState } from 'react';

import type { Picked } from '@/toykit/stage/choosing';
import { usePlay } from '@/toykit/stage/toy';
import type { Point } from '@/utils/geometry';
import { useLatest } from '@/utils/useLatest';

interface PiecePicking {
  picked: boolean;
  /** Picks this piece in place of any other. Picking it again leaves it picked. */
  pick: () => void;
  putDown: () => void;
}

export function usePicking(onPlace: (point: Point) => void): PiecePicking {
  const { picking, voice } = usePlay();
  const place = useLatest(onPlace);
  const [picked, setPicked] = useState(false);

  const actions = useMemo(() => {
    const putDown = (): void => {
      if (picking.getState() !== me) return;
      picking.setState(null, true);
      setPicked(false);
    };
    const me: Picked = {
      putDown,
      placeAt: (point) => {
        voice.sound('pick');
        putDown();
        place.current(point);
      },
    };
    const pick = (): void => {
      picking.getState()?.putDown();
      picking.setState(me, true);
      setPicked(true);
    };
    return { pick, putDown };
  }, [picking, voice, place]);

  useLayoutEffect(() => actions.putDown, [actions]);
  return { picked, ...actions };
}
