import type { ReactElement } from 'react';

import type { BuiltWord } from '@/i18n/spellings/spelling';
import { spotAt } from '@/toykit/pieces/Spot';
import type { Point } from '@/utils/geometry';

import { carryTo, openSlots, walkHome, type Seat } from './building';
import { rowFor, type Room } from './layout';
import { Outline } from './Outline';
import { TilePiece } from './TilePiece';
import type { Reading } from './useReading';

interface SpellingProps {
  tiles: BuiltWord['tiles'];
  seats: readonly Seat[];
  room: Room;
  reading: Reading;
  /** The tiles hop along with each of the picture's performances. */
  shows: number;
  lettered: boolean;
  /** The curtain is closing on this word. */
  leaving: boolean;
  onChange: (change: (seats: readonly Seat[]) => readonly Seat[]) => void;
  onMiss: () => void;
}

/** One word's outline and tiles. */
export function Spelling(props: SpellingProps): ReactElement {
  const { tiles, seats, room, reading, shows, lettered, leaving, onChange, onMiss } = props;
  const row = rowFor(room, tiles);
  const joined = reading === 'joined' || reading === 'alive';

  const drop = (tile: number, centre: Point): void => {
    const spots = openSlots(tiles, seats, tile).map((slot) => [slot, row.slot(slot)] as const);
    const slot = spotAt(Object.fromEntries(spots), centre);
    if (slot === undefined) onMiss();
    else onChange((before) => carryTo(tiles, before, tile, Number(slot)));
  };

  return (
    <>
      <Outline tiles={tiles} row={row} lettered={lettered} gone={joined || leaving} />
      {seats.map((seat, index) => {
        const tile = tiles[seat.slot];
        return (
          tile && (
            <TilePiece
              key={index}
              {...{ index, tile, seat, row, joined, leaving }}
              cue={reading === seat.slot || shows}
              hushed={reading !== 'building' && reading !== 'alive'}
              onTap={() => onChange((before) => walkHome(before, index))}
              onDrop={(centre) => drop(index, centre)}
            />
          )
        );
      })}
    </>
  );
}
