import { colours } from '@/constants/theme';
import { Figure } from '@/toykit/pieces/Figure';
import { things } from '@/toykit/pieces/things';
import { band } from '@/toykit/stage/sheets';
import { CLOUD, fixture, FLOWER } from '@/toykit/world/kinds';
import type { Position } from '@/toykit/world/setting';
import type { Scene, Thing, Turn } from '@/toykit/world/Turn';
import type { Point } from '@/utils/geometry';

type Rider = 'duck' | 'frog' | 'pig';

const RISING = { gait: 'drift', ms: 2200 } as const;
const RETURNS_AFTER_MS = { empty: 900, carrier: 6000 };

function blow(turn: Turn, id: string, from: Point): void {
  if (!turn.isShown(id)) turn.send(id, undefined, { ...RISING, from });
}

/** Each bubble comes back on a timer of its own, so no slapping keeps the sky empty. */
function bubble(size: number, home: Position, rider?: Rider): Thing {
  const touched = (turn: Turn, id: string): void => {
    const from = turn.pointOf(id);
    turn.change(id, { hidden: true });
    turn.burst(from, { count: 7, size: 12, spread: 76 });
    if (rider) turn.send(rider, undefined, { from, gait: 'fall' });
    if (rider) turn.sound(rider, rider);
    if (turn.thing(id).hidden) return;
    turn.after(RETURNS_AFTER_MS[rider ? 'carrier' : 'empty'], id, (later) => {
      blow(later, id, rider ? later.pointOf(rider) : { ...from, y: later.stage.height * 0.8 });
      if (rider) later.reset(rider);
    });
  };
  const Over = rider && (() => <Figure art={things[rider]} size={66} />);
  return {
    ...fixture('bubble', things.bubble, size, 'pop'),
    idle: 'float',
    layer: 'front',
    home,
    touched,
    Over,
  };
}

const SKY = {
  'bubble-0': bubble(92, [0.18, 0.22, 0.2, 0.3]),
  'bubble-1': bubble(104, [0.8, 0.38, 0.72, 0.3]),
  'bubble-2': bubble(116, [0.5, 0.3, 0.46, 0.32], 'duck'),
  'bubble-3': bubble(116, [0.2, 0.5, 0.32, 0.56], 'frog'),
  'bubble-4': bubble(116, [0.78, 0.6, 0.86, 0.52], 'pig'),
  'bubble-5': bubble(84, [0.48, 0.63, 0.6, 0.58]),
  'bubble-6': { ...bubble(72, [0.52, 0.47, 0.08, 0.46]), hidden: true },
  'bubble-7': { ...bubble(64, [0.12, 0.35, 0.59, 0.22]), hidden: true },
};

function touchAir(turn: Turn, finger: Point): void {
  const spare = Object.entries(SKY).find(([id, { Over }]) => !Over && !turn.isShown(id));
  turn.sound('bubble');
  if (spare) blow(turn, spare[0], finger);
  else turn.burst(finger, { art: things.bubble, size: 30, spread: 90 });
}

const landed = (rider: Rider, home: Position): Thing => ({
  ...fixture(rider, things[rider], 80, rider),
  home,
  hidden: true,
});

export const scene: Scene = {
  forgets: true,
  places: {
    meadow: {
      colour: colours.water,
      floors: () => [],
      sheets: (stage) => [
        band(stage, stage.height * 0.5, colours.sky, { height: 22, length: 300 }),
        band(stage, stage.height * 0.74, colours.mint, { height: 14, phase: 0.4 }),
        band(stage, stage.height * 0.82, colours.grass, { height: 8 }),
      ],
    },
  },
  ground: { word: 'bubble', touched: touchAir },
  things: {
    ...SKY,
    duck: landed('duck', [0.5, 0.89, 0.46, 0.86]),
    frog: landed('frog', [0.26, 0.9, 0.3, 0.87]),
    pig: landed('pig', [0.74, 0.88, 0.76, 0.86]),
    cloud: { ...CLOUD, home: [0.8, 0.2, 0.88, 0.18] },
    tree: { ...fixture('tree', things.tree, 110, 'bird'), home: [0.16, 0.74, 0.1, 0.76] },
    flower: { ...FLOWER, home: [0.9, 0.79, 0.92, 0.82] },
  },
};
