// Up to five fingers that tap, slap, drag, rest and get cancelled, among the system's own events.
import { distance, type Point } from '@/utils/geometry';

import { seededChance } from '../../../e2e/support/chance';
import type { Finger } from '../host/touches';

import { pointOf, testIds } from './eyes';
import { slap, slide } from './hands';
import { phone, wait } from './phone';

const FINGERS = 5;
const ACTS_IN_A_FLURRY = 10;
const LONGEST_PAUSE_MS = 600;
/** A finger on a hold button lifts after this long, so no change of screen is ever earned. */
const LONGEST_HOLD_MS = 1000;
const NEAR_A_HOLD = 130;
const WINDOWS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 1180, height: 820 },
];

export class Monkey {
  private readonly chance: () => number;
  /** Each finger that is down, and when it must lift. */
  private readonly resting = new Map<Finger, number>();
  private aims: Point[] = [];
  private holds: Point[] = [];

  constructor(seed: number) {
    this.chance = seededChance(seed);
  }

  /** Calls `between` after every few acts, and ends with no finger down. */
  play(flurries: number, between: () => void): void {
    for (let flurry = 0; flurry < flurries; flurry += 1) {
      this.look();
      for (let act = 0; act < ACTS_IN_A_FLURRY; act += 1) this.act();
      between();
    }
    this.letGo();
  }

  private look(): void {
    this.holds = testIds('hold-').map((id) => pointOf(id));
    this.aims = [...testIds('piece-'), ...testIds('toy-')].map((id) => pointOf(id));
    this.aims.push(...this.holds);
  }

  private oneOf<Choice>(choices: Choice[]): Choice | undefined {
    return choices[Math.floor(this.chance() * choices.length)];
  }

  /** Half the touches are aimed, as a child's are. */
  private somewhere(): Point {
    const { width, height } = phone.device.window;
    const anywhere = { x: this.chance() * width, y: this.chance() * height };
    const { x, y } = (this.chance() < 0.5 && this.oneOf(this.aims)) || anywhere;
    return { x: Math.min(Math.max(x, 1), width - 1), y: Math.min(Math.max(y, 1), height - 1) };
  }

  private land(): Finger {
    if (this.resting.size === FINGERS) this.end(this.oneOf([...this.resting.keys()])!, phone.up);
    const finger = phone.down(this.somewhere());
    const holding = this.holds.some((hold) => distance(hold, finger) < NEAR_A_HOLD);
    this.resting.set(finger, holding ? Date.now() + LONGEST_HOLD_MS : Infinity);
    return finger;
  }

  private end(finger: Finger, how: (finger: Finger) => void): void {
    this.resting.delete(finger);
    how(finger);
  }

  private letGo(): void {
    this.resting.forEach((_, finger) => this.end(finger, phone.up));
  }

  private act(): void {
    this.resting.forEach((until, finger) => Date.now() > until && this.end(finger, phone.up));
    const roll = this.chance() * 100;
    if (roll < 70) {
      const finger = this.land();
      if (roll >= 35 && roll < 62) slide(finger, this.somewhere(), 3);
      // The rest stay down, like a palm.
      if (roll < 55) this.end(finger, phone.up);
      else if (roll >= 67) this.end(finger, phone.cancel);
    } else if (roll < 82) {
      this.letGo();
      slap(Array.from({ length: FINGERS }, () => this.somewhere()));
    } else if (roll < 93) wait(this.chance() * LONGEST_PAUSE_MS);
    else this.interrupt(roll);
  }

  private interrupt(roll: number): void {
    if (roll < 95) return phone.pressBack();
    this.resting.clear();
    phone.cancelAll();
    if (roll >= 98.5) phone.resize(this.oneOf(WINDOWS)!);
    else if (roll >= 97) phone.leaveFor(5000);
    wait(50);
    this.look();
  }
}
