import type { ComponentType } from 'react';

import type { SoundName } from '@/assets/sounds';
import type { ToyWord } from '@/i18n/playWords';
import { travelTime, type Gait } from '@/toykit/motion/trip';
import type { Burst } from '@/toykit/stage/sparks';
import type { Point } from '@/utils/geometry';

import { crowding, roomFor } from './makingRoom';
import type { Placed, Setting } from './setting';
import { Survey } from './Survey';
import type { Item, World } from './world';

export type Rule = (turn: Turn) => void;
export type ThingRule = (turn: Turn, id: string) => void;

/** A thing with the rules that are its toy's own. */
export interface Thing extends Placed {
  /** On touch-down, after its own sound and word have begun. */
  touched?: ThingRule;
  /** In place of what a tap on a thing that moves does by default, unless it returns false. */
  tapped?: (turn: Turn, id: string) => unknown;
  /** A finger has moved it to `point`. Any change made here costs a render. */
  dragged?: (turn: Turn, id: string, point: Point) => void;
  /** It was let go at `point`. Return true if that is dealt with. */
  dropped?: (turn: Turn, id: string, point: Point) => boolean;
  /** It has come to rest after `walk`. */
  landed?: ThingRule;
  /** A guest has arrived in one of its slots. */
  welcomed?: (turn: Turn, guest: string) => void;
  /** It has swallowed. In place of saying "yummy". */
  ate?: (turn: Turn, id: string, food: string) => void;
  /** Drawn over its picture. */
  Over?: ComponentType<{ item: Item }>;
}

export interface Scene extends Setting<Thing> {
  opened?: Rule;
  /** Makes the backdrop answer, in place of the nearest piece. */
  ground?: { word: ToyWord; touched: (turn: Turn, point: Point) => void };
  /** What is seen but is not a thing: lamplight, foam, spray. */
  Extras?: ComponentType<{ seen: Survey }>;
  /** It opens as it starts, not as it was left. */
  forgets?: boolean;
}

export type Effect =
  | { sound: SoundName; then?: ToyWord }
  | { stop: SoundName }
  | { rub: SoundName }
  | { say: ToyWord[] }
  | { burst: Burst; at: Point }
  | { tick: true }
  /** A timer replaces the one waiting under its key. */
  | { after: number; key: string; rule: Rule };

export interface Going {
  gait?: Gait;
  ms?: number;
  place?: string;
  /** Where it appears, if it was hidden. */
  from?: Point;
}

/** Gathers what one event changes and causes. The world that it began with is never altered. */
export class Turn extends Survey<Thing> {
  readonly effects: Effect[] = [];

  alter(changes: Partial<World>): void {
    this.world = { ...this.world, ...changes };
  }

  change(id: string, changes: Item): void {
    this.alter({ items: { ...this.world.items, [id]: { ...this.item(id), ...changes } } });
  }

  /** From 0 to 1, and the same for the same world. */
  chance(): number {
    this.alter({ seed: (Math.imul(this.world.seed, 1664525) + 1013904223) >>> 0 });
    return this.world.seed / 2 ** 32;
  }

  react(id: string): void {
    this.change(id, { reactions: (this.item(id).reactions ?? 0) + 1 });
  }

  /** Sends it exactly there, with its guests, and shows it. Returns how long it takes. */
  send(id: string, at: Item['at'], going: Going = {}): number {
    const from = going.from ?? this.pointOf(id);
    this.change(id, { at, hidden: false });
    const to = this.pointOf(id);
    const gait = going.gait ?? this.thing(id).gait ?? 'glide';
    const trip = { gait, ms: going.ms ?? travelTime(from, to, gait) };
    const turned = Math.abs(to.x - from.x) > 4 && { facesRight: to.x > from.x };
    this.change(id, { trip: { ...trip, from: going.from }, ...turned });
    this.guestsOf(id).forEach((guest) => this.change(guest, { trip }));
    return trip.ms;
  }

  sendTo(id: string, point: Point, going: Going = {}): number {
    const [across, down] = this.stage.fractionsOf(point);
    return this.send(id, { place: going.place ?? this.placeOf(id), across, down }, going);
  }

  /** Sends it as near to `point` as there is room. */
  putDown(id: string, point: Point, going: Going = {}): number {
    return this.sendTo(id, roomFor(this, id, point, going.place ?? this.placeOf(id)), going);
  }

  /** As `putDown`, and then its `landed` rule runs. */
  walk(id: string, point: Point, going: Going = {}): number {
    const ms = this.putDown(id, point, going);
    const { landed } = this.thing(id);
    if (this.keepsToLane(id)) this.clearTheWay(id);
    if (landed) this.after(ms, `${id} lands`, (later) => landed(later, id));
    return ms;
  }

  /** For what cannot choose its place: whoever stands there steps aside. */
  clearTheWay(arrival: string): void {
    for (const id of this.here(this.placeOf(arrival))) {
      const { held, inFlight } = this.item(id);
      const isFree = this.is(id, 'sits') && !this.seatOf(id) && !held && !inFlight;
      if (isFree && crowding(this.boxOf(id), this.boxOf(arrival)) >= 1)
        this.putDown(id, this.pointOf(id));
    }
  }

  /** Puts it back as it started, with no journey. */
  reset(id: string): void {
    const { [id]: _before, ...items } = this.world.items;
    this.alter({ items });
  }

  /** With a word, the word follows the sound. */
  sound(sound: SoundName, then?: ToyWord): void {
    this.effects.push({ sound, then });
  }

  /** Repeats at its own pace, however often it is asked for. */
  rub(rub: SoundName): void {
    this.effects.push({ rub });
  }

  stopSound(stop: SoundName): void {
    this.effects.push({ stop });
  }

  say(...say: ToyWord[]): void {
    this.effects.push({ say });
  }

  burst(at: Point, burst: Burst = {}): void {
    this.effects.push({ burst, at });
  }

  after(ms: number, key: string, rule: Rule): void {
    this.effects.push({ after: ms, key, rule });
  }
}
