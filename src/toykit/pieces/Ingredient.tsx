import { useState, type ReactElement } from 'react';

import type { ToyWord } from '@/i18n/playWords';
import { centreOf, gapTo, type Point, type Rect } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';
import { useLatest } from '@/utils/useLatest';

import { Piece } from './Piece';
import { Sprite } from './Sprite';
import { things, type Thing } from './things';

const LEAP_MS = 420;
const NEAR_ENOUGH = 60;

interface IngredientProps<Food> {
  food: Food;
  at: Point;
  size: number;
  /** The pan or bowl. */
  into: Rect;
  onAdd: (food: Food) => void;
}

/** Food that never runs out. Tapped, or dragged near, a helping of it leaps in. */
export function Ingredient<Food extends ToyWord & Thing>(
  props: IngredientProps<Food>,
): ReactElement {
  const { food, at, size, into } = props;
  const latest = useLatest(props);
  const timers = useTimers();
  const [helping, setHelping] = useState<Point | null>(null);

  const add = (from: Point): void => {
    if (helping) return;
    setHelping(from);
    timers.after(
      LEAP_MS,
      () => {
        setHelping(null);
        latest.current.onAdd(food);
      },
      'leap',
    );
  };

  return (
    <>
      <Piece
        name={food}
        word={food}
        sound="pick"
        art={things[food]}
        at={at}
        size={size}
        layer={1}
        onTap={() => add(at)}
        onDrop={(point) => gapTo(into, point) < NEAR_ENOUGH && add(point)}
      />
      {helping && (
        <Sprite
          art={things[food]}
          from={helping}
          at={centreOf(into)}
          size={size * 0.8}
          gait="leap"
          travelMs={LEAP_MS}
          layer={4}
        />
      )}
    </>
  );
}
