import { useState, type ReactElement } from 'react';

import { familyHomeArt } from '@/assets/art/family_home';
import { Piece } from '@/toykit/pieces/Piece';
import { Scenery, Sprite } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { offset } from '@/utils/geometry';

import type { Person } from './household';
import { fittingAt } from './layout';

const SNACKS = ['apple', 'milk', 'cheese', 'strawberry', 'carrot', 'cake'] as const;

/** Each time the fridge opens, the next snack hops onto the table. */
export function Kitchen({ diner }: { diner?: Person }): ReactElement {
  const stage = useStage();
  const { voice, sparks } = usePlay();
  const [swings, setSwings] = useState(0);
  const fridge = fittingAt(stage, 'fridge');
  const table = fittingAt(stage, 'table');
  const open = swings % 2 === 1;
  const served = Math.ceil(swings / 2);
  const snack = (turn: number): (typeof SNACKS)[number] => SNACKS[turn % SNACKS.length] ?? 'apple';

  const swing = (): void => {
    setSwings((before) => before + 1);
    if (open) return;
    const munch = (): void => {
      voice.sound('munch');
      sparks.burst(offset(table, 0, -60), { art: things.heart, size: 20, count: 3 });
    };
    voice.say('fridge', snack(served + 1), ...(diner ? [{ word: 'yummy', onStart: munch }] : []));
  };

  return (
    <>
      <Scenery art={familyHomeArt.shelf} at={fittingAt(stage, 'shelf')} size={76} layer={-1} />
      <Scenery art={familyHomeArt.chair} at={offset(table, 0, -20)} size={58} layer={-1} />
      <Scenery art={familyHomeArt.table} at={table} size={96} />
      <Piece
        name="fridge"
        word="fridge"
        sound="door"
        art={open ? familyHomeArt.fridge_open : things.fridge}
        at={fridge}
        size={116}
        depth={fridge.y}
        reaction="squash"
        onTouch={swing}
      />
      <Sprite
        key={served}
        testID={`snack-${snack(served)}`}
        art={things[snack(served)]}
        from={served > 0 ? fridge : undefined}
        at={offset(table, 24, -34)}
        size={36}
        depth={table.y + 40}
        gait="leap"
      />
    </>
  );
}
