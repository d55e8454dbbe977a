// A grown-up in setup and on the pages behind the gate.
import { expectScreen, waitFor } from './eyes';
import { PAUSE_MS, pressCalmly } from './gate';
import { press, type } from './hands';
import { wait } from './phone';

const SETUP_HOLD_MS = 1050;

export function holdThroughWelcome(): void {
  expectScreen('setup', 'on a first launch');
  press('setup-hold', SETUP_HOLD_MS);
  waitFor('profile-name');
  wait(PAUSE_MS);
}

export function fillProfile(name: string, ageMonths: number): void {
  const now = new Date();
  const born = new Date(now.getFullYear(), now.getMonth() - ageMonths, 1);
  type('profile-name', name);
  pressCalmly(`birth-year-${born.getFullYear()}`, `birth-month-${born.getMonth() + 1}`, 'avatar-3');
}

/** From a grown-ups page, by the list. */
export function backToShelf(): void {
  pressCalmly('back', 'back');
  expectScreen('home', 'after going back twice');
}
