import { farmArt } from '@/assets/art/farm';
import { colours } from '@/constants/theme';
import { things } from '@/toykit/pieces/things';
import { band, card, flat } from '@/toykit/stage/sheets';
import type { Stage } from '@/toykit/stage/stage';
import { animal, creature, fixture, food, inPlace, snack } from '@/toykit/world/kinds';
import type { Kind, Place } from '@/toykit/world/setting';
import type { Point } from '@/utils/geometry';

const BOARD = 60;

const wallFoot = (stage: Stage): number => stage.height * stage.pick(0.5, 0.62);
const shelf = (stage: Stage): number => stage.height * stage.pick(0.25, 0.3);
const onShelf =
  (index: number) =>
  (stage: Stage): Point => ({
    x: stage.width * stage.pick(0.14 + index * 0.24, 0.38 + index * 0.14),
    y: shelf(stage) - 26,
  });

export const barn: Place = {
  colour: '#C99A6B',
  sheets: (stage) => {
    const { x, y, width, height } = stage.bleed;
    const boards = Array.from({ length: Math.ceil(width / BOARD) }, (_, index) =>
      flat(card({ x: x + index * BOARD, y, width: BOARD - 4, height }, '#D8B083', 1)),
    );
    const [left, right] = stage.pick([0.02, 0.98], [0.3, 0.88]);
    return [
      ...boards,
      card({ ...stage.area(left, 0, right, 0), y: shelf(stage), height: 12 }, colours.bark, 3),
      band(stage, wallFoot(stage), '#F1DC9F', { height: 3, length: 50 }),
    ];
  },
  floors: (stage) => [stage.area(0, stage.pick(0.6, 0.78), 1, 0.96)],
};

const STALL: Kind = {
  ...fixture('stall', farmArt.stall, 146),
  slots: [{ takes: 'sits', at: [0, -0.1], size: 112, shown: 'behind', sound: 'swish' }],
};

export const IN_THE_BARN = inPlace('barn', {
  rabbit: { ...creature('rabbit', things.rabbit, 80, 'boing'), home: [0.2, 0.86, 0.3, 0.85] },
  cat: { ...animal('cat', 78), home: [0.22, 0.66, 0.72, 0.86] },
  'stall-0': { ...STALL, home: [0.72, 0.44, 0.46, 0.54] },
  'stall-1': { ...STALL, home: [0.72, 0.73, 0.74, 0.54] },
  hay: { ...food('hay', farmArt.hay, 68), home: onShelf(0) },
  carrot: { ...snack('carrot', 56), home: onShelf(1) },
  apple: { ...snack('apple', 54), home: onShelf(2) },
  corn: { ...snack('corn', 56), home: onShelf(3) },
  'door-yard': {
    ...fixture('door', farmArt.doorway, 120, 'door'),
    layer: 'back',
    home: (stage) => ({ x: stage.width * stage.pick(0.23, 0.15), y: wallFoot(stage) - 64 }),
    leadsTo: 'yard',
  },
});
