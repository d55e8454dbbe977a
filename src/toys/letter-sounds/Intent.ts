import { distance, type Point } from '@/utils/geometry';

/** A tracing finger that has stood still this long may itself be a resting hand. */
const STILL_TRACING_MS = 3000;
const BETWEEN_STROKES_MS = 1500;
const RESTING_MS = 700;
const DOUBLE_TAP_MS = 400;
const SAME_PLACE = 48;

/** One touch on something that would take the letter off the board. */
export interface Touch {
  /** Known as it lands: it should not speak over the letter. */
  isStray: boolean;
  /** Known as it lifts. */
  isMeant: () => boolean;
}

/** Tells a child's choice from the hand that rests beside a tracing finger, and from a double tap. */
export class Intent {
  private strokes = 0;
  private lastStrokeAt = -Infinity;
  private isFingerDown = false;
  private door?: { at: Point; time: number };

  traced(): void {
    this.strokes += 1;
    this.lastStrokeAt = Date.now();
    this.isFingerDown = true;
  }

  lifted(): void {
    this.isFingerDown = false;
  }

  /** The letter is whole or gone, so a new touch interrupts nothing. */
  finished(): void {
    this.lastStrokeAt = -Infinity;
  }

  /** A tap here has put something else under the finger. */
  wentThrough(at: Point): void {
    this.door = { at, time: Date.now() };
  }

  touch(at: Point): Touch {
    const { strokes, door } = this;
    const landed = Date.now();
    const sinceStroke = landed - this.lastStrokeAt;
    const isEcho =
      !!door && landed - door.time < DOUBLE_TAP_MS && distance(door.at, at) < SAME_PLACE;
    const isStray = isEcho || (this.isFingerDown && sinceStroke < STILL_TRACING_MS);
    const hasRested = (): boolean =>
      sinceStroke < BETWEEN_STROKES_MS && Date.now() - landed > RESTING_MS;
    return { isStray, isMeant: () => !isStray && this.strokes === strokes && !hasRested() };
  }
}
