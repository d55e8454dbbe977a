/** A bundled recording. Its length paces captions and animation even when nothing is heard. */
export interface Clip {
  source: number;
  ms: number;
}
