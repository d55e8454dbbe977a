import type { Point, Rect } from '@/utils/geometry';

/** The centre of cell `index` when `count` things fill `area` in rows. A short last row is centred. */
export function cellIn(area: Rect, index: number, count: number, columns = count): Point {
  const rows = Math.ceil(count / columns);
  const row = Math.floor(index / columns);
  const inRow = Math.min(columns, count - row * columns);
  const column = (index % columns) + (columns - inRow) / 2;
  return {
    x: area.x + (area.width * (column + 0.5)) / columns,
    y: area.y + (area.height * (row + 0.5)) / rows,
  };
}
