import * as fc from 'fast-check';

import { carryTo, isWhole, openSlots, scatter, walkHome } from './building';

const tilesOf = (texts) => [...texts].map((text) => ({ text, kind: 'syllable' }));
const chance = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
// Three letters make twins common.
const anyTiles = fc.array(fc.constantFrom(...'abc'), { minLength: 2, maxLength: 5 }).map(tilesOf);
const moves = fc.array(fc.record({ tile: fc.nat(4), slot: fc.option(fc.nat(4)) }));
const play = (tiles, start, script) =>
  script.reduce(
    (seats, { tile, slot }) =>
      slot === null ? walkHome(seats, tile) : carryTo(tiles, seats, tile, slot),
    start,
  );
const readBy = (order, tiles, seats) =>
  tiles.map((_, place) => tiles[seats.findIndex((seat) => seat[order] === place)].text).join('');
const spelling = (tiles) => tiles.map(({ text }) => text).join('');

it('lays every tile loose, never already spelling the word', () => {
  fc.assert(
    fc.property(anyTiles, chance, (tiles, roll) => {
      const seats = scatter(tiles, roll);
      const allAlike = new Set(spelling(tiles)).size === 1;
      expect(seats.some(({ came }) => came)).toBe(false);
      expect(readBy('looseAt', tiles, seats) === spelling(tiles)).toBe(allAlike);
    }),
  );
});

it('can be finished by taps after any play, and then spells the word', () => {
  fc.assert(
    fc.property(anyTiles, chance, moves, (tiles, roll, script) => {
      const taps = tiles.map((_, tile) => ({ tile, slot: null }));
      const seats = play(tiles, scatter(tiles, roll), [...script, ...taps]);
      expect(isWhole(seats)).toBe(true);
      expect(readBy('slot', tiles, seats)).toBe(spelling(tiles));
    }),
  );
});

it('never moves a tile that is home', () => {
  fc.assert(
    fc.property(anyTiles, moves, moves, (tiles, first, second) => {
      const before = play(tiles, scatter(tiles, 0), first);
      const after = play(tiles, before, second);
      const wasHome = (_, tile) => before[tile].came;
      expect(after.filter(wasHome)).toEqual(before.filter(wasHome));
    }),
  );
});

it('lets identical tiles stand in for each other', () => {
  const tiles = tilesOf('papa');
  const seats = carryTo(tiles, scatter(tiles, 0), 0, 2);
  expect(seats[0]).toMatchObject({ slot: 2, came: 'carried' });
  expect(openSlots(tiles, seats, 2)).toEqual([0]);
  expect(walkHome(seats, 2)[2]).toMatchObject({ slot: 0, came: 'walking' });
});

it("leaves a tile loose when it is carried to another's slot", () => {
  const tiles = tilesOf('sun');
  const seats = scatter(tiles, 0);
  expect(carryTo(tiles, seats, 0, 1)).toEqual(seats);
  expect(isWhole(seats)).toBe(false);
});
