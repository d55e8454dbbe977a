import { createStore, type StoreApi } from 'zustand';

import type { Grip } from '@/touch/fingers';
import { distance, gapTo, least, type Point } from '@/utils/geometry';
import { Timers } from '@/utils/timers';

import { colourUpTo, Follower, isByTip, tipOf } from './following';
import { poseAt, routeAlong, type Pose } from './route';
import { boundsOf, type Glyph } from './strokes/glyph';
import { blank, colourIn, isCovered, piecesOf, type Colouring, type Swipe } from './tracing';

const HINT_AFTER_MS = 1400;
/** A scribbling hand lands again at once. It must not undo the waking before it is seen. */
const WAKING_MS = 2200;
/** In board units. A shorter move is a tremor, and has no way. */
const LEAST_MOVE = 6;

export interface TracerState {
  colouring: Colouring;
  /** The way the dot is to go. It ends where the dot waits, and is empty while the dot is away. */
  route: readonly Pose[];
  isAwake: boolean;
  /** How many times the letter has been begun again. Each round has its own colour. */
  round: number;
}

export interface TracerEvents {
  /** The first colour since the letter was laid or begun again. */
  began: () => void;
  /** A finger is on the line. `isTracing` if it has moved and coloured more of it. */
  rubbed: (isTracing: boolean) => void;
  /** A finger is off the line. `landed` is where it has just come down. */
  strayed: (landed?: Point) => void;
  lifted: () => void;
  woke: () => void;
  tickled: () => void;
}

interface Finger {
  /** In board units. */
  width: number;
  follower: Follower;
}

/** One letter on the board, from bare to awake and round again. Points are in board units. */
export class Tracer<Shape extends Glyph = Glyph> {
  readonly state: StoreApi<TracerState>;
  private readonly timers = new Timers();
  private isWaking = false;
  private hasBegun = false;
  private isClosed = false;

  /** With `inOrder` the strokes must be followed. Without it, colouring is free. */
  constructor(
    readonly glyph: Shape,
    readonly inOrder: boolean,
    private readonly on: TracerEvents,
    colouring = blank(glyph),
  ) {
    this.state = createStore<TracerState>(() => ({
      colouring,
      route: this.waitingAt(colouring),
      isAwake: false,
      round: 0,
    }));
  }

  /** Sends the dot once along the first `most` bare pieces, unless a finger moves first. */
  hintAfter(ms: number, most = Infinity): void {
    const hint = (): void =>
      this.state.setState(({ colouring }) => ({
        route: routeAlong(piecesOf(this.glyph, colouring, false).slice(0, most)),
      }));
    this.timers.after(ms, hint, 'hint');
  }

  press(start: Point, fingerWidth: number): Grip {
    this.rouse(gapTo(boundsOf(this.glyph.strokes.flat()), start) <= this.glyph.pen);
    const finger = { width: fingerWidth, follower: new Follower(this.glyph) };
    this.swipe({ from: start, to: start }, finger);
    let from = start;
    const move = (to: Point): void => {
      if (distance(from, to) < LEAST_MOVE) return;
      this.swipe({ from, to }, finger);
      from = to;
    };
    return { move, lift: this.on.lifted, cancel: this.on.lifted };
  }

  /** For a switch or a screen reader: one press colours the next stroke. */
  traceNextStroke(): void {
    this.rouse(true);
    const { colouring, isAwake } = this.state.getState();
    const tip = tipOf(colouring);
    if (isAwake || !tip) return;
    this.on.rubbed(false);
    this.colour(colourUpTo(colouring, { ...tip, at: Infinity }));
    this.on.lifted();
  }

  /** A finger that is still down colours nothing more. */
  close(): void {
    this.isClosed = true;
    this.timers.clear();
  }

  /** A woken letter begins again, but not for a hand that comes down beside it. */
  private rouse(isOnLetter: boolean): void {
    if (!this.state.getState().isAwake) return;
    if (this.isWaking || !isOnLetter) return this.on.tickled();
    this.hasBegun = false;
    this.state.setState(({ round, colouring }) => ({
      isAwake: false,
      round: round + 1,
      route: this.waitingAt(colouring),
    }));
  }

  /** The dot, where the next finger is wanted. */
  private waitingAt(colouring: Colouring): Pose[] {
    const tip = tipOf(colouring);
    return tip ? [poseAt(this.glyph.strokes[tip.stroke] ?? [], tip.at)] : [];
  }

  /** The dot, in the line under a finger that colours freely. */
  private ridingUnder(finger: Point): Pose[] {
    const nearest = this.glyph.strokes.map((line) =>
      poseAt(line, line.indexOf(least(line, (point) => distance(point, finger)) ?? finger)),
    );
    const pose = least(nearest, (point) => distance(point, finger));
    return pose ? [pose] : [];
  }

  private swipe(swipe: Swipe, { width, follower }: Finger): void {
    const { glyph, inOrder } = this;
    const { colouring: before, isAwake } = this.state.getState();
    if (isAwake || this.isClosed) return;
    const after = inOrder
      ? follower.lead(before, swipe, Date.now())
      : colourIn(glyph, before, swipe, width);
    const route = inOrder ? this.waitingAt(after) : this.ridingUnder(swipe.to);
    const isOnLine = inOrder
      ? isByTip(glyph, after, swipe.to)
      : route.some((dot) => distance(dot, swipe.to) <= glyph.pen / 2 + width);
    const hasMoved = swipe.from !== swipe.to;

    this.hintAfter(HINT_AFTER_MS, inOrder ? 1 : Infinity);
    if (after === before && !isOnLine) return this.on.strayed(hasMoved ? undefined : swipe.to);
    this.on.rubbed(hasMoved && after !== before);
    if (after === before) this.state.setState({ route });
    else this.colour(after, route);
  }

  private colour(colouring: Colouring, route = this.waitingAt(colouring)): void {
    if (this.inOrder ? !tipOf(colouring) : isCovered(colouring)) return this.wake();
    this.state.setState({ colouring, route });
    if (!this.hasBegun) this.on.began();
    this.hasBegun = true;
  }

  private wake(): void {
    this.isWaking = true;
    this.timers.cancel('hint');
    this.timers.after(WAKING_MS, () => (this.isWaking = false));
    this.state.setState({ colouring: blank(this.glyph), route: [], isAwake: true });
    this.on.woke();
  }
}
