import { useState, type ReactElement } from 'react';

import { kitchenArt } from '@/assets/art/kitchen';
import { colours } from '@/constants/theme';
import { Ingredient } from '@/toykit/pieces/Ingredient';
import { Piece } from '@/toykit/pieces/Piece';
import { Spot } from '@/toykit/pieces/Spot';
import { Scenery } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { cellIn } from '@/toykit/stage/grid';
import { band, card, type Sheet } from '@/toykit/stage/sheets';
import { useStage, type Stage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { distance, least, offset, rectAround, type Point } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

import { cookedArt, FOODS, Guest, GUESTS, type Food, type GuestName, type Serving } from './Guest';

const COOKING_MS = 1600;

function room(stage: Stage): Sheet[] {
  const table = stage.height * stage.pick(0.38, 0.47);
  return [
    band(stage, table, colours.pink),
    band(stage, table + 56, colours.card, { height: 4, length: 60 }),
    band(stage, table + 74, colours.sand),
    card(
      stage.pick(stage.area(0.02, 0.79, 0.98, 0.94), stage.area(0.44, 0.7, 0.97, 0.92)),
      colours.wood,
    ),
  ];
}

export function HungryGuests(): ReactElement {
  const stage = useStage();
  const { voice, sparks } = usePlay();
  const timers = useTimers();
  const [pan, setPan] = useState<{ food: Food; cooked: boolean } | null>(null);
  const [servings, setServings] = useState<Partial<Record<GuestName, Serving>>>({});

  const hob = stage.pick(stage.at(0.5, 0.665), stage.at(0.22, 0.8));
  const inPan = offset(hob, -6, -12);
  const tray = stage.pick(stage.area(0.03, 0.79, 0.97, 0.94), stage.area(0.45, 0.7, 0.96, 0.92));
  const seats = {
    ...stage.area(stage.pick(0, 0.14), 0, stage.pick(1, 0.86), 0),
    y: stage.height * stage.pick(0.38, 0.47) - 46,
  };
  const guests = GUESTS.map((guest, index) => ({
    ...guest,
    at: cellIn(seats, index, GUESTS.length),
  }));

  const serve = (from: Point, to: GuestName | undefined): void => {
    if (!pan || !to) return;
    timers.cancel('cooking');
    setServings((before) => ({ ...before, [to]: { food: pan.food, from } }));
    setPan(null);
  };
  // A tap hands the food to whoever loves it, or else to the first guest.
  const handOver = (): void =>
    serve(inPan, (guests.find(({ favourite }) => favourite === pan?.food) ?? guests[0])?.name);

  const cook = (food: Food): void => {
    handOver();
    setPan({ food, cooked: false });
    voice.sound('sizzle');
    sparks.burst(inPan, { colour: colours.yellow, size: 8 });
    timers.after(
      COOKING_MS,
      () => {
        setPan({ food, cooked: true });
        voice.sound('ding');
        sparks.burst(inPan, { art: things.cloud, size: 30, count: 3 });
      },
      'cooking',
    );
  };

  return (
    <>
      <Backdrop colour={colours.mint} sheets={room} />
      {(stage.wide || stage.height > 740) && (
        <Scenery
          art={kitchenArt.window}
          at={stage.pick(stage.at(0.5, 0.17), { x: stage.width - 84, y: 76 })}
          size={120}
          layer={-2}
        />
      )}
      {guests.map(({ at, ...guest }) => (
        <Guest key={guest.name} {...guest} at={at} serving={servings[guest.name]} />
      ))}
      <Scenery art={kitchenArt.hob} at={hob} size={210} layer={-2} />
      <Spot name="pan" box={rectAround(inPan, 130, 90)} />
      <Piece
        name="pan"
        word="pan"
        sound="knock"
        art={things.pan}
        at={offset(inPan, 14, -23)}
        size={170}
        layer={-1}
        reaction="nod"
      />
      {pan && (
        <Piece
          name="dish"
          word={pan.food}
          sound="pick"
          art={pan.cooked ? cookedArt(pan.food) : things[pan.food]}
          at={inPan}
          size={72}
          layer={2}
          cue={pan}
          onTap={handOver}
          onDrop={(point) =>
            point.y < seats.y + 130 &&
            serve(point, least(guests, ({ at }) => distance(at, point))?.name)
          }
        />
      )}
      {FOODS.map((food, index) => (
        <Ingredient
          key={food}
          food={food}
          at={cellIn(tray, index, FOODS.length)}
          size={72}
          into={rectAround(inPan, 130, 90)}
          onAdd={cook}
        />
      ))}
    </>
  );
}
