// Tracing from 36 months: colour follows the finger along each stroke, in school order.
import { distance, least, type Point } from '@/utils/geometry';

import { spaceEvenly } from './strokes/curve';
import type { Glyph } from './strokes/glyph';
import type { Colouring, Swipe } from './tracing';

export const FOLLOWS_FROM_MONTHS = 36;

/** How far the corridor reaches beyond the letter's edge, in board units. */
const SLACK = 24;
const SAMPLE_EVERY = 8;
/** In points of a stroke: how much of a bend may be cut, a tap colours, and an end may lack. */
const LOOK_AHEAD = 14;
const NUDGE = 3;
const FORGIVEN_END = 5;
/** The cosine of the widest angle between a finger's way and the stroke's. */
const SAME_WAY = 0.5;
/** A finger that has gone this far off the stroke is scribbling, until it stays by the tip a moment. */
const SCRIBBLE = 120;
const SETTLES_MS = 200;

/** The first bare point: where the finger is wanted. */
export interface Tip {
  stroke: number;
  at: number;
}

export function tipOf(colouring: Colouring): Tip | undefined {
  const stroke = colouring.findIndex((marks) => marks.includes(false));
  return stroke < 0 ? undefined : { stroke, at: colouring[stroke]?.indexOf(false) ?? 0 };
}

export function corridorOf(glyph: Glyph): number {
  return glyph.pen / 2 + SLACK;
}

function goesAlong(line: readonly Point[], at: number, { from, to }: Swipe): boolean {
  const [behind = from, ahead = behind] = line.slice(Math.max(at - 1, 0), at + 2);
  const along = (ahead.x - behind.x) * (to.x - from.x) + (ahead.y - behind.y) * (to.y - from.y);
  // A dot has no way, and nor has a tap: both sides are then zero.
  return along >= SAME_WAY * distance(behind, ahead) * distance(from, to);
}

/** The point of the stroke that a finger has come to, if it is in the corridor at the tip. */
function reached(glyph: Glyph, tip: Tip, finger: Point, swipe: Swipe): number | undefined {
  const line = glyph.strokes[tip.stroke] ?? [];
  const gap = (at: number): number => distance(line[at] ?? finger, finger);
  const isTap = distance(swipe.from, swipe.to) === 0;
  if ((isTap || tip.at === 0) && gap(tip.at) > corridorOf(glyph)) return undefined;

  const first = Math.max(tip.at - 1, 0);
  const ahead = line.slice(first, tip.at + LOOK_AHEAD).map((_, step) => first + step);
  const nearest = least(
    ahead.filter((at) => goesAlong(line, at, swipe)),
    gap,
  );
  if (nearest === undefined || gap(nearest) > corridorOf(glyph)) return undefined;
  return isTap ? Math.max(nearest, tip.at + NUDGE) : nearest;
}

/** Colours a stroke from its start up to a point. */
export function colourUpTo(colouring: Colouring, { stroke, at }: Tip): Colouring {
  return colouring.map((marks, index) => {
    if (index !== stroke) return marks;
    const last = at + FORGIVEN_END >= marks.length - 1 ? marks.length : at;
    return marks.map((mark, point) => mark || point <= last);
  });
}

function follow(glyph: Glyph, before: Colouring, swipe: Swipe): Colouring {
  return spaceEvenly([swipe.from, swipe.to], SAMPLE_EVERY).reduce((colouring, finger) => {
    const tip = tipOf(colouring);
    const at = tip && reached(glyph, tip, finger, swipe);
    return tip && at !== undefined && at >= tip.at
      ? colourUpTo(colouring, { stroke: tip.stroke, at })
      : colouring;
  }, before);
}

export function isByTip(glyph: Glyph, colouring: Colouring, finger: Point): boolean {
  const tip = tipOf(colouring);
  const point = tip && glyph.strokes[tip.stroke]?.[tip.at];
  return !!point && distance(point, finger) <= corridorOf(glyph);
}

/** One finger, from landing to lifting. */
export class Follower {
  private astray = 0;
  private byTipSince?: number;

  constructor(private readonly glyph: Glyph) {}

  /** Carries the colour on as far as a swipe leads it. Returns the same colouring if it does not. */
  lead(before: Colouring, swipe: Swipe, now: number): Colouring {
    if (now - (this.byTipSince ?? now) >= SETTLES_MS) this.astray = 0;
    const after = this.astray > SCRIBBLE ? before : follow(this.glyph, before, swipe);
    if (isByTip(this.glyph, after, swipe.to)) {
      this.byTipSince ??= now;
    } else {
      this.byTipSince = undefined;
      this.astray += distance(swipe.from, swipe.to);
    }
    return after;
  }
}
