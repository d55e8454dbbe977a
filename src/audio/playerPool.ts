import type { Clip } from './clip';
import type { Player } from './player';

/** Android falls silent somewhere past fifteen players. */
export const MAX_PLAYERS = 12;

export type LoadPlayer = (source: number, loops: boolean) => Promise<Player>;

interface Slot {
  player: Promise<Player>;
  /** Set once it has loaded, so that a touch can start it before anything else runs. */
  loaded?: Player;
  loops: boolean;
  /** A child is about to touch it, so it outlasts the clips that have only been played. */
  warmed: boolean;
  soundsUntil: number;
  /** Changes with every play and stop, so that a slow load cannot start a clip nobody wants. */
  turn: number;
}

const ignore = (): void => undefined;

/** Keeps the clips most likely to be next loaded. Nothing here throws or makes a caller wait. */
export class PlayerPool {
  private readonly slots = new Map<Clip, Slot>();

  constructor(private readonly load: LoadPlayer) {}

  warm(clip: Clip): void {
    this.slotFor(clip, false).warmed = true;
  }

  isLoaded(clip: Clip): boolean {
    return !!this.slots.get(clip)?.loaded;
  }

  play(clip: Clip, volume: number, loops = false, retries = 1): void {
    const slot = this.slotFor(clip, loops);
    const turn = ++slot.turn;
    slot.soundsUntil = performance.now() + clip.ms;
    this.tell(slot, (player) => slot.turn === turn && player.play(volume)).catch(() => {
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
    slot.soundsUntil = 0;
    this.tell(slot, (player) => player.stop()).catch(ignore);
  }

  setVolume(clip: Clip, volume: number): void {
    const slot = this.slots.get(clip);
    if (slot) this.tell(slot, (player) => player.setVolume(volume)).catch(ignore);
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

  private async tell(slot: Slot, order: (player: Player) => unknown): Promise<unknown> {
    return order(slot.loaded ?? (await slot.player));
  }

  private open(clip: Clip, loops: boolean): Slot {
    const room = this.slots.size >= MAX_PLAYERS ? this.makeRoom() : undefined;
    // A load cannot be called off, so it waits for its room, and starts only if it is still wanted.
    const player: Promise<Player> = Promise.resolve(room).then(() => {
      if (this.slots.get(clip) !== slot) throw new Error('No longer wanted');
      return this.load(clip.source, loops);
    });
    const slot: Slot = { player, loops, warmed: false, soundsUntil: 0, turn: 0 };
    player.then((loaded) => (slot.loaded = loaded), ignore);
    return slot;
  }

  /** Settles once the player that it frees has been told to unload. */
  private makeRoom(): Promise<unknown> | undefined {
    const spare = [...this.slots].filter(([, slot]) => !slot.loops);
    const quiet = spare.filter(([, slot]) => slot.soundsUntil <= performance.now());
    const leastNeeded = quiet.find(([, slot]) => !slot.warmed) ?? quiet[0] ?? spare[0];
    if (leastNeeded) this.evict(leastNeeded[0]);
    return leastNeeded?.[1].player.catch(ignore);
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
