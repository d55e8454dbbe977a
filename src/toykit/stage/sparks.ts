import { createStore } from 'zustand';

import type { Art } from '@/components/common/Picture';
import { colours } from '@/constants/theme';
import type { Point } from '@/utils/geometry';
import { Timers } from '@/utils/timers';

export const SPARK_MS = 750;
const MOST_AT_ONCE = 8;

export interface Burst {
  /** Each bit is this picture, or else a dot of `colour`. */
  art?: Art;
  colour?: string;
  count?: number;
  size?: number;
  /** How far the bits fly. */
  spread?: number;
}

export interface Spark extends Burst {
  id: number;
  kind: 'ripple' | 'burst';
  at: Point;
}

/** Brief flourishes over a toy, which clear themselves away. */
export class Sparks {
  readonly shown = createStore<Spark[]>(() => []);
  private readonly timers = new Timers();
  private nextId = 0;

  ripple(at: Point, colour: string = colours.card): void {
    this.show({ kind: 'ripple', at, colour });
  }

  /** Bits that fan upward and fade: drops, crumbs, hearts or notes. */
  burst(at: Point, burst: Burst = {}): void {
    this.show({ kind: 'burst', at, ...burst });
  }

  close(): void {
    this.timers.clear();
  }

  private show(spark: Omit<Spark, 'id'>): void {
    const id = this.nextId++;
    this.shown.setState((shown) => [...shown, { ...spark, id }].slice(-MOST_AT_ONCE), true);
    this.timers.after(SPARK_MS, () =>
      this.shown.setState((shown) => shown.filter((other) => other.id !== id), true),
    );
  }
}
