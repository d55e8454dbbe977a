import { memo, type ReactElement } from 'react';

import { colours } from '@/constants/theme';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { band, type Sheet } from '@/toykit/stage/sheets';
import { TOP_BAR, type Stage } from '@/toykit/stage/stage';

import { roomFor } from './layout';

const FLAGS = [colours.yellow, colours.water, colours.pink, colours.grass];
const FLAG_WIDTH = 36;

/** Flags right across the wall, sagging in the middle. Those of one colour are one sheet. */
function bunting({ bleed }: Stage, top: number): Sheet[] {
  const count = Math.ceil(bleed.width / FLAG_WIDTH);
  const hung = (flag: number, drop = 0): string =>
    `${Math.round(bleed.x + (flag / count) * bleed.width)} ${Math.round(top + drop + 14 * Math.sin((Math.PI * flag) / count))}`;
  const flags = Array.from(
    { length: count },
    (_, flag) => `M${hung(flag)}L${hung(flag + 1)}L${hung(flag + 0.5, 28)}Z`,
  );
  return FLAGS.map((colour, turn) => ({
    colour,
    path: flags.filter((_, flag) => flag % FLAGS.length === turn).join(''),
  }));
}

function wallAndFloor(stage: Stage): Sheet[] {
  const { theatre, floorTop } = roomFor(stage);
  return [
    ...bunting(stage, Math.max(TOP_BAR, theatre.y - 16) - stage.pick(0, 12)),
    band(stage, floorTop, colours.sand),
  ];
}

export const Playroom = memo(function Playroom(): ReactElement {
  return <Backdrop colour={colours.paper} sheets={wallAndFloor} />;
});
