import { gapTo, type Point, type Rect } from '@/utils/geometry';

import { Fingers } from './fingers';

/** Also knows where every finger is, whether or not it holds a target. */
export class Contacts extends Fingers {
  private readonly points = new Map<number, Point>();
  private readonly watchers = new Set<() => void>();

  /** Calls `watcher` whenever a finger lands anywhere. Returns the function that stops. */
  watchLandings(watcher: () => void): () => void {
    this.watchers.add(watcher);
    return () => this.watchers.delete(watcher);
  }

  countWithin(reach: number, box: Rect): number {
    return [...this.points.values()].filter((point) => gapTo(box, point) <= reach).length;
  }

  down(finger: number, point: Point): void {
    super.down(finger, point);
    this.points.set(finger, point);
    this.watchers.forEach((watcher) => watcher());
  }

  move(finger: number, point: Point): void {
    const last = this.points.get(finger);
    // When one finger moves, Android reports them all, once for each.
    if (!last || (last.x === point.x && last.y === point.y)) return;
    this.points.set(finger, point);
    super.move(finger, point);
  }

  up(finger: number, point: Point): void {
    this.points.delete(finger);
    super.up(finger, point);
  }

  cancel(finger: number): void {
    this.points.delete(finger);
    super.cancel(finger);
  }

  cancelAll(): void {
    this.points.clear();
    super.cancelAll();
  }
}
