import { createStore, type StoreApi } from 'zustand';

import type { Grip } from '@/touch/fingers';
import { distance, least, type Point } from '@/utils/geometry';
import { Timers } from '@/utils/timers';

import { posesAlong, routeAlong, type Pose } from './route';
import type { Glyph } from './strokes/glyph';
import { blank, colourIn, isCovered, piecesOf, type Colouring } from './tracing';

const HINT_AFTER_MS = 1400;
/** A scribbling hand lands again at once. It must not undo the waking before it is seen. */
const WAKING_MS = 2200;

export interface TracerState {
  colouring: Colouring;
  /** The way the dot is to go. It ends where the dot waits, and is empty while the dot is away. */
  route: readonly Pose[];
  isAwake: boolean;
  /** How many times the letter has been begun again. Each round has its own colour. */
  round: number;
}

export interface TracerEvents {
  rubbed: () => void;
  woke: () => void;
  tickled: () => void;
}

/** One letter on the board, from bare to awake and round again. Points are in board units. */
export class Tracer {
  readonly state: StoreApi<TracerState>;
  private readonly timers = new Timers();
  private readonly poses: Pose[];
  private isWaking = false;

  constructor(
    readonly glyph: Glyph,
    private readonly on: TracerEvents,
  ) {
    this.poses = glyph.strokes.flatMap(posesAlong);
    this.state = createStore<TracerState>(() => ({
      colouring: blank(glyph),
      route: [],
      isAwake: false,
      round: 0,
    }));
  }

  /** Sends the dot along what is still bare, unless a finger moves first. */
  hintAfter(ms: number): void {
    const hint = (): void =>
      this.state.setState(({ colouring }) => ({
        route: routeAlong(piecesOf(this.glyph, colouring, false)),
      }));
    this.timers.after(ms, hint, 'hint');
  }

  press(start: Point, fingerWidth: number): Grip {
    if (this.isWaking) this.on.tickled();
    else if (this.state.getState().isAwake) this.beginAgain();
    let from = start;
    const move = (to: Point): void => {
      this.swipe(from, to, fingerWidth);
      from = to;
    };
    move(start);
    return { move };
  }

  /** For a switch or a screen reader: one press follows the next bare piece of the line. */
  traceNextStroke(): void {
    const { colouring, isAwake } = this.state.getState();
    const [line = []] = isAwake ? this.glyph.strokes : piecesOf(this.glyph, colouring, false);
    const grip = line[0] && this.press(line[0], 0);
    line.forEach((point) => grip?.move?.(point));
  }

  close(): void {
    this.timers.clear();
  }

  private swipe(from: Point, to: Point, fingerWidth: number): void {
    const before = this.state.getState();
    if (before.isAwake) return;
    const colouring = colourIn(this.glyph, before.colouring, { from, to }, fingerWidth);
    if (isCovered(colouring)) return this.wake();

    const pose = least(this.poses, (point) => distance(point, to));
    if (!pose) return;
    const isOnLetter = distance(pose, to) <= this.glyph.pen / 2 + fingerWidth;
    if (!isOnLetter && colouring === before.colouring) return;
    this.on.rubbed();
    this.hintAfter(HINT_AFTER_MS);
    // The dot rides in the line, under the finger.
    this.state.setState({ colouring, route: [pose] });
  }

  private wake(): void {
    this.isWaking = true;
    this.timers.cancel('hint');
    this.timers.after(WAKING_MS, () => (this.isWaking = false));
    this.state.setState({ colouring: blank(this.glyph), route: [], isAwake: true });
    this.on.woke();
  }

  private beginAgain(): void {
    this.state.setState(({ round }) => ({ isAwake: false, round: round + 1 }));
    this.hintAfter(0);
  }
}
