import { useCallback, useMemo, type ReactElement } from 'react';

import { spotAt } from '@/toykit/pieces/Spot';
import { usePlay } from '@/toykit/stage/toy';
import { useStageTarget } from '@/toykit/stage/useStageTarget';
import { centreOf, type Point } from '@/utils/geometry';

import { choosesPlaces } from './ages';
import { homesOf, put, takeOut, voiced, walkHome } from './building';
import { rowFor, type Room } from './layout';
import { Outline } from './Outline';
import type { Session } from './session';
import { TilePiece } from './TilePiece';
import { isAlive, isHushed, type Reading } from './useReading';
import type { Moves } from './useSession';

interface SpellingProps {
  session: Session;
  arrange: Moves['arrange'];
  room: Room;
  reading: Reading;
  lettered: boolean;
  /** The curtain is closing on this word. */
  leaving: boolean;
}

/** One word's slots and tiles. */
export function Spelling(props: SpellingProps): ReactElement {
  const { session, arrange, room, reading, lettered, leaving } = props;
  const { table, spelt } = session;
  const { picking, ageMonths } = usePlay();
  const chooses = choosesPlaces(ageMonths);
  const count = table.slots.length;
  const row = useMemo(() => rowFor(room, table.tiles, count), [room, table.tiles, count]);
  const joined =
    spelt && (reading === 'joined' || isAlive(reading)) ? row.joined(spelt.tiles) : undefined;

  const onTap = useCallback((tile: number) => arrange((now) => walkHome(now, tile)), [arrange]);
  const onDrop = useCallback(
    (tile: number, centre: Point) =>
      arrange((now) => {
        const open = chooses ? [...now.slots.keys()] : homesOf(now, tile);
        const slot = spotAt(
          Object.fromEntries(open.map((index) => [index, row.slot(index)])),
          centre,
        );
        return slot === undefined ? takeOut(now, tile) : put(now, tile, Number(slot));
      }),
    [arrange, chooses, row],
  );

  // A picked tile is put back by a touch on the bare rug.
  useStageTarget({
    box: () => picking.getState() && room.rug,
    ground: true,
    press: (finger) => picking.getState()?.placeAt(finger),
  });

  // Nothing disturbs a word before its picture has performed. After that a spare can change it.
  const isMovable = (slot: number): boolean =>
    slot < 0 ? !spelt || reading === 'alive' : chooses && !spelt;

  return (
    <>
      <Outline
        tiles={table.word.tiles}
        slots={table.slots}
        row={row}
        lettered={lettered}
        gone={!!joined || leaving}
        speaks={reading === 'building'}
      />
      {voiced(table, spelt ?? table.word).map((tile, index) => {
        const slot = table.slots.indexOf(index);
        const at =
          slot < 0
            ? row.loose(table.looseAt[index] ?? 0)
            : centreOf(joined?.[slot] ?? row.slot(slot));
        return (
          <TilePiece
            key={index}
            {...{ ...at, index, tile, row, slot, leaving, onTap, onDrop }}
            joinedWidth={joined?.[slot]?.width}
            movable={isMovable(slot)}
            cue={reading === slot || (slot >= 0 && reading === 'performing')}
            hushed={isHushed(reading)}
          />
        );
      })}
    </>
  );
}
