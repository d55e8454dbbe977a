import { colours } from '@/constants/theme';
import { band, oval, type Sheet } from '@/toykit/stage/sheets';
import type { Stage } from '@/toykit/stage/stage';
import { offset } from '@/utils/geometry';

import { sizeOf, type PondLayout } from './layout';
import type { Pond } from './pond';

/** The hills, the water, a leaf for each frog and a slice of wood for each thing. */
export function banksAndLeaves(stage: Stage, layout: PondLayout, cast: Pond): Sheet[] {
  const { pivot, waterline, homes, frogSize } = layout;
  // Each kind is cut from one sheet, which a phone draws as one view.
  const floats = (forFrogs: boolean, colour: string): Sheet => {
    const ovals = cast
      .filter(({ kind }) => (kind === 'frog') === forFrogs)
      .map((rider) => {
        const width = Math.max(sizeOf(rider, frogSize).width, 60) * (forFrogs ? 1.06 : 0.98);
        return oval(offset(homes[rider.id] ?? pivot, 0, -2), width, width * 0.3, colour);
      });
    return { path: ovals.map(({ path }) => path).join(''), colour };
  };
  return [
    band(stage, pivot.y - 6, colours.mint, { height: 16, length: 460, phase: 0.45 }),
    band(stage, (pivot.y + waterline) / 2 - 4, colours.grass, { height: 8, phase: 0.55 }),
    band(stage, waterline, colours.water, { height: 4, phase: 0.1 }),
    band(stage, (waterline + stage.height) / 2 + 36, colours.deepWater, { height: 7, phase: 0.5 }),
    floats(true, colours.grass),
    floats(false, colours.wood),
  ];
}
