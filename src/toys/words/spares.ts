import type { BuiltWord, Tile } from '@/i18n/spellings/spelling';

const MOST_SPARES = 2;
export const MOST_TILES = 6;
/** Whatever stands in the slots is sounded out, so no spare may complete one of these. */
const RUDE = 's u ck,d i ck,c o ck,f u ck,sh i t,ca ga,pu ta,大 奶,자 지,う ん こ'
  .split(',')
  .map((word) => word.split(' ').map((text) => ({ text })));

type Written = Pick<Tile, 'text'>;

/** The tiles of `wanted` that are not among those at hand. Twins count twice. */
export function lacking<One extends Written>(
  wanted: readonly One[],
  atHand: readonly Written[],
): One[] {
  const left = atHand.map(({ text }) => text);
  return wanted.filter(({ text }) => {
    const found = left.indexOf(text);
    if (found >= 0) left.splice(found, 1);
    return found < 0;
  });
}

/** A spare has to be told from every other tile by ear alone. */
function suits(spare: Tile, others: readonly Tile[]): boolean {
  const isLike = ({ text, sound }: Tile): boolean =>
    sound === spare.sound || text.toLowerCase() === spare.text.toLowerCase();
  const isRude = RUDE.some((word) => lacking(word, [...others, spare]).length === 0);
  return !!spare.sound && !others.some(isLike) && !isRude;
}

/** One or two more tiles, chosen so that other words can be spelt wherever the list allows. */
export function sparesFor(word: BuiltWord, words: readonly BuiltWord[]): Tile[] {
  const own = word.tiles;
  const room = Math.min(MOST_SPARES, MOST_TILES - own.length);
  const neighbours = words
    .filter(({ tiles }) => tiles.length === own.length)
    .map(({ tiles }) => lacking(tiles, own))
    .filter(({ length }) => length <= room && length < own.length);

  let spares: Tile[] = [];
  for (const needed of neighbours.sort((one, other) => one.length - other.length)) {
    const more = [...spares, ...lacking(needed, spares)];
    const fitting = more.every((tile, index) => suits(tile, [...own, ...more.slice(0, index)]));
    if (more.length <= room && fitting) spares = more;
  }
  if (spares.length > 0) return spares;

  const from = words.indexOf(word);
  const others = [...words.slice(from), ...words.slice(0, from)].flatMap(({ tiles }) => tiles);
  const any = others.find((tile) => suits(tile, own));
  return any ? [any] : [];
}
