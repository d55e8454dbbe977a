import { createStore } from 'zustand';

import type { Memory, MemoryShape } from '@/toykit/memory/memory';
import { Timers } from '@/utils/timers';

import { fromText, toText, withinLimit, type Mark } from './drawing';

export const DRAWING: MemoryShape<unknown> = { version: 1, read: (stored) => stored ?? [] };

const MOST_RECENT = 48;
const SAVE_EVERY_MS = 1000;

/** Three tiers, so that a moving finger redraws one small mark and never the whole picture. */
export interface Page {
  settled: Mark[];
  recent: Mark[];
  live: ReadonlyMap<number, Mark>;
}

/** One child's drawing, and the keeping of it. */
export class Sketchbook {
  readonly page = createStore<Page>(() => ({ settled: [], recent: [], live: new Map() }));
  private readonly timers = new Timers();
  private putAside: Mark[] = [];
  private unsaved = false;

  constructor(private readonly memory: Memory<unknown>) {
    this.page.setState({ settled: fromText(JSON.stringify(memory.value)) });
  }

  draw(finger: number, mark: Mark): void {
    this.page.setState(({ live }) => ({ live: new Map(live).set(finger, mark) }));
  }

  finish(finger: number): void {
    const { settled, recent, live } = this.page.getState();
    const mark = live.get(finger);
    if (!mark) return;
    const others = new Map([...live].filter(([other]) => other !== finger));
    const marks = [...recent, mark];
    const tiers =
      marks.length < MOST_RECENT
        ? { recent: marks }
        : { settled: withinLimit([...settled, ...marks]), recent: [] };
    this.page.setState({ ...tiers, live: others });
    this.changed();
  }

  /** A fresh sheet. On a blank one it brings the last drawing back, so a slip loses nothing. */
  turnPage(): void {
    const marks = this.marks();
    this.page.setState({ settled: marks.length > 0 ? [] : this.putAside, recent: [] });
    this.putAside = marks;
    this.changed();
  }

  save(): void {
    if (!this.unsaved) return;
    this.unsaved = false;
    this.timers.clear();
    this.memory.keep(JSON.parse(toText(this.marks())));
  }

  private marks(): Mark[] {
    const { settled, recent } = this.page.getState();
    return [...settled, ...recent];
  }

  private changed(): void {
    if (!this.unsaved) this.timers.after(SAVE_EVERY_MS, () => this.save());
    this.unsaved = true;
  }
}
