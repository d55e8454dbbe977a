import { memo, useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { spotAt } from '@/toykit/pieces/Spot';
import { orderOf } from '@/toykit/stage/layers';
import { usePlay } from '@/toykit/stage/toy';
import { useStageTarget } from '@/toykit/stage/useStageTarget';
import { centreOf, type Point } from '@/utils/geometry';
import { useLatest } from '@/utils/useLatest';

import { choosesPlaces } from './ages';
import { homesOf, put, takeOut, voiced, walkHome } from './building';
import { rowFor, type Room } from './layout';
import { Outline } from './Outline';
import type { Session } from './session';
import { Slot } from './Slot';
import { TilePiece } from './TilePiece';
import { isAlive, type Reading } from './useReading';
import type { Moves } from './useSession';

interface SpellingProps {
  session: Session;
  arrange: Moves['arrange'];
  room: Room;
  reading: Reading;
  pencil: SharedValue<number>;
  isHushed: () => boolean;
}

/** One word's slots and tiles. */
export const Spelling = memo(function Spelling(props: SpellingProps): ReactElement {
  const { session, arrange, room, reading, pencil, isHushed } = props;
  const { table, spelt } = session;
  const { picking, ageMonths } = usePlay();
  const chooses = choosesPlaces(ageMonths);
  const count = table.slots.length;
  const row = useMemo(() => rowFor(room, table.tiles, count), [room, table.tiles, count]);
  const joined =
    spelt && (reading === 'joined' || isAlive(reading)) ? row.joined(spelt.tiles) : undefined;

  // Nothing disturbs a word before its picture has performed. After that a spare can change it.
  const guarded = useLatest(!!spelt && reading !== 'alive');
  const fixed = !!spelt && reading !== 'gathering';
  const isMovable = (slot: number): boolean =>
    slot < 0 ? !fixed || reading === 'alive' : chooses && !fixed;

  useEffect(() => {
    if (fixed) picking.getState()?.putDown();
  }, [fixed, picking]);

  const onTap = useCallback((tile: number) => arrange((now) => walkHome(now, tile)), [arrange]);
  const onDrop = useCallback(
    (tile: number, centre: Point) => {
      if (guarded.current) return;
      arrange((now) => {
        const open = chooses ? [...now.slots.keys()] : homesOf(now, tile);
        const slot = spotAt(
          Object.fromEntries(open.map((index) => [index, row.slot(index)])),
          centre,
        );
        return slot === undefined ? takeOut(now, tile) : put(now, tile, Number(slot));
      });
    },
    [arrange, chooses, row, guarded],
  );

  // A picked tile is put back by a touch on the bare rug.
  useStageTarget({
    box: () => picking.getState() && room.rug,
    ground: true,
    press: (finger) => picking.getState()?.placeAt(finger),
  });

  return (
    <>
      <View
        aria-hidden
        style={[StyleSheet.absoluteFill, { zIndex: orderOf('back'), opacity: joined ? 0 : 1 }]}
      >
        <Outline tiles={table.word.tiles} row={row} pencil={pencil} />
      </View>
      {table.word.tiles.map((tile, index) => (
        <Slot key={index} {...{ index, tile, row }} empty={table.slots[index] === null} />
      ))}
      {voiced(table, spelt ?? table.word).map((tile, index) => {
        const slot = table.slots.indexOf(index);
        const at =
          slot < 0
            ? row.loose(table.looseAt[index] ?? 0)
            : centreOf(joined?.[slot] ?? row.slot(slot));
        return (
          <TilePiece
            key={index}
            {...{ ...at, index, tile, row, slot, isHushed, onTap, onDrop }}
            joinedWidth={joined?.[slot]?.width}
            movable={isMovable(slot)}
            cue={reading === slot || (slot >= 0 && reading === 'performing')}
          />
        );
      })}
    </>
  );
});
