import { useEffect, useState, type ReactElement } from 'react';

import { wordsArt } from '@/assets/art/words';
import type { Tile } from '@/i18n/spellings/spelling';
import { Piece } from '@/toykit/pieces/Piece';
import type { Voice } from '@/toykit/speech/voice';
import { usePlay } from '@/toykit/stage/toy';
import { centreOf, type Point } from '@/utils/geometry';
import { useTimers } from '@/utils/timers';

import type { Seat } from './building';
import { TILE_TALLNESS, type Row } from './layout';
import { SLIDE_MS, TileCreature } from './TileCreature';

/** How long a tile takes to reach its slot. */
export const ARRIVAL_MS = { walking: 900, carried: 220 } as const;

const DRIFT_MS = 650;
const CHANTS = 3;
const FIRST_CHANT_MS = 1000;
const CHANT_PAUSE_MS = 450;
const TILTS = [-7, 5, -3, 7, -5];

/** Returns how long it takes. A silent tile shows its caption and says nothing. */
export function sayTile(voice: Voice, { sound, text }: Tile): number {
  return voice.say({ word: sound, caption: text, ms: sound ? undefined : 300 });
}

interface TilePieceProps {
  index: number;
  /** The tile of the slot it is bound for, since twins can differ in sound. */
  tile: Tile;
  seat: Seat;
  row: Row;
  joined: boolean;
  leaving: boolean;
  /** It hops whenever this changes to something truthy. */
  cue: unknown;
  /** While the word is being read, a touch does not talk over it. */
  hushed: boolean;
  onTap: () => void;
  onDrop: (centre: Point) => void;
}

export function TilePiece(props: TilePieceProps): ReactElement {
  const { index, tile, seat, row, joined, leaving, cue, hushed } = props;
  const { came, slot, looseAt } = seat;
  const { voice, sparks } = usePlay();
  const timers = useTimers();
  const [held, setHeld] = useState(false);
  const [settled, setSettled] = useState(false);
  const box = joined ? row.joined(slot) : row.slot(slot);
  const { x, y } = centreOf(row.slot(slot));

  useEffect(() => {
    if (!came) return setSettled(false);
    if (settled) return;
    const timer = setTimeout(() => {
      setSettled(true);
      voice.sound('click');
      sparks.burst({ x, y }, { art: wordsArt.spark, size: 16, count: 4, spread: 70 });
    }, ARRIVAL_MS[came]);
    return () => clearTimeout(timer);
  }, [came, settled, voice, sparks, x, y]);

  // A carried tile keeps saying its sound, though not for ever: it may be under a resting palm.
  const chant = (times: number): void => {
    const ms = sayTile(voice, tile);
    if (times > 1) timers.after(ms + CHANT_PAUSE_MS, () => chant(times - 1), 'chant');
  };

  const touch = (): void => {
    if (hushed || !tile.sound) voice.sound('tap');
    if (!hushed) sayTile(voice, tile);
  };

  const hold = (holding: boolean): void => {
    setHeld(holding);
    if (holding) timers.after(FIRST_CHANT_MS, () => chant(CHANTS), 'chant');
    else timers.cancel('chant');
  };

  const walking = came === 'walking' && !settled;
  const arrival = came && (settled ? SLIDE_MS : ARRIVAL_MS[came]);
  return (
    <Piece
      name={`tile-${index}`}
      label={tile.text}
      at={came ? centreOf(box) : row.loose(looseAt)}
      size={row.tileWidth}
      height={row.tileWidth * TILE_TALLNESS}
      layer={settled ? 1 : 2}
      gait={walking ? 'walk' : came ? 'glide' : 'drift'}
      travelMs={arrival ?? DRIFT_MS}
      turn={came || held ? 0 : (TILTS[looseAt] ?? 0)}
      scale={leaving ? 0 : 1}
      idle="breathe"
      reaction={came ? 'hop' : 'wiggle'}
      cue={cue || (!came && 'appear')}
      onTouch={touch}
      onHeld={hold}
      onTap={came ? undefined : props.onTap}
      onDrop={came ? undefined : props.onDrop}
    >
      <TileCreature
        tile={tile}
        row={row}
        width={box.width}
        stepping={held || walking}
        happy={held || !!cue}
      />
    </Piece>
  );
}
