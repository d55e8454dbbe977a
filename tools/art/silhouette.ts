import sharp from 'sharp';

import { SILHOUETTE_CELLS } from '../../src/utils/silhouette';

const QUARTER_COVERED = 64;

/** Which cells of a grid over the picture hold paper: one hex pair a row, left cell highest. */
export async function silhouetteOf(file: string): Promise<string> {
  const alpha = await sharp(file).ensureAlpha().extractChannel('alpha').png().toBuffer();
  const cover = await sharp(alpha)
    .resize(SILHOUETTE_CELLS, SILHOUETTE_CELLS, { fit: 'fill' })
    .extractChannel(0)
    .raw()
    .toBuffer();
  const rows = Array.from({ length: SILHOUETTE_CELLS }, (_, row) =>
    cover
      .subarray(row * SILHOUETTE_CELLS, (row + 1) * SILHOUETTE_CELLS)
      .reduce((bits, cell) => bits * 2 + Number(cell >= QUARTER_COVERED), 0),
  );
  return Buffer.from(rows).toString('hex');
}
