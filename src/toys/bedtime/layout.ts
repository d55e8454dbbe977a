import { colours } from '@/constants/theme';
import { band, card, oval, type Sheet } from '@/toykit/stage/sheets';
import type { Stage } from '@/toykit/stage/stage';
import { offset, type Point } from '@/utils/geometry';

type Position = [across: number, down: number];

const STRIPE_EVERY = 56;

/** Units from the middle of the skirting board, spread out to fill a larger stage. */
const POSITIONS = {
  bed: { tall: [-56, -14], wide: [0, -16] },
  drawers: { tall: [116, -4], wide: [190, -14] },
  window: { tall: [-84, -208], wide: [-240, -126] },
  bunting: { tall: [88, -244], wide: [220, -200] },
  doll: { tall: [-116, 164], wide: [-280, 62] },
  blanket: { tall: [0, 184], wide: [186, 98] },
  teddy: { tall: [116, 178], wide: [-176, 90] },
  book: { tall: [118, 84], wide: [298, 60] },
  star0: { tall: [44, -254], wide: [-84, -186] },
  star1: { tall: [130, -226], wide: [84, -180] },
  star2: { tall: [50, -170], wide: [296, -140] },
} satisfies Record<string, { tall: Position; wide: Position }>;

function skirting(stage: Stage): Point {
  return stage.at(0.5, stage.pick(0.6, 0.66));
}

export function positionOf(stage: Stage, name: keyof typeof POSITIONS): Point {
  const [across, down] = stage.pick<Position>(POSITIONS[name].tall, POSITIONS[name].wide);
  const spread = Math.min(stage.width / stage.pick(360, 720), 1.25);
  return offset(skirting(stage), across * spread, (down * stage.height) / stage.pick(640, 480));
}

export function nursery(stage: Stage): Sheet[] {
  const { x, y, width } = stage.bleed;
  const floor = skirting(stage).y;
  const stripes = Array.from({ length: Math.ceil(width / STRIPE_EVERY) }, (_, index) =>
    card(
      { x: x + 14 + index * STRIPE_EVERY, y: y - 8, width: 26, height: floor - y },
      '#E9E1F2',
      1,
    ),
  );
  const rug = stage.at(0.5, stage.pick(0.88, 0.86));
  const [length, depth] = [stage.width * 0.94, stage.height * 0.19];
  return [
    ...stripes,
    band(stage, floor - 12, colours.card),
    band(stage, floor, colours.sand),
    oval(rug, length, depth, colours.water),
    oval(rug, length - 36, depth - 26, colours.sky),
  ];
}
