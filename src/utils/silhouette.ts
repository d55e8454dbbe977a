export const SILHOUETTE_CELLS = 8;

/** Whether a picture has paper at these fractions of its width and height. */
export function hasPaperAt(silhouette: string, across: number, down: number): boolean {
  if (across < 0 || across >= 1 || down < 0 || down >= 1) return false;
  const row = Math.floor(down * SILHOUETTE_CELLS);
  const bits = parseInt(silhouette.slice(2 * row, 2 * row + 2), 16);
  return (bits & (0x80 >> Math.floor(across * SILHOUETTE_CELLS))) !== 0;
}
