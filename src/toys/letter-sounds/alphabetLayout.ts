import type { Alphabet, Groups, LetterCard } from '@/i18n/alphabets/alphabet';
import { TOP_BAR, type Stage } from '@/toykit/stage/stage';
import { centreOf, least, rectAround, type Rect, type Size } from '@/utils/geometry';

import { cardOf } from './cards';

const MARGIN = 6;
const LARGEST_CELL = 100;
/** A cell is no longer than this for its breadth. */
const SLENDEREST = 1.3;

export interface Cell {
  card: LetterCard;
  box: Rect;
}

function cellSize(area: Size, columns: number, rows: number): Size {
  const width = Math.min(area.width / columns, LARGEST_CELL);
  const height = Math.min(area.height / rows, LARGEST_CELL);
  return {
    width: Math.min(width, height * SLENDEREST),
    height: Math.min(height, width * SLENDEREST),
  };
}

/** Reading order, in as many columns as make the cards largest. */
function inRows(texts: readonly string[], area: Size): Groups {
  const breadth = (columns: number): number => {
    const { width, height } = cellSize(area, columns, Math.ceil(texts.length / columns));
    return Math.min(width, height);
  };
  const columns = least([4, 5, 6, 7, 8, 9, 10, 11], (count) => -breadth(count)) ?? 1;
  return Array.from({ length: Math.ceil(texts.length / columns) }, (_, row) =>
    texts.slice(row * columns, (row + 1) * columns),
  );
}

/** As on a classroom wall: each row stands upright, and the first is on the right. */
function upright(table: Groups): Groups {
  return (table[0] ?? []).map((_, place) => table.map((row) => row[place] ?? '').reverse());
}

/** Every card at once, in the order of the alphabet. */
export function cellsFor(stage: Stage, alphabet: Alphabet): Cell[] {
  const area = {
    x: MARGIN,
    y: TOP_BAR,
    width: stage.width - 2 * MARGIN,
    height: stage.height - TOP_BAR - 2 * MARGIN,
  };
  const { table, cards } = alphabet;
  const texts = cards.map(({ text }) => text);
  const rows = table ? stage.pick(table, upright(table)) : inRows(texts, area);
  const columns = rows[0]?.length ?? 1;
  const size = cellSize(area, columns, rows.length);
  const { x, y } = rectAround(centreOf(area), columns * size.width, rows.length * size.height);
  return rows
    .flatMap((row, down) =>
      row.flatMap((text, across) => {
        const card = cardOf(alphabet, text);
        const box = { x: x + across * size.width, y: y + down * size.height, ...size };
        return card ? [{ card, box }] : [];
      }),
    )
    .sort((one, other) => cards.indexOf(one.card) - cards.indexOf(other.card));
}
