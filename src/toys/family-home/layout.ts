import { colours } from '@/constants/theme';
import { band, card, cutOut, oval, type Sheet } from '@/toykit/stage/sheets';
import type { Stage } from '@/toykit/stage/stage';
import { inset, offset, type Point, type Rect } from '@/utils/geometry';

import { ROOMS, type Place, type Room } from './household';

const WALL = 7;
const PLAN = {
  bedroom: { column: 0, storey: 0, paper: '#E3D9EE', floor: colours.sand },
  bathroom: { column: 1, storey: 0, paper: '#CDE6E6', floor: '#F1F5F0' },
  kitchen: { column: 0, storey: 1, paper: '#FBE9B7', floor: '#E9C9A0' },
  lounge: { column: 1, storey: 1, paper: '#DCEBD0', floor: colours.sand },
} satisfies Record<Room, unknown>;

type Position = [across: number, up: number];

/** A share of the room's width, and units up from its bottom edge. */
const FITTINGS = {
  bed: { room: 'bedroom', tall: [0.37, 128], wide: [0.23, 66] },
  lamp: { room: 'bedroom', tall: [0.82, 164], wide: [0.54, 96] },
  window: { room: 'bedroom', tall: [0.37, 214], wide: [0.8, 132] },
  bedroom: { room: 'bedroom', tall: [0.66, 50], wide: [0.8, 52] },
  bath: { room: 'bathroom', tall: [0.5, 106], wide: [0.64, 42] },
  mirror: { room: 'bathroom', tall: [0.2, 200], wide: [0.34, 128] },
  bathroom: { room: 'bathroom', tall: [0.24, 48], wide: [0.16, 52] },
  fridge: { room: 'kitchen', tall: [0.24, 148], wide: [0.14, 72] },
  table: { room: 'kitchen', tall: [0.71, 84], wide: [0.76, 38] },
  shelf: { room: 'kitchen', tall: [0.72, 204], wide: [0.48, 138] },
  kitchen: { room: 'kitchen', tall: [0.24, 48], wide: [0.45, 52] },
  sofa: { room: 'lounge', tall: [0.5, 140], wide: [0.4, 72] },
  picture: { room: 'lounge', tall: [0.5, 210], wide: [0.76, 134] },
  cat: { room: 'lounge', tall: [0.24, 40], wide: [0.11, 38] },
  lounge: { room: 'lounge', tall: [0.72, 46], wide: [0.8, 50] },
} satisfies Record<string, { room: Room; tall: Position; wide: Position }>;

function houseBox(stage: Stage): Rect {
  const width = Math.min(stage.width - stage.pick(8, 60), stage.pick(440, 780));
  const height = stage.pick(Math.min(stage.height - 136, 530), Math.min(stage.height - 116, 390));
  const garden = Math.max(24, (stage.height - height - 110) * 0.42);
  return { x: (stage.width - width) / 2, y: stage.height - garden - height, width, height };
}

export function roomBox(stage: Stage, room: Room): Rect {
  const inside = inset(houseBox(stage), WALL / 2);
  const [width, height] = [inside.width / 2, inside.height / 2];
  const corner = offset(inside, PLAN[room].column * width, PLAN[room].storey * height);
  return inset({ ...corner, width, height }, WALL / 2);
}

export function fittingAt(stage: Stage, name: keyof typeof FITTINGS): Point {
  const { room, tall, wide } = FITTINGS[name];
  const [across, up] = stage.pick<Position>(tall, wide);
  const box = roomBox(stage, room);
  return offset(box, across * box.width, box.height - up);
}

export function placeAt(stage: Stage, { room, settled }: Place): Point {
  if (!settled) return fittingAt(stage, room);
  return {
    bedroom: offset(fittingAt(stage, 'bed'), 0, -2),
    bathroom: offset(fittingAt(stage, 'bath'), -12, -38),
    kitchen: offset(fittingAt(stage, 'table'), 0, -40),
    lounge: offset(fittingAt(stage, 'sofa'), 12, 0),
  }[room];
}

export function house(stage: Stage): Sheet[] {
  const box = houseBox(stage);
  const rise = Math.min(box.y - 26, 130);
  const ridge = box.width * stage.pick(0.42, 0.2);
  const roof = [
    offset(box, -16, 3),
    offset(box, ridge, -rise),
    offset(box, box.width - ridge, -rise),
    offset(box, box.width + 16, 3),
  ];
  const chimney = {
    ...offset(box, box.width * stage.pick(0.76, 0.7), -rise - stage.pick(0, 16)),
    width: 34,
    height: rise,
  };
  const depth = stage.pick(104, 42);
  return [
    band(stage, box.y + box.height - 90, colours.mint, { height: 14 }),
    band(stage, box.y + box.height - 16, colours.grass, { height: 4 }),
    card(chimney, colours.bark, 3),
    card(box, colours.wood, 4),
    cutOut(roof, colours.coral),
    oval(offset(box, box.width / 2, -rise * 0.42), 46, 46, colours.card),
    oval(offset(box, box.width / 2, -rise * 0.42), 34, 34, colours.water),
    ...ROOMS.flatMap((room) => {
      const walls = roomBox(stage, room);
      const floor = { ...walls, y: walls.y + walls.height - depth, height: depth };
      const rug = offset(floor, floor.width / 2, depth - stage.pick(30, 17));
      return [
        card(walls, PLAN[room].paper, 2),
        card(floor, PLAN[room].floor, 2),
        oval(rug, floor.width * 0.8, depth * 0.42, PLAN[room].paper),
      ];
    }),
  ];
}
