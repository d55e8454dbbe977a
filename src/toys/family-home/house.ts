import { colours } from '@/constants/theme';
import { band, card, cutOut, flat, oval, type Sheet } from '@/toykit/stage/sheets';
import type { Stage } from '@/toykit/stage/stage';
import type { Place } from '@/toykit/world/setting';
import { inset, offset, type Point, type Rect } from '@/utils/geometry';

const WALL = 7;
const PLAN = {
  bedroom: { column: 0, storey: 0, paper: '#E3D9EE' },
  bathroom: { column: 1, storey: 0, paper: '#CDE6E6' },
  kitchen: { column: 0, storey: 1, paper: '#FBE9B7' },
  lounge: { column: 1, storey: 1, paper: '#DCEBD0' },
};

type Room = keyof typeof PLAN;
const ROOMS = Object.keys(PLAN) as Room[];

function houseBox(stage: Stage): Rect {
  const width = Math.min(stage.width - stage.pick(8, 30), stage.pick(440, 780));
  const height = stage.pick(Math.min(stage.height - 112, 560), Math.min(stage.height - 104, 400));
  const lawn = Math.max(18, (stage.height - height - 110) * 0.42);
  return { x: (stage.width - width) / 2, y: stage.height - lawn - height, width, height };
}

export function roomBox(stage: Stage, room: Room): Rect {
  const inside = inset(houseBox(stage), WALL / 2);
  const [width, height] = [inside.width / 2, inside.height / 2];
  const corner = offset(inside, PLAN[room].column * width, PLAN[room].storey * height);
  return inset({ ...corner, width, height }, WALL / 2);
}

function floorOf(stage: Stage, room: Room): Rect {
  const walls = roomBox(stage, room);
  const height = stage.pick(124, 42);
  return { ...walls, y: walls.y + walls.height - height, height };
}

/** A share of the room's width and units up from its bottom edge: when tall, and then when wide. */
export function inRoom(room: Room, ...at: [number, number, number, number]) {
  return (stage: Stage): Point => {
    const box = roomBox(stage, room);
    const [across, up] = stage.pick([at[0], at[1]] as const, [at[2], at[3]] as const);
    return offset(box, across * box.width, box.height - up);
  };
}

function sheets(stage: Stage): Sheet[] {
  const box = houseBox(stage);
  const rise = Math.min(box.y - 26, 130);
  const ridge = box.width * stage.pick(0.42, 0.2);
  const roof = [
    offset(box, -16, 3),
    offset(box, ridge, -rise),
    offset(box, box.width - ridge, -rise),
    offset(box, box.width + 16, 3),
  ];
  return [
    band(stage, box.y + box.height - 40, colours.grass, { height: 6 }),
    card(box, colours.wood, 4),
    cutOut(roof, colours.coral),
    ...ROOMS.map((room) => flat(card(roomBox(stage, room), PLAN[room].paper, 2))),
    ...ROOMS.map((room) => flat(card(floorOf(stage, room), colours.sand, 2))),
    ...ROOMS.map((room) => {
      const { width, height, ...corner } = floorOf(stage, room);
      const rug = offset(corner, width / 2, height - stage.pick(30, 17));
      return flat(oval(rug, width * 0.8, height * 0.36, '#F4E8CC'));
    }),
  ];
}

export const house: Place = {
  colour: colours.sky,
  sheets,
  floors: (stage) =>
    ROOMS.map((room) => {
      const { x, y, width, height } = floorOf(stage, room);
      const depth = stage.pick(30, 8);
      return { x: x + 26, y: y + height - depth, width: width - 52, height: depth };
    }),
};
