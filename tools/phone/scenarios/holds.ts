// Hold buttons and drawing under several fingers, which each phone reports in its own way.
import type { Point } from '@/utils/geometry';

import { expectScreen, pointOf, shows } from '../drive/eyes';
import { openShelf, openToy } from '../drive/family';
import { HOLD_MS, land, press, slap, slide } from '../drive/hands';
import { expect, expectEqual, phone, wait } from '../drive/phone';
import type { Scenarios } from '../protocol';

/** Longer than any hold, so that one left running would have acted. */
const AFTERWARDS_MS = 3000;

function around(id: string, ...offsets: [number, number][]): Point[] {
  const { x, y } = pointOf(id);
  return offsets.map(([across, downwards]) => ({ x: x + across, y: y + downwards }));
}

function expectStays(screen: string, when: string): void {
  wait(AFTERWARDS_MS);
  expectScreen(screen, when);
}

export const scenarios: Scenarios = {
  'a slap on home stays in the toy'() {
    openToy('farm');
    slap(around('hold-home', [0, 140], [0, 90], [0, 0]));
    expectStays('toy', 'after a slap');
  },

  "a slap on the grown-ups' button stays on the shelf"() {
    openShelf({ plan: null });
    slap(around('hold-grownups', [0, 140], [0, 90], [0, 0]));
    expectStays('home', 'after a slap');
  },

  'a tap on home while another finger lifts stays in the toy'() {
    openToy('farm');
    const [other, finger] = [land('screen-toy'), land('hold-home')];
    wait(50);
    phone.up(other);
    wait(50);
    phone.up(finger);
    expectStays('toy', 'after a tap');
  },

  'a whole hand resting on the home corner is no hold'() {
    openToy('bubbles', { ageMonths: 12 });
    slap(around('hold-home', [0, 0], [20, 8], [-14, 20], [10, 30]), 2400);
    expectStays('toy', 'after four fingers on the button');
    slap(around('hold-home', [60, 40], [35, 65], [0, 0]), 2400);
    expectStays('toy', 'after one finger of a hand on the button');
    slap(around('hold-home', [0, 0], [60, 40], [35, 65]), 2400);
    expectStays('toy', 'after a hand came down behind its first finger');
  },

  'a hold goes on while a child slaps elsewhere'() {
    openToy('farm');
    land('hold-home');
    slap(around('screen-toy', [0, 0], [40, 10], [80, 30]), 300);
    wait(HOLD_MS);
    expectScreen('home', 'after a full hold');
  },

  'a hold outlasts a cancelled palm, and ends with a tick'() {
    openToy('farm');
    land('hold-home');
    const palm = land(pointOf('screen-toy', 0.8, 0.9));
    wait(500);
    phone.cancel(palm);
    wait(1400);
    const ticks = phone.device.ticks;
    wait(200);
    expectScreen('home', 'after a full hold');
    expectEqual(phone.device.ticks - ticks, 1, 'Ticks');
  },

  'a hold ends when it is cancelled, slides off or the app is left'() {
    openToy('farm');
    const cancelled = land('hold-home');
    wait(500);
    phone.cancel(cancelled);
    expectStays('toy', 'after a cancelled hold');
    const sliding = land('hold-home');
    slide(sliding, 'screen-toy');
    expectStays('toy', 'after sliding off');
    phone.up(sliding);
    land('hold-home');
    wait(1500);
    phone.leaveFor(1000);
    expectStays('toy', 'after leaving the app');
  },

  'a short tap shows for a moment how the ring fills'() {
    openShelf();
    press('hold-grownups');
    wait(300);
    expect(shows('hold-hint'), 'No ring after a tap');
    expectStays('home', 'after a tap');
    expect(!shows('hold-hint'), 'The ring stays');
  },
};
