import type { Clip } from './clip';
import type { Player } from './player';

/** Android falls silent somewhere past fifteen players. */
export const MAX_PLAYERS = 12;

export type LoadPlayer = (source: number, loops: boolean) => Promise<Player>;

interface Slot {
  player: Promise<Player>;
  loops: boolean;
  /** Changes with every play and stop, so that a slow load cannot start a clip nobody wants. */
  turn: number;
}

const ignore = (): void => undefined;

/** Keeps the clips used most recently loaded. Nothing here throws or makes a caller wait. */
export class PlayerPool {
  private readonly slots = new Map<Clip, Slot>();

  constructor(private readonly load: LoadPlayer) {}

  warm(clip: Clip): void {
    this.slotFor(clip, false);
  }

  play(clip: Clip, volume: number, loops = false, retries = 1): void {
    const slot = this.slotFor(clip, loops);
    const turn = ++slot.turn;
    slot.player
      .then((player) => slot.turn === turn && player.play(volume))
      .catch(() => {
        if (slot.turn !== turn) return;
        // Android drops a broken player without telling, so load it afresh.
        this.evict(clip);
        if (retries > 0) this.play(clip, volume, loops, retries - 1);
      });
  }

  stop(clip: Clip): void {
    const slot = this.slots.get(clip);
    if (!slot) return;
    slot.turn += 1;
    slot.player.then((player) => player.stop()).catch(ignore);
  }

  setVolume(clip: Clip, volume: number): void {
    this.slots
      .get(clip)
      ?.player.then((player) => player.setVolume(volume))
      .catch(ignore);
  }

  stopAll(): void {
    this.slots.forEach((_, clip) => this.stop(clip));
  }

  empty(): void {
    this.slots.forEach((_, clip) => this.evict(clip));
  }

  private slotFor(clip: Clip, loops: boolean): Slot {
    const slot = this.slots.get(clip) ?? this.open(clip, loops);
    // A Map keeps insertion order, which makes its first entry the stalest.
    this.slots.delete(clip);
    this.slots.set(clip, slot);
    return slot;
  }

  private open(clip: Clip, loops: boolean): Slot {
    const stalest = [...this.slots].find(([, slot]) => !slot.loops);
    if (stalest && this.slots.size >= MAX_PLAYERS) this.evict(stalest[0]);
    const player = this.load(clip.source, loops);
    player.catch(ignore);
    return { player, loops, turn: 0 };
  }

  private evict(clip: Clip): void {
    const slot = this.slots.get(clip);
    if (!slot) return;
    this.slots.delete(clip);
    slot.turn += 1;
    // Unloading does nothing during a load, so it waits for the load.
    slot.player.then((player) => player.unload()).catch(ignore);
  }
}
