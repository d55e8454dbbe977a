import { useState } from 'react';

import { useStage } from '@/toykit/stage/stage';
import { nearestPointIn, type Point, type Rect } from '@/utils/geometry';

export interface Places<Name extends string> {
  of: (name: Name) => Point;
  /** Puts it at the nearest point inside `within`. */
  move: (name: Name, point: Point, within: Rect) => void;
}

/** Where pieces stand that can be left anywhere. Until moved, each is at `start(name)`. */
export function usePlaces<Name extends string>(start: (name: Name) => Point): Places<Name> {
  const stage = useStage();
  const [moved, setMoved] = useState<Partial<Record<Name, [number, number]>>>({});
  return {
    of: (name) => {
      const fractions: [number, number] | undefined = moved[name];
      return fractions ? stage.at(...fractions) : start(name);
    },
    move: (name, point, within) => {
      const fractions = stage.fractionsOf(nearestPointIn(within, point));
      setMoved((before) => ({ ...before, [name]: fractions }));
    },
  };
}
