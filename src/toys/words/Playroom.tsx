import type { ReactElement } from 'react';

import { inset, type Rect } from '@/touch/geometry';
import { Backdrop } from '@/toykit/Backdrop';
import { band, card, cutOut, oval, type Sheet } from '@/toykit/sheets';
import type { Stage } from '@/toykit/stage';
import { colours } from '@/ui/tokens';

import { roomFor } from './layout';

const STRIPES = 9;

function legs({ x, y, width }: Rect, bottom: number): Sheet[] {
  return [x + 44, x + width - 62].map((left) =>
    card({ x: left, y, width: 18, height: bottom - y }, colours.bark, 6),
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
  const rugHeight = Math.min(190, 2 * (rug.y - floorTop) - 30);
  return [
    band(stage, floorTop, colours.sand),
    oval(rug, 352, rugHeight, colours.grass),
    oval(rug, 328, rugHeight - 20, colours.mint),
    ...legs(board, floorTop + 14),
    ...(stage.wide ? skirt(theatre) : []),
    card(board, colours.wood, 20),
    card(inset(board, 7, 9), colours.card, 14),
  ];
}

export function Playroom(): ReactElement {
  return <Backdrop colour={colours.paper} sheets={furniture} />;
}
