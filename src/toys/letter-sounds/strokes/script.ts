/**
 * One way of writing. Each character is its strokes in school order, on a grid of 100 by 100. A
 * stroke is the points that its centre line curves through, with a semicolon at each corner.
 */
export interface Script {
  /** The width of the line. */
  pen: number;
  /** A character smaller than this is not blown up to fill the board. */
  leastSize: number;
  strokes: Readonly<Record<string, readonly string[]>>;
}
