import { memo, useEffect, useRef, useState, type ReactElement } from 'react';

import type { Tile } from '@/i18n/spellings/spelling';
import { Piece } from '@/toykit/pieces/Piece';
import type { Voice } from '@/toykit/speech/voice';
import { usePlay } from '@/toykit/stage/toy';
import type { Point } from '@/utils/geometry';
import { lightTick } from '@/utils/haptics';
import { useTimers } from '@/utils/timers';

import { choosesPlaces } from './ages';
import { TILE_TALLNESS, type Row } from './layout';
import { TileCreature } from './TileCreature';

export const SLIDE_MS = 420;

const WALK_MS = 800;
const PLACE_MS = 240;
const CHANTS = 3;
const FIRST_CHANT_MS = 1000;
const CHANT_PAUSE_MS = 450;
const TILTS = [-6, 5, -3, 6, -5, 3];

/** The longest that a tile takes to reach its slot. */
export function arrivalMs(ageMonths: number): number {
  return choosesPlaces(ageMonths) ? PLACE_MS : WALK_MS;
}

/** Returns how long it takes. A silent tile shows its caption and says nothing. */
export function sayTile(voice: Voice, { sound, text }: Tile): number {
  return voice.say({ word: sound, caption: text, ms: sound ? undefined : 300 });
}

/** `x` and `y` are its centre. */
interface TilePieceProps extends Point {
  index: number;
  tile: Tile;
  row: Row;
  /** -1 while it is loose. */
  slot: number;
  /** Its width in the word that it has closed up with. */
  joinedWidth?: number;
  movable: boolean;
  /** It hops and smiles when this turns true. */
  cue: boolean;
  isHushed: () => boolean;
  onTap: (tile: number) => void;
  onDrop: (tile: number, centre: Point) => void;
}

export const TilePiece = memo(function TilePiece(props: TilePieceProps): ReactElement {
  const { index, tile, row, x, y, slot, joinedWidth, movable, cue, isHushed } = props;
  const { voice } = usePlay();
  const timers = useTimers();
  const [tapped, setTapped] = useState(false);
  const loose = slot < 0;
  const walks = !joinedWidth && (loose || tapped);
  const travelMs = joinedWidth ? SLIDE_MS : walks ? WALK_MS : PLACE_MS;
  const lastSlot = useRef(slot);

  useEffect(() => {
    if (slot === lastSlot.current) return;
    lastSlot.current = slot;
    if (slot < 0) return timers.cancel('arrival');
    const settle = (): void => {
      voice.sound('click');
      lightTick();
    };
    timers.after(travelMs, settle, 'arrival');
  }, [slot, travelMs, timers, voice]);

  // A carried tile keeps saying its sound, though not for ever: it may be under a resting palm.
  const chant = (times: number): void => {
    const ms = sayTile(voice, tile);
    if (times > 1) timers.after(ms + CHANT_PAUSE_MS, () => chant(times - 1), 'chant');
  };

  const touch = (): void => {
    if (isHushed() || !tile.sound) voice.sound('tap');
    if (!isHushed()) sayTile(voice, tile);
  };

  const hold = (holding: boolean): void => {
    if (holding && !isHushed()) timers.after(FIRST_CHANT_MS, () => chant(CHANTS), 'chant');
    else timers.cancel('chant');
  };

  const tap = (): void => {
    setTapped(true);
    props.onTap(index);
  };

  const drop = (centre: Point): void => {
    setTapped(false);
    props.onDrop(index, centre);
  };

  return (
    <Piece
      name={`tile-${index}`}
      label={tile.text}
      at={{ x, y }}
      size={row.tileWidth}
      height={row.tileWidth * TILE_TALLNESS}
      layer={loose ? 'front' : 'ground'}
      gait={walks ? 'walk' : 'glide'}
      travelMs={travelMs}
      reaction={loose ? 'wiggle' : 'hop'}
      cue={cue}
      onTouch={touch}
      onHeld={hold}
      {...(movable && { picks: true, onTap: tap, onDrop: drop })}
    >
      <TileCreature
        tile={tile}
        row={row}
        width={joinedWidth ?? row.tileWidth}
        tilt={loose ? (TILTS[index] ?? 0) : 0}
        happy={cue}
      />
    </Piece>
  );
});
