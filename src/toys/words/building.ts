import type { BuiltWord, Tile } from '@/i18n/spellings/spelling';
import { least } from '@/utils/geometry';

import { lacking } from './spares';

/** One word being built. A tile is known by its index in `tiles`. */
export interface Table {
  /** What the picture shows. */
  word: BuiltWord;
  /** The word's own in reading order, then the spares. */
  tiles: readonly Tile[];
  /** Each tile's place on the rug. */
  looseAt: readonly number[];
  /** The tile standing in each slot. */
  slots: readonly (number | null)[];
}

/** Places on the rug that do not give the word away. `chance` runs from 0 up to but excluding 1. */
function jumble(tiles: readonly Tile[], word: BuiltWord, chance: number): number[] {
  const free = [...tiles.keys()];
  let rest = chance;
  const shuffled = tiles.map(() => {
    const roll = rest * free.length;
    rest = roll % 1;
    return free.splice(Math.floor(roll), 1)[0] ?? 0;
  });
  const spelling = word.tiles.map(({ text }) => text).join('');
  const hidesWord = (places: number[]): boolean =>
    !tiles
      .map((_, place) => tiles[places.indexOf(place)]?.text)
      .join('')
      .includes(spelling);
  const turned = tiles.map((_, turn) => shuffled.map((place) => (place + turn) % tiles.length));
  // A word such as もも reads the same in any order.
  return turned.find(hidesWord) ?? shuffled;
}

/** Lays a word out. `standing` is the text left in each slot when it was last put away. */
export function layOut(
  word: BuiltWord,
  spares: readonly Tile[],
  chance: number,
  standing: readonly (string | null)[] = [],
): Table {
  const tiles = [...word.tiles, ...spares];
  const empty: Table = {
    word,
    tiles,
    looseAt: jumble(tiles, word, chance),
    slots: word.tiles.map(() => null),
  };
  return word.tiles.reduce((table, _, slot) => {
    const fits = (tile: number): boolean =>
      tiles[tile]?.text === standing[slot] && !table.slots.includes(tile);
    const tile = [slot, ...tiles.keys()].find(fits);
    return tile === undefined ? table : put(table, tile, slot);
  }, empty);
}

/** The tile that stood there goes to where this one came from. */
export function put(table: Table, tile: number, slot: number): Table {
  const { slots } = table;
  if (slots[slot] === tile || slots[slot] === undefined) return table;
  const swapped = slots.map((standing, index) => {
    if (index === slot) return tile;
    return standing === tile ? (slots[slot] ?? null) : standing;
  });
  return { ...table, slots: swapped };
}

export function takeOut(table: Table, tile: number): Table {
  if (!table.slots.includes(tile)) return table;
  return { ...table, slots: table.slots.map((standing) => (standing === tile ? null : standing)) };
}

/** The empty slots where a loose tile belongs, its own first. */
export function homesOf({ word, tiles, slots }: Table, tile: number): number[] {
  if (slots.includes(tile)) return [];
  return [...new Set([tile, ...slots.keys()])].filter(
    (slot) => slots[slot] === null && word.tiles[slot]?.text === tiles[tile]?.text,
  );
}

export function walkHome(table: Table, tile: number): Table {
  const [home] = homesOf(table, tile);
  return home === undefined ? table : put(table, tile, home);
}

export function textsIn({ tiles, slots }: Table): (string | null)[] {
  return slots.map((tile) => tiles[tile ?? -1]?.text ?? null);
}

/** Of the words that these tiles can make, the one with most tiles in place. The picture's wins a tie. */
function nearestWord(table: Table, words: readonly BuiltWord[]): BuiltWord {
  const texts = textsIn(table);
  const possible = words.filter(
    ({ tiles }) => tiles.length === texts.length && lacking(tiles, table.tiles).length === 0,
  );
  const strays = ({ tiles }: BuiltWord): number =>
    tiles.filter(({ text }, slot) => text !== texts[slot]).length;
  return least([table.word, ...possible], strays) ?? table.word;
}

/** The word that the slots spell, which need not be the picture's. */
export function wordSpelt(table: Table, words: readonly BuiltWord[]): BuiltWord | undefined {
  const texts = textsIn(table);
  if (texts.includes(null)) return undefined;
  const word = nearestWord(table, words);
  return word.tiles.every(({ text }, slot) => text === texts[slot]) ? word : undefined;
}

/** Keeps the tiles that are on their way to a word, and lets the rest go back to the rug. */
export function withoutStrays(table: Table, words: readonly BuiltWord[]): Table {
  const texts = textsIn(table);
  const { tiles } = nearestWord(table, words);
  return {
    ...table,
    slots: table.slots.map((tile, slot) => (texts[slot] === tiles[slot]?.text ? tile : null)),
  };
}

/** Each tile as it sounds where it is. In its place it has the word's sound, as the two o's of robot do. */
export function voiced({ tiles, slots }: Table, word: BuiltWord): Tile[] {
  return tiles.map((tile, index) => {
    const wanted = word.tiles[slots.indexOf(index)];
    return wanted?.text === tile.text ? wanted : tile;
  });
}
