import type { ReactElement } from 'react';

import { colours } from '@/constants/theme';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { band, card, cutOut, type Sheet } from '@/toykit/stage/sheets';
import { TOP_BAR, type Stage } from '@/toykit/stage/stage';
import { inset, offset, rectAround, type Point, type Rect } from '@/utils/geometry';

import { roomFor } from './layout';

const STRIPES = 9;
const FLAGS = [colours.yellow, colours.water, colours.pink, colours.grass, colours.purple];
const FLAG_WIDTH = 36;

/** Flags right across the wall, sagging in the middle. */
function bunting({ bleed }: Stage, top: number): Sheet[] {
  const count = Math.ceil(bleed.width / FLAG_WIDTH);
  const hung = (flag: number): Point => ({
    x: bleed.x + (flag / count) * bleed.width,
    y: top + 14 * Math.sin((Math.PI * flag) / count),
  });
  return Array.from({ length: count }, (_, flag) =>
    cutOut(
      [hung(flag), hung(flag + 1), offset(hung(flag + 0.5), 0, 28)],
      FLAGS[flag % FLAGS.length] ?? colours.yellow,
    ),
  );
}

function legs({ x, y, width, height }: Rect, bottom: number): Sheet[] {
  const top = y + height - 20;
  return [x + 44, x + width - 62].map((left) =>
    card({ x: left, y: top, width: 18, height: bottom - top }, colours.bark, 6),
  );
}

/** The striped cloth under a theatre that stands by itself. */
function skirt({ x, y, width, height }: Rect): Sheet[] {
  const stripe = (width - 28) / STRIPES;
  const top = y + height - 20;
  return Array.from({ length: STRIPES }, (_, index) => {
    const left = x + 14 + index * stripe;
    const corners = [
      { x: left, y: top },
      { x: left + stripe, y: top },
      { x: left + stripe, y: top + 62 },
      { x: left + stripe / 2, y: top + 76 },
      { x: left, y: top + 62 },
    ];
    return cutOut(corners, index % 2 ? colours.card : colours.coral);
  });
}

function furniture(stage: Stage): Sheet[] {
  const { theatre, board, floorTop, rug } = roomFor(stage);
  const mat = rectAround(rug, 348, Math.min(190, 2 * (rug.y - floorTop) - 34));
  return [
    ...bunting(stage, Math.max(TOP_BAR, theatre.y - 16) - stage.pick(0, 6)),
    band(stage, floorTop, colours.sand),
    card(mat, colours.grass, 34),
    card(inset(mat, 8), colours.mint, 27),
    ...legs(board, floorTop + 14),
    ...(stage.wide ? [...legs(theatre, theatre.y + theatre.height + 74), ...skirt(theatre)] : []),
    card(board, colours.wood, 20),
    card(inset(board, 7, 9), colours.sky, 14),
  ];
}

export function Playroom(): ReactElement {
  return <Backdrop colour={colours.paper} sheets={furniture} />;
}
