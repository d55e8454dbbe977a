import type { Point } from '@/utils/geometry';

import { REACTION_MS, type Reaction } from './reaction';
import { pointAlong, stayAt, type Trip } from './trip';

const LIFTED = 1.1;

/** What a sprite is doing, and how many milliseconds of each part have passed. */
export interface Plan {
  trip: Trip;
  travelled: number;
  reaction: Reaction;
  reacted: number;
  scale: number;
  /** The sprite's, as a taller one hops higher. */
  height: number;
}

/** Where a sprite is and is going. It lives on the JavaScript side, so a touch never waits to ask. */
export class SpriteMotion {
  /** Where the thing that it rides on comes to rest. */
  swayRest?: Point;
  trip: Trip;
  private follower?: (plan: Plan) => void;
  private onWake?: () => void;
  private isAwake = false;
  private hasChanged = false;
  private scale = 1;
  private setOffAt = -Infinity;
  private reaction: Reaction = 'none';
  private reactedAt = -Infinity;

  constructor(
    readonly start: Point,
    swayShare: number,
    private height: number,
    /** It moves as it appears, so its view must be ready to at once. */
    readonly startsMoving: boolean,
  ) {
    this.trip = stayAt(start, swayShare);
  }

  plan(): Plan {
    const { trip, reaction, scale, height } = this;
    const now = performance.now();
    const travelled = Math.min(now - this.setOffAt, trip.ms);
    return {
      trip,
      travelled,
      reaction,
      reacted: Math.min(now - this.reactedAt, REACTION_MS),
      scale,
      height,
    };
  }

  where(): Point {
    const { trip } = this;
    const elapsed = performance.now() - this.setOffAt;
    return pointAlong(trip, elapsed >= trip.ms ? 1 : elapsed / trip.ms, this.swayRest);
  }

  setOff(trip: Trip): void {
    this.trip = trip;
    this.setOffAt = performance.now();
    this.changed();
  }

  putAt(point: Point, swayShare = 0): void {
    this.setOff(stayAt(point, swayShare));
  }

  /** Stops it where it is. */
  halt(): void {
    const { trip } = this;
    if (trip.swayShare || performance.now() - this.setOffAt < trip.ms) this.putAt(this.where());
  }

  react(reaction: Reaction): void {
    this.reaction = reaction;
    this.reactedAt = performance.now();
    this.changed();
  }

  /** In a hand it is drawn a little larger. */
  setLifted(lifted: boolean): void {
    const scale = lifted ? LIFTED : 1;
    if (scale === this.scale) return;
    this.scale = scale;
    this.changed();
  }

  resize(height: number): void {
    if (height === this.height) return;
    this.height = height;
    this.tell();
  }

  /** `follower` is told each new plan. */
  follow(follower: (plan: Plan) => void): void {
    this.follower = follower;
    if (this.hasChanged) this.tell();
  }

  /** `onWake` runs when it first has to move. */
  whenAwake(onWake: () => void): void {
    this.onWake = onWake;
    if (this.isAwake) onWake();
  }

  wake(): void {
    if (this.isAwake) return;
    this.isAwake = true;
    this.onWake?.();
  }

  private changed(): void {
    this.wake();
    this.tell();
  }

  private tell(): void {
    this.hasChanged = true;
    this.follower?.(this.plan());
  }
}
