import { useEffect, useState, type ReactElement } from 'react';

import { kitchenArt } from '@/assets/art/kitchen';
import type { Art } from '@/components/common/Picture';
import { colours } from '@/constants/theme';
import { Figure } from '@/toykit/pieces/Figure';
import { Piece } from '@/toykit/pieces/Piece';
import { Spot } from '@/toykit/pieces/Spot';
import { Scenery, Sprite } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { usePlay } from '@/toykit/stage/toy';
import { offset, rectAround, type Point } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';
import { useLatest } from '@/utils/useLatest';

export const FOODS = ['egg', 'pancake', 'carrot', 'corn'] as const;
export const GUESTS = [
  { name: 'bear', sound: 'bear', favourite: 'pancake' },
  { name: 'rabbit', sound: 'boing', favourite: 'carrot' },
  { name: 'pig', sound: 'pig', favourite: 'corn' },
] as const;

export type Food = (typeof FOODS)[number];
export type GuestName = (typeof GUESTS)[number]['name'];

export interface Serving {
  food: Food;
  from: Point;
}

const EATS_AFTER_MS = 900;
const WISH_MS = 3000;

export function cookedArt(food: Food): Art {
  return food === 'egg' ? kitchenArt.fried_egg : things[food];
}

type GuestProps = (typeof GUESTS)[number] & { at: Point; serving?: Serving };

/** Eats whatever is served, and is delighted by its favourite. Touched, it thinks of that. */
export function Guest({ name, sound, favourite, at, serving }: GuestProps): ReactElement {
  const { voice, sparks } = usePlay();
  const timers = useTimers();
  const [eaten, setEaten] = useState<Serving>();
  const [wishing, setWishing] = useState(false);
  const place = useLatest(at);
  const plate = offset(at, 0, 76);

  useEffect(() => {
    if (!serving) return;
    const loved = serving.food === favourite;
    timers.after(
      EATS_AFTER_MS,
      () => {
        setEaten(serving);
        voice.call('munch', loved ? 'yummy' : 'thank_you');
        sparks.burst(
          place.current,
          loved ? { art: things.heart, size: 30, spread: 90 } : { colour: colours.wood, size: 7 },
        );
      },
      'eat',
    );
  }, [serving, favourite, place, timers, voice, sparks]);

  return (
    <>
      <Spot name={name} box={rectAround(at, 110)} />
      <Piece
        name={name}
        word={name}
        sound={sound}
        art={things[name]}
        at={at}
        size={118}
        idle="breathe"
        cue={eaten}
        onTouch={() => {
          setWishing(true);
          timers.after(WISH_MS, () => setWishing(false), 'wish');
        }}
      />
      <Scenery art={kitchenArt.plate} at={plate} size={96} />
      {wishing && (
        <Scenery
          testID={`wish-${favourite}`}
          art={kitchenArt.thought}
          at={offset(at, 16, -78)}
          size={72}
          layer={2}
        >
          <Figure art={things[favourite]} size={42} />
        </Scenery>
      )}
      {serving && serving !== eaten && (
        <Sprite
          art={cookedArt(serving.food)}
          from={serving.from}
          at={offset(plate, 0, -14)}
          size={60}
          gait="leap"
          travelMs={450}
          layer={3}
        />
      )}
    </>
  );
}
